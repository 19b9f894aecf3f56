import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';
import { expect, test } from 'vitest';

import { parseReaderEvent } from '../../src/events';
import { SECTION_COUNT, VALID_EVENTS } from './sample-events';

const ODD_VALUES = [null, -1, 0.5, 2, 3, 1e300, '', '1', true, [], {}];

function listFields(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, field]) => [[key, field], ...listFields(field)]);
}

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
