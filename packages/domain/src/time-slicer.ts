const SLICE_DURATION_MS = 16;

export interface TimeSlicer {
  /** Whether the current slice has expired. Use it to avoid an `await` in a hot loop. */
  isExpired(): boolean;
  /** Yields to the event loop if the current slice has expired. */
  yieldIfExpired(): Promise<void>;
}

/**
 * Divides long work on the JavaScript thread into slices. It yields through a timer because React
 * Native's `setImmediate` is a microtask, which never lets a touch event through.
 */
export function createTimeSlicer(): TimeSlicer {
  let sliceStartedAt = Date.now();
  const isExpired = () => Math.abs(Date.now() - sliceStartedAt) >= SLICE_DURATION_MS;

  return {
    isExpired,
    async yieldIfExpired() {
      if (!isExpired()) return;
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStartedAt = Date.now();
    },
  };
}
