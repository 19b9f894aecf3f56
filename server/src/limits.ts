export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const FREE_STORY_LIMIT = 100;
export const DEFAULT_RECORD_LIMIT = 1_000_000;
export const MAX_BATCH_SIZE = 500;
export const MAX_PAGE_SIZE = 500;
export const MAX_PUSH_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_BODY_BYTES = 8 * 1024;

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 365 * DAY_MS;

export const RATE_LIMITS = {
  codesPerAddress: { maxCount: 5, windowMs: HOUR_MS },
  dailyCodesPerAddress: { maxCount: 15, windowMs: DAY_MS },
  codesPerClient: { maxCount: 30, windowMs: HOUR_MS },
  authRequestsPerClient: { maxCount: 120, windowMs: MINUTE_MS },
  requestsPerAccount: { maxCount: 1_200, windowMs: MINUTE_MS },
  receiptsPerAccount: { maxCount: 20, windowMs: HOUR_MS },
};

export type RateLimits = typeof RATE_LIMITS;
