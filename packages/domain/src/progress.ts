import type { Timestamp } from './story';

export interface Progress {
  storyId: string;
  chapterIndex: number;
  /** UTF-16 offset into the chapter's text; `null` when another device supplied only the ratio. */
  textOffset: number | null;
  /** `textOffset` divided by the length of the chapter's text, from 0 to 1. */
  offsetRatio: number;
  /** From 0 to 100, weighted by the words of each chapter. */
  overallPercent: number;
  updatedAt: Timestamp;
  deviceId: string;
}

export interface ReadingSession {
  id: string;
  storyId: string;
  startedAt: Timestamp;
  endedAt: Timestamp;
  wordsRead: number;
}
