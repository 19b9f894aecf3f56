import pLimit from 'p-limit';

import type { CoreContext } from '../context';
import type { ChangeTopic } from '../database/database';
import { findImportProgress } from '../imports';
import { updateNotebookIndex } from '../notebook';
import { requeueUnreadableStories } from './index-repository';
import { updateTextIndex } from './update-index';

const IDLE_DELAY_MS = 500;
const TRIGGER_TOPICS: readonly ChangeTopic[] = ['imports', 'versions', 'annotations'];

export interface TextIndexer {
  /** Keeps the indexes of story text and the Notebook up to date. Returns the function that stops it. */
  start(): () => void;
  /** Interrupts indexing until the returned function is called. */
  pause(): () => void;
  /** Continues after a failure. */
  retry(): void;
}

/** Indexes only while no import is running. `onFailureChange` reports whether an error stopped it. */
export function createTextIndexer(
  context: CoreContext,
  onFailureChange: (hasFailed: boolean) => void,
): TextIndexer {
  const { database } = context;
  const runExclusive = pLimit(1);
  let cancelRun: (() => void) | undefined;
  // An indexer that has not started counts as paused once.
  let pauseCount = 1;
  let isFirstRun = true;

  async function updateIndexes(signal: AbortSignal): Promise<void> {
    if (signal.aborted || (await findImportProgress(database))) return;
    onFailureChange(false);
    // The read error of an earlier launch may have been temporary.
    if (isFirstRun) await database.runTransaction(requeueUnreadableStories);
    isFirstRun = false;
    await updateNotebookIndex(context, signal);
    await updateTextIndex(context, signal);
  }

  function rescheduleRun(): void {
    cancelRun?.();
    if (pauseCount > 0) return;
    const controller = new AbortController();
    const timeoutId = setTimeout(() => {
      runExclusive(updateIndexes, controller.signal).catch(() => onFailureChange(true));
    }, IDLE_DELAY_MS);
    cancelRun = () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }

  function changePauseCount(change: 1 | -1): void {
    pauseCount += change;
    rescheduleRun();
  }

  return {
    start() {
      const unsubscribe = database.subscribe((topics) => {
        if (TRIGGER_TOPICS.some((topic) => topics.has(topic))) rescheduleRun();
      });
      changePauseCount(-1);
      return () => {
        unsubscribe();
        changePauseCount(1);
      };
    },
    pause() {
      changePauseCount(1);
      return () => changePauseCount(-1);
    },
    retry: rescheduleRun,
  };
}
