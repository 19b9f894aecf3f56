import { beforeAll, describe, expect, test } from 'vitest';

import { createSeededRandom } from '../../dev/seeded-random';
import { findAnchor } from '../../src';
import { createEditTrial, isAnchoredIncorrectly, isAnchoredCorrectly } from './support/edit-trial';
import { createChineseProse, createEnglishProse } from './support/prose';

const STORY_COUNT = Number(process.env.ANCHOR_STORY_COUNT ?? 150);
const FIRST_SEED = Number(process.env.ANCHOR_FIRST_SEED ?? 1);

function runTrial(seed) {
  const random = createSeededRandom(seed);
  const prose = seed % 3 === 0 ? createChineseProse(random) : createEnglishProse(random);
  const { chapterTexts, highlights } = createEditTrial(random, prose);
  return highlights.map((highlight) => ({
    ...highlight,
    seed,
    anchor: findAnchor(highlight.query, chapterTexts),
  }));
}

describe('after stories are edited as authors edit them', () => {
  let results;
  beforeAll(() => {
    results = Array.from({ length: STORY_COUNT }, (_, index) =>
      runTrial(FIRST_SEED + index),
    ).flat();
  }, STORY_COUNT * 2_000);

  test('at least 99% of the highlights whose passage survives anchor to it', () => {
    const survivors = results.filter((result) => result.survivingRange !== null);

    expect(survivors.filter(isAnchoredCorrectly).length / survivors.length).toBeGreaterThanOrEqual(
      0.99,
    );
  });

  test('no highlight anchors to another passage', () => {
    const incorrectAnchors = results
      .filter(isAnchoredIncorrectly)
      .map(({ seed, query, anchor }) => ({ seed, query, anchor }));

    expect(incorrectAnchors).toEqual([]);
  });
});
