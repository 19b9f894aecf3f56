import { expect, it } from 'vitest';

import {
  createValueFilter,
  describeFilter,
  EMPTY_FILTER,
  isSameFilter,
  listFacetOptions,
  listFilterChips,
  personalTagNameSchema,
  renameFilterTag,
  setValueMode,
  suggestPersonalTags,
  toggleFacetValue,
} from '../../src/filters';

const FLUFF = { facet: 'freeform', value: 'Fluff' };
const CAUGHT_UP = { facet: 'status', value: 'CaughtUp' };

it('removes a value that is toggled in its own mode', () => {
  expect(toggleFacetValue(createValueFilter(FLUFF), FLUFF, 'include')).toEqual(EMPTY_FILTER);
});

it('moves an included value to the exclusions', () => {
  const filter = toggleFacetValue(createValueFilter(FLUFF), FLUFF, 'exclude');

  expect(filter.selections).toEqual([{ ...FLUFF, mode: 'exclude' }]);
});

it('compares filters regardless of selection order', () => {
  const left = setValueMode(createValueFilter(FLUFF), CAUGHT_UP, 'include');
  const right = setValueMode(createValueFilter(CAUGHT_UP), FLUFF, 'include');

  expect(isSameFilter(left, right)).toBe(true);
  expect(isSameFilter(left, { ...right, minWords: 0 })).toBe(false);
});

it('keeps the exclusion when an included personal tag merges into an excluded one', () => {
  const warmTag = { facet: 'personalTag', value: 'warm' };
  const filter = setValueMode(createValueFilter({ ...warmTag, value: 'Cosy' }), warmTag, 'exclude');

  expect(renameFilterTag(filter, 'cosy', 'warm').selections).toEqual([
    { ...warmTag, mode: 'exclude' },
  ]);
});

it('gives each chip the filter that remains without it', () => {
  const chips = listFilterChips({ ...createValueFilter(FLUFF), minWords: 1_000 });

  expect(chips.map((chip) => chip.remainingFilter)).toEqual([
    { ...EMPTY_FILTER, minWords: 1_000 },
    createValueFilter(FLUFF),
  ]);
});

it('describes a filter in words', () => {
  const filter = {
    ...setValueMode(createValueFilter(CAUGHT_UP), FLUFF, 'exclude'),
    maxWords: 5_000,
  };

  expect(describeFilter(filter)).toBe('Caught up · without Fluff · At most 5,000 words');
});

it('offers a selected value that is not among the counted ones', () => {
  const filter = setValueMode(EMPTY_FILTER, FLUFF, 'exclude');

  const options = listFacetOptions(filter, 'freeform', [
    { ...FLUFF, value: 'Angst', storyCount: 3 },
  ]);

  expect(options).toMatchObject([
    { label: 'Fluff', mode: 'exclude', storyCount: null },
    { label: 'Angst', mode: null, storyCount: 3 },
  ]);
});

it('limits a personal tag to 40 code points', () => {
  expect(personalTagNameSchema.safeParse('🌿'.repeat(40)).success).toBe(true);
  expect(personalTagNameSchema.safeParse('🌿'.repeat(41)).success).toBe(false);
});

it('suggests the matching personal tags, most used first', () => {
  const tags = [
    { name: 'reread', storyCount: 1 },
    { name: 'sad', storyCount: 9 },
    { name: 'to Réad', storyCount: 4 },
  ];

  expect(suggestPersonalTags(tags, 're').map((tag) => tag.name)).toEqual(['to Réad', 'reread']);
});
