import { readFileSync } from 'node:fs';

import {
  CONTEXT_LENGTH,
  EMPTY_METADATA,
  HIGHLIGHT_COLORS,
  MAX_NOTE_LENGTH,
  MAX_QUOTE_LENGTH,
  READING_STATUSES,
} from '@tuckleaf/domain';
import { expect, it } from 'vitest';

import { API_TYPES_URL, generateApiTypes, OPENAPI_URL } from '../scripts/api-types';

const { schemas } = JSON.parse(readFileSync(OPENAPI_URL, 'utf8')).components;
const getValueSchema = (record, field) => schemas[record].properties[field].properties.value;

it('the generated types match server/openapi.json (npm run generate)', async () => {
  expect(readFileSync(API_TYPES_URL, 'utf8')).toBe(await generateApiTypes());
}, 60_000);

it("the server accepts the domain's values and lengths", () => {
  expect(Object.keys(schemas.Metadata.properties)).toEqual(Object.keys(EMPTY_METADATA));
  expect(getValueSchema('StoryRecord', 'status').properties.status.enum).toEqual(READING_STATUSES);
  expect(getValueSchema('HighlightRecord', 'color').enum).toEqual(HIGHLIGHT_COLORS);
  expect(getValueSchema('NoteRecord', 'body').maxLength).toBe(MAX_NOTE_LENGTH);
  expect(getValueSchema('HighlightRecord', 'anchor').properties).toMatchObject({
    quote: { maxLength: MAX_QUOTE_LENGTH },
    prefix: { maxLength: CONTEXT_LENGTH },
  });
});
