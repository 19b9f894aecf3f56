import { expect, test } from 'vitest';

import { alignChapters } from '../../src';
import {
  compareVersions,
  describeChange,
  describeHighlightCounts,
  isOlderCopy,
  summarizeComparison,
} from '../../src/changes';
import { createFingerprints, writeChapterText } from '../anchoring/support/fingerprints';

const [FIRST, SECOND, THIRD, FOURTH] = [1, 2, 3, 4].map((seed) => writeChapterText(seed));
const editText = (text) => `${text} The end.`;
const createVersion = (texts, metadata = {}) => ({ metadata, chapters: createFingerprints(texts) });
const alignAndCompare = async (from, to) =>
  compareVersions(from, to, await alignChapters(from.chapters, to.chapters));
const describeUpdate = async (from, to) =>
  describeChange(summarizeComparison(await alignAndCompare(from, to)));

test.each([
  ['Same text', [FIRST, SECOND, THIRD]],
  ['1 new chapter', [FOURTH, FIRST, SECOND, THIRD]],
  ['1 chapter removed', [FIRST, THIRD]],
  ['1 chapter moved', [THIRD, FIRST, SECOND]],
  ['2 chapters edited', [editText(FIRST), editText(SECOND), THIRD]],
  ['1 new chapter, chapter 3 edited', [FIRST, SECOND, editText(THIRD), FOURTH]],
  ['More than half the words are gone, 2 chapters removed', [FIRST]],
])('an update is described as "%s"', async (expected, texts) => {
  expect(await describeUpdate(createVersion([FIRST, SECOND, THIRD]), createVersion(texts))).toBe(
    expected,
  );
});

test('an update that only adds a tag is described as "Tags changed"', async () => {
  const from = createVersion([FIRST], { freeformTags: [] });
  const to = createVersion([FIRST], { freeformTags: ['Slow Burn'] });

  expect(await describeUpdate(from, to)).toBe('Tags changed');
});

test('added and removed tags are listed with their kind', async () => {
  const from = createVersion([FIRST], {
    rating: 'Mature',
    warnings: ['No Archive Warnings Apply'],
  });
  const to = createVersion([FIRST], { rating: 'Mature', warnings: ['Major Character Death'] });

  expect((await alignAndCompare(from, to)).tagChanges).toEqual([
    { kind: 'added', field: 'warnings', name: 'Major Character Death' },
    { kind: 'removed', field: 'warnings', name: 'No Archive Warnings Apply' },
  ]);
});

test('a format that cannot state tags removes none', async () => {
  const from = createVersion([FIRST], { freeformTags: ['Slow Burn'] });

  expect((await alignAndCompare(from, createVersion([FIRST]))).tagChanges).toEqual([]);
});

test.each([
  ['an earlier date', { updatedAt: '2026-01-01', chapterCount: 9 }, true],
  ['the same date and fewer chapters', { updatedAt: '2026-02-01', chapterCount: 4 }, true],
  ['the same date and chapters', { updatedAt: '2026-02-01', chapterCount: 5 }, false],
  ['a later date and fewer chapters', { updatedAt: '2026-03-01', chapterCount: 1 }, false],
])('whether a file with %s is older', (_case, candidate, expected) => {
  expect(isOlderCopy(candidate, { updatedAt: '2026-02-01', chapterCount: 5 })).toBe(expected);
});

test.each([
  [0, 0, ''],
  [14, 0, '14 highlights kept'],
  [1, 2, "1 highlight kept, 2 couldn't be placed"],
  [0, 1, "1 highlight couldn't be placed"],
])(
  '%i kept and %i orphaned highlights read "%s"',
  (keptHighlightCount, orphanedHighlightCount, expected) => {
    expect(describeHighlightCounts({ keptHighlightCount, orphanedHighlightCount })).toBe(expected);
  },
);
