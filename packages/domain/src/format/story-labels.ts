import type { ReadingStatus, SeriesEntry, StoryMetadata } from '../story';
import { formatNumber } from './numbers';

export const STATUS_LABELS: Record<ReadingStatus, string> = {
  Saved: 'Saved',
  Reading: 'Reading',
  Paused: 'Paused',
  CaughtUp: 'Caught up',
  Finished: 'Finished',
  Dropped: 'Dropped',
};

/** Returns `12/20`, `41/?`, or only `12` when the file does not state whether more will follow. */
export function formatChapterCounts(
  story: Pick<StoryMetadata, 'chaptersPublished' | 'chaptersTotal' | 'isComplete'>,
): string {
  const published = formatNumber(story.chaptersPublished);
  if (story.chaptersTotal !== null) return `${published}/${formatNumber(story.chaptersTotal)}`;
  return story.isComplete === false ? `${published}/?` : published;
}

export function formatSeriesEntry({ name, part }: SeriesEntry): string {
  return part === null ? name : `Part ${part} of ${name}`;
}
