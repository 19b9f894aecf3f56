import { expect, test } from 'vitest';

import { parseReaderEvent } from '../../src/events';
import { BOUNDS, IMAGE, RANGE, SECTION_COUNT, VALID_EVENTS } from './sample-events';

test.each(VALID_EVENTS)('accepts $type', (event) => {
  expect(parseReaderEvent(JSON.stringify(event), SECTION_COUNT)).toEqual(event);
});

test.each(['', 'null', '[]', '{"type":', '{"type":"constructor"}'])('rejects %j', (message) => {
  expect(parseReaderEvent(message, SECTION_COUNT)).toBeNull();
});

test('rejects a selection that ends before it starts', () => {
  const selection = { range: { ...RANGE, endOffset: 2 }, text: 'words', bounds: BOUNDS };

  expect(
    parseReaderEvent(JSON.stringify({ type: 'selectionChanged', selection }), SECTION_COUNT),
  ).toBeNull();
});

test('rejects an image that the app would have to fetch', () => {
  const image = { ...IMAGE, uri: 'https://example.invalid/map.png' };

  expect(
    parseReaderEvent(JSON.stringify({ type: 'imagePressed', image }), SECTION_COUNT),
  ).toBeNull();
});
