import { expect, test } from 'vitest';

import { createProgressReporter } from '../../src/export';
import { parseStoryLines } from '../../src/export/parse-lines';
import { readExportText, restoreJson } from '../support/backups';
import { createTestContext } from '../support/context';
import { EXPORT_TEXT } from '../support/sample-export';

const parseText = (text) => parseStoryLines(text.split('\n'), createProgressReporter());

test('an export is parsed line by line to the value of its JSON', async () => {
  const context = await createTestContext();
  await restoreJson(context, EXPORT_TEXT);
  const text = await readExportText(context);

  expect(await parseText(text)).toEqual(JSON.parse(text));
});

test.each([
  ['a missing comma', '{\n"stories":[\n{} \n{}\n]}\n'],
  ['a trailing comma', '{\n"stories":[\n{},\n]}\n'],
  ['a story on two lines', '{\n"stories":[\n{"a":1,\n"b":2}\n]}\n'],
  ['a nested stories key', '{"a":{\n"stories":[\n{}\n]}\n'],
  ['text after the end', '{\n"stories":[\n{}\n]}\n{}'],
])('text with %s gives null', async (_name, text) => {
  expect(await parseText(text)).toBeNull();
});
