import type { CoreContext } from '../context';
import { purgeDeletedStories } from '../deletion';
import { removeUnreferencedFiles } from '../stored-files';
import { getImportErrorCode, type ImportErrorCode } from './import-error';
import { processImportQueue } from './process-queue';

interface ImportRunner {
  /** Cleans up after the previous launch, then imports each file as soon as it is queued. */
  start(): void;
  /** Continues a queue that an error has paused. */
  resume(): void;
  /** Stops reacting to newly queued files. */
  stop(): void;
}

/** Finishes the deletions and file removals that the previous launch left. */
export async function cleanUpLibrary(context: CoreContext): Promise<void> {
  await purgeDeletedStories(context);
  await removeUnreferencedFiles(context);
}

/** `onPauseChange` gets the error that has paused the queue, and `null` when it runs again. */
export function createImportRunner(
  context: CoreContext,
  onPauseChange: (errorCode: ImportErrorCode | null) => void,
): ImportRunner {
  let cleanup = Promise.resolve();
  let unsubscribe: (() => void) | undefined;
  let isRunning = false;
  let isRunRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    try {
      await cleanup;
      onPauseChange(null);
      while (isRunRequested) {
        isRunRequested = false;
        await processImportQueue(context);
      }
    } catch (error) {
      onPauseChange(getImportErrorCode(error));
    } finally {
      isRunning = false;
    }
  }

  function requestRun(): void {
    isRunRequested = true;
    if (!isRunning) void runWhileRequested();
  }

  return {
    start() {
      // A failed cleanup loses nothing, and the next launch repeats it.
      cleanup = cleanUpLibrary(context).catch(() => undefined);
      unsubscribe = context.database.subscribe((topics) => {
        if (topics.has('imports')) requestRun();
      });
      requestRun();
    },
    resume: requestRun,
    stop() {
      unsubscribe?.();
      isRunRequested = false;
    },
  };
}
