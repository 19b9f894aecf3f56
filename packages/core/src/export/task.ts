import { createTimeSlicer } from '@tuckleaf/domain';

export type TaskPhase = 'readingRecords' | 'copyingFiles' | 'savingRecords';

export interface TaskProgress {
  phase: TaskPhase;
  completedCount: number;
  totalCount: number;
}

/** The options of an export, a backup or a restore. */
export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

export class TaskCancelledError extends Error {
  override readonly name = 'TaskCancelledError';
}

/** Reports progress, yields if the time slice has expired, and rejects after a cancellation. */
export type ReportProgress = (
  phase: TaskPhase,
  completedCount: number,
  totalCount: number,
) => Promise<void>;

export function createProgressReporter({ signal, onProgress }: TaskOptions = {}): ReportProgress {
  const slicer = createTimeSlicer();
  return async (phase, completedCount, totalCount) => {
    onProgress?.({ phase, completedCount, totalCount });
    await slicer.yieldIfExpired();
    if (signal?.aborted) throw new TaskCancelledError(`signal was aborted in phase ${phase}`);
  };
}
