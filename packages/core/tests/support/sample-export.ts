import fs from 'node:fs';

export const EXPORT_TEXT = fs.readFileSync(
  new URL('../releases/fixtures/1.0.0/export.json', import.meta.url),
  'utf8',
);

export function editExport(edit) {
  const document = JSON.parse(EXPORT_TEXT);
  edit(document);
  return JSON.stringify(document);
}
