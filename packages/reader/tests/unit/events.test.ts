import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';
import { expect, test } from 'vitest';

import { parseReaderEvent } from '../../src/events';

const SECTION_COUNT = 3;
const POSITION = { sectionIndex: 1, textOffset: 40 };
const BOUNDS = { top: 10.5, bottom: 38 };
const LOCATION = {
  position: POSITION,
  visibleEnd: POSITION,
  page: { number: 1, count: 2 },
  isAtStoryEnd: false,
  cause: 'turn',
};
const RANGE = { sectionIndex: 2, startOffset: 4, endOffset: 9 };
const VALID_EVENTS = [
  { type: 'segmentRequested', requestId: 0, query: POSITION },
  { type: 'segmentRequested', requestId: 1, query: { sectionIndex: 0, segmentIndex: 'last' } },
  { type: 'locationChanged', location: LOCATION },
  { type: 'selectionChanged', selection: { range: RANGE, text: 'words', bounds: BOUNDS } },
  { type: 'highlightPressed', highlightId: 'a', bounds: BOUNDS },
  { type: 'linkPressed', sectionIndex: 0, href: '#note' },
];
const ODD_VALUES = [null, -1, 0.5, 2, 3, 1e300, '', '1', true, [], {}];

function listFields(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, field]) => [[key, field], ...listFields(field)]);
}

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

test('a mutated event is rejected, or has only usable indexes and offsets', () => {
  const random = createSeededRandom(7);
  const mutateValue = (_, value) => (random.nextBoolean(0.1) ? random.pickItem(ODD_VALUES) : value);

  const events = Array.from({ length: 3_000 }, () =>
    parseReaderEvent(JSON.stringify(random.pickItem(VALID_EVENTS), mutateValue), SECTION_COUNT),
  );

  const unusableFields = listFields(events).filter(([key, value]) => {
    if (!/sectionIndex|Offset$/.test(key)) return false;
    const limit = key === 'sectionIndex' ? SECTION_COUNT : Infinity;
    return !Number.isSafeInteger(value) || value < 0 || value >= limit;
  });
  expect(unusableFields).toEqual([]);
  expect(events).toContain(null);
  expect(events.some(Boolean)).toBe(true);
});
