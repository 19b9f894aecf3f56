/** Nothing is recorded until a work's text has been on screen for this long. */
export const TRACKING_THRESHOLD_MS = 30_000;
