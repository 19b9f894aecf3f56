import {
  countWordsBefore,
  getEndPosition,
  toChapterPosition,
  type SectionPosition,
} from '@tuckleaf/domain/reading';
import pLimit from 'p-limit';

import type { CoreContext } from '../context';
import { createSessionTracker } from '../sessions';
import type { OpenedStory } from './opened-story';
import { createPositionFilter } from './position-filter';
import { markStoryOpened, type StatusChange } from './reading-status';
import { savePosition, type PositionUpdate } from './save-position';

export const SCROLL_IDLE_TIMEOUT_MS = 2_000;

export interface ReadingLocation {
  position: SectionPosition;
  isAtStoryEnd: boolean;
  cause: 'open' | 'turn' | 'scroll' | 'jump' | 'reveal' | 'layout';
}

interface ReadingTrackerOptions {
  /** The user chose to read from the start, so the first saved position overrides the furthest. */
  isRestart: boolean;
  onStatusChange: (change: StatusChange) => void;
  /** A write failed. It is retried with the next one. */
  onError: (error: unknown) => void;
}

/** Turns the locations of one visit to the Reader into progress, status and session records. */
export interface ReadingTracker {
  /** The first location also marks the story as opened. */
  recordLocation(location: ReadingLocation): void;
  /** Saves at once and ends the session, for leaving the Reader or the foreground. Never rejects. */
  suspend(): Promise<void>;
}

/** Keeps the one-time flags of an `unsaved` update that `next` replaces. */
function mergeUpdates(unsaved: PositionUpdate | null, next: PositionUpdate): PositionUpdate {
  return {
    ...next,
    isOverride: next.isOverride || unsaved?.isOverride === true,
    isArrivalAtEnd: next.isArrivalAtEnd || (next.isReadToEnd && unsaved?.isArrivalAtEnd === true),
  };
}

export function createReadingTracker(
  context: CoreContext,
  opened: OpenedStory,
  { isRestart, onStatusChange, onError }: ReadingTrackerOptions,
): ReadingTracker {
  const { content } = opened;
  const filterPosition = createPositionFilter(opened, isRestart);
  const sessionTracker = createSessionTracker(context, content.storyId);
  const runExclusive = pLimit(1);
  let openingState: 'notOpened' | 'unsaved' | 'saved' = 'notOpened';
  let unsavedUpdate: PositionUpdate | null = null;
  let idleTimeoutId: ReturnType<typeof setTimeout> | undefined;

  async function writeUnsavedRecords(): Promise<void> {
    if (openingState === 'unsaved') {
      await markStoryOpened(context, content);
      openingState = 'saved';
    }
    const update = unsavedUpdate;
    if (update) {
      const statusChange = await savePosition(context, content, update);
      if (unsavedUpdate === update) unsavedUpdate = null;
      if (statusChange) onStatusChange(statusChange);
    }
    await sessionTracker.flush();
  }

  function flush(): Promise<void> {
    clearTimeout(idleTimeoutId);
    return runExclusive(writeUnsavedRecords).catch(onError);
  }

  return {
    recordLocation({ position, isAtStoryEnd, cause }) {
      if (cause === 'layout') return;
      if (openingState === 'notOpened') openingState = 'unsaved';

      const isJump = cause === 'open' || cause === 'jump';
      const update = filterPosition({ position, isAtStoryEnd, isJump }, cause === 'open');
      if (update) unsavedUpdate = mergeUpdates(unsavedUpdate, update);

      const { sections } = content;
      const readPosition = isAtStoryEnd
        ? getEndPosition(sections)
        : toChapterPosition(sections, position);
      sessionTracker.recordActivity({
        wordOffset: countWordsBefore(sections, readPosition),
        isJump,
      });

      if (cause === 'scroll') {
        clearTimeout(idleTimeoutId);
        idleTimeoutId = setTimeout(() => void flush(), SCROLL_IDLE_TIMEOUT_MS);
      } else {
        void flush();
      }
    },

    suspend() {
      sessionTracker.endSession();
      return flush();
    },
  };
}
