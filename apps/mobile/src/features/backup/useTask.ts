import { TaskCancelledError, type TaskOptions, type TaskProgress } from '@tuckleaf/core/export';
import { showToast } from '@tuckleaf/state/toast-store';
import { useEffect, useRef, useState } from 'react';

import { usePlatform } from '../../state/usePlatform';
import { describeTaskError, type TaskOutcome } from './task-text';

interface TaskLabels {
  runningTitle: string;
  failureTitle: string;
  /** Says what a failure or a cancellation has left intact. */
  intactMessage: string;
}

type TaskState =
  | { status: 'running'; title: string; progress: TaskProgress }
  | ({ status: 'finished' } & TaskOutcome);

export type Task = ReturnType<typeof useTask>;

const PROGRESS_INTERVAL_MS = 100;
const INITIAL_PROGRESS: TaskProgress = {
  phase: 'readingRecords',
  completedCount: 0,
  totalCount: 0,
};

/** Core reports each story, which is more often than the screen can render. */
export function throttleProgress(onProgress: (progress: TaskProgress) => void) {
  let reportedAt = 0;
  let reportedPhase = '';
  return (progress: TaskProgress) => {
    if (progress.phase === reportedPhase && Date.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
    reportedAt = Date.now();
    reportedPhase = progress.phase;
    onProgress(progress);
  };
}

/** The state of a `TaskSheet`: one cancellable task at a time, and then its outcome. */
export function useTask({ runningTitle: title, failureTitle, intactMessage }: TaskLabels) {
  const { systemActions } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const [state, setState] = useState<TaskState>({
    status: 'running',
    title,
    progress: INITIAL_PROGRESS,
  });
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const showProgress = (progress: TaskProgress) => setState({ status: 'running', title, progress });

  function showOutcome(outcome: TaskOutcome) {
    setState({ status: 'finished', ...outcome });
    setIsOpen(true);
  }

  async function runTask(work: (options: TaskOptions) => Promise<TaskOutcome>) {
    if (controller.current) return;
    controller.current = new AbortController();
    const options = {
      signal: controller.current.signal,
      onProgress: throttleProgress(showProgress),
    };
    showProgress(INITIAL_PROGRESS);
    setIsOpen(true);
    // The system suspends the app when the screen locks.
    systemActions.setKeepAwake(true);
    try {
      showOutcome(await work(options));
    } catch (error) {
      if (error instanceof TaskCancelledError) {
        setIsOpen(false);
        showToast({ message: `Cancelled. ${intactMessage}` });
      } else {
        showOutcome({
          title: failureTitle,
          message: `${describeTaskError(error)} ${intactMessage}`,
        });
      }
    }
    controller.current = null;
    systemActions.setKeepAwake(false);
  }

  return {
    isOpen,
    state,
    showOutcome,
    startTask: (work: Parameters<typeof runTask>[0]) => void runTask(work),
    cancelTask: () => controller.current?.abort(),
    closeSheet: () => setIsOpen(false),
  };
}
