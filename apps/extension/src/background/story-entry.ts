import type { ChangeOf, RecordOf } from '@tuckleaf/api-client';
import type { CalendarDate, Timestamp } from '@tuckleaf/domain';
import { isFurther } from '@tuckleaf/domain/reading';

import type { RefusalReason, StopReason, WorkState } from '../messages/replies';

export type OutboxChange = ChangeOf<'story' | 'progress' | 'session'>;

/** Everything that the extension stores about one story. */
export interface StoryEntry {
  storyId: string;
  /** The server's records. Local edits stay in `outbox` until a reply includes them. */
  story?: RecordOf<'story'>;
  progress?: RecordOf<'progress'>;
  /** At most one change for each record. */
  outbox: OutboxChange[];
  stopReason?: StopReason;
  /** The server refused `outbox`. It is tried again on the next visit, or on request. */
  refusalReason?: RefusalReason;
  /** The timestamp of this client's latest status edit, which the server may have clamped. */
  statusEditedAt?: Timestamp;
  /** When the latest recorded visit to the work's pages began. */
  visitedAt?: Timestamp;
  /** The story's chapter count and archive date before a listing showed more chapters. */
  beforeListing?: { chaptersPublished: number; updatedAt: CalendarDate | undefined };
}

type CurrentStory = Pick<RecordOf<'story'>, 'metadata' | 'status' | 'userRating' | 'lastOpenedAt'>;

const DEFAULT_FIELDS: Omit<CurrentStory, 'metadata'> = {
  status: { value: { status: 'Saved', finishedAt: null }, updatedAt: 0 },
  userRating: { value: null, updatedAt: 0 },
  lastOpenedAt: { value: null, updatedAt: 0 },
};

export function createEntry(storyId: string): StoryEntry {
  return { storyId, outbox: [] };
}

export function findStoryChange({ outbox }: StoryEntry): ChangeOf<'story'> | undefined {
  return outbox.find((change) => change.type === 'story');
}

/** Replaces the record's earlier change. The story stays first, because the rest depend on it. */
export function queueChange(entry: StoryEntry, change: OutboxChange): void {
  const others = entry.outbox.filter(({ type, id }) => type !== change.type || id !== change.id);
  entry.outbox = change.type === 'story' ? [change, ...others] : [...others, change];
}

export function queueStoryFields(entry: StoryEntry, fields: Partial<ChangeOf<'story'>>): void {
  queueChange(entry, { ...findStoryChange(entry), ...fields, type: 'story', id: entry.storyId });
}

/** Returns the story with its unsent edits, or `undefined` if it is not in the library. */
export function getCurrentStory(entry: StoryEntry): CurrentStory | undefined {
  const { metadata, status, userRating, lastOpenedAt } = {
    ...DEFAULT_FIELDS,
    ...entry.story,
    ...findStoryChange(entry),
  };
  if (!metadata) return undefined;
  const value = { ...entry.story?.metadata.value, ...metadata.value };
  return { metadata: { ...metadata, value }, status, userRating, lastOpenedAt };
}

/** Returns the unsent progress, unless the server's has since superseded or overridden it. */
export function getCurrentProgress({
  progress,
  outbox,
}: StoryEntry): RecordOf<'progress'> | undefined {
  const change = outbox.find((candidate) => candidate.type === 'progress');
  if (!progress || !change) return progress ?? change;
  if (change.overriddenAt !== progress.overriddenAt) {
    return change.overriddenAt > progress.overriddenAt ? change : progress;
  }
  return isFurther(change.position.value, progress.position.value) ? change : progress;
}

export function toWorkState(entry: StoryEntry): WorkState {
  const story = getCurrentStory(entry);
  return {
    story: story
      ? {
          status: story.status.value.status,
          userRating: story.userRating.value,
          position: getCurrentProgress(entry)?.position.value ?? null,
        }
      : null,
    stopReason: entry.stopReason ?? null,
    refusalReason: entry.story?.isSuspended ? 'limit_reached' : (entry.refusalReason ?? null),
  };
}
