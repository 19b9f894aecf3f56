import { describe, expect, it } from 'vitest';

import {
  estimateTimeLeft,
  measureProgress,
  toChapterPosition,
  toSectionPosition,
} from '../../src/reading';
import { SECTIONS } from './sections';

describe('measureProgress', () => {
  it('weights the percent by the words of each chapter', () => {
    expect(measureProgress(SECTIONS, { chapterIndex: 1, textOffset: 5_000 })).toEqual({
      chapterIndex: 1,
      textOffset: 5_000,
      offsetRatio: 0.5,
      overallPercent: 62.5,
    });
  });

  it('gives exactly 100 at the end of the last chapter', () => {
    expect(measureProgress(SECTIONS, { chapterIndex: 1, textOffset: 10_000 }).overallPercent).toBe(
      100,
    );
  });

  it('gives finite values for a story without text', () => {
    const sections = [{ ...SECTIONS[1], textLength: 0, words: 0 }];

    expect(measureProgress(sections, { chapterIndex: 0, textOffset: 0 })).toMatchObject({
      offsetRatio: 0,
      overallPercent: 0,
    });
  });
});

describe('toChapterPosition', () => {
  it('maps front matter to the start of the first chapter', () => {
    expect(toChapterPosition(SECTIONS, { sectionIndex: 0, textOffset: 300 })).toEqual({
      chapterIndex: 0,
      textOffset: 0,
    });
  });

  it('maps back matter to the end of the last chapter', () => {
    expect(toChapterPosition(SECTIONS, { sectionIndex: 3, textOffset: 10 })).toEqual({
      chapterIndex: 1,
      textOffset: 10_000,
    });
  });
});

describe('toSectionPosition', () => {
  it.each([
    [
      'prefers the offset to the ratio',
      { chapterIndex: 0, textOffset: 42, offsetRatio: 0.9 },
      1,
      42,
    ],
    [
      'derives the offset from a ratio alone',
      { chapterIndex: 1, textOffset: null, offsetRatio: 0.25 },
      2,
      2_500,
    ],
    [
      'clamps an offset to its chapter',
      { chapterIndex: 0, textOffset: 99_999, offsetRatio: 1 },
      1,
      10_000,
    ],
    [
      'gives the end for a chapter that the version lacks',
      { chapterIndex: 7, textOffset: 5, offsetRatio: 0 },
      2,
      10_000,
    ],
  ])('%s', (_name, stored, sectionIndex, textOffset) => {
    expect(toSectionPosition(SECTIONS, stored)).toEqual({ sectionIndex, textOffset });
  });
});

it('estimates the time left in the section and in the story', () => {
  expect(estimateTimeLeft(SECTIONS, { sectionIndex: 1, textOffset: 5_000 })).toEqual({
    sectionMinutes: 2,
    storyMinutes: 14,
  });
});
