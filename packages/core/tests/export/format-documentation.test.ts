import fs from 'node:fs';

import { expect, test } from 'vitest';
import { z } from 'zod';

import { exportBodySchema, exportedStorySchema } from '../../src/export';

const DOCUMENT_URL = new URL('../../../../docs/export-format.md', import.meta.url);

/** Lists the property names and enumerated values anywhere in a JSON Schema. */
function listNames(schema) {
  if (typeof schema !== 'object' || schema === null) return [];
  return [
    ...Object.keys(schema.properties ?? {}),
    ...(schema.enum ?? []),
    ...Object.values(schema).flatMap(listNames),
  ];
}

test('the documentation names every field and enumerated value of the format', () => {
  const codeSpans = fs.readFileSync(DOCUMENT_URL, 'utf8').match(/`[^`]+`/g);
  const documentedNames = new Set(codeSpans.join('').match(/\w+/g));

  const names = [exportBodySchema, exportedStorySchema].flatMap((schema) =>
    listNames(z.toJSONSchema(schema)),
  );

  expect([...new Set(names)].filter((name) => !documentedNames.has(name))).toEqual([]);
});
