const SLICE_DURATION_MS = 16;

export interface TimeSlicer {
  /** Whether the current slice has expired. Use it to avoid an `await` in a hot loop. */
  isExpired(): boolean;
  /** Yields to the event loop if the current slice has expired. */
  yieldIfExpired(): Promise<void>;
}

/** Runs `callback` in a new task. A microtask would never let a touch event through. */
type SliceScheduler = (callback: () => void) => unknown;

let scheduleSlice: SliceScheduler = (callback) => setTimeout(callback, 0);

/** Replaces the timer through which every slicer yields. An entry point calls it once. */
export function setSliceScheduler(scheduler: SliceScheduler): void {
  scheduleSlice = scheduler;
}

/** Divides long work on the JavaScript thread into slices. */
export function createTimeSlicer(): TimeSlicer {
  let sliceStartedAt = Date.now();
  const isExpired = () => Math.abs(Date.now() - sliceStartedAt) >= SLICE_DURATION_MS;

  return {
    isExpired,
    async yieldIfExpired() {
      if (!isExpired()) return;
      await new Promise<void>((resolve) => scheduleSlice(resolve));
      sliceStartedAt = Date.now();
    },
  };
}
