import { reportFailure } from './channel';

type Task = () => Promise<void> | void;

/** Runs tasks in order, each after the previous one has settled. A failure is reported to the app. */
export function createTaskQueue() {
  const latestTasks = new Map<string, Task>();
  let tail: Promise<void> = Promise.resolve();

  function enqueueTask(task: Task): void {
    tail = tail.then(task).catch(reportFailure);
  }

  /** Skips `task` if another with the same `key` is enqueued before it starts. */
  function enqueueLatestTask(key: string, task: Task): void {
    latestTasks.set(key, task);
    enqueueTask(() => (latestTasks.get(key) === task ? task() : undefined));
  }

  return { enqueueTask, enqueueLatestTask };
}
