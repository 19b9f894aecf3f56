/* global document */

// Playwright's clock does not reach a content script's isolated world. This script runs in that
// world before the extension's, and lets a test advance its time by one second with a DOM event.
{
  const STEP_MS = 1_000;
  const intervals = [];
  const startedAt = Date.now();
  let elapsedMs = 0;

  Date.now = () => startedAt + elapsedMs;

  globalThis.setInterval = (callback, intervalMs) => {
    document.documentElement.toggleAttribute('data-has-interval', true);
    return intervals.push({ callback, intervalMs });
  };

  document.addEventListener('advance-clock', () => {
    elapsedMs += STEP_MS;
    for (const { callback, intervalMs } of intervals) {
      if (elapsedMs % intervalMs === 0) callback();
    }
  });
}
