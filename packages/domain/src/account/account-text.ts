import { z } from 'zod';

import { formatMinutes } from '../format';

export const FREE_LIMIT_MESSAGE = 'Free sync covers 100 stories';

export const TIER_LABELS = { free: 'Free', unlimited: 'Unlimited' } as const;

export const NOT_ARCHIVE_LOGIN_MESSAGE =
  'This is a Tuckleaf account, not your archive login. Tuckleaf never asks for your archive username or password.';

const ERROR_MESSAGES: Partial<Record<string, string>> = {
  offline: "Couldn't reach the server. Check your connection and try again.",
  signed_out: "You've been signed out. Sign in again to continue.",
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  rate_limited: 'Too many attempts. Try again later.',
  unavailable: "The server can't do that right now. Try again in a few minutes.",
  invalid_receipt: "The store couldn't confirm this purchase.",
  receipt_expired: 'This subscription has ended.',
  receipt_in_use: 'This subscription belongs to another Tuckleaf account.',
};

const apiErrorSchema = z.object({
  code: z.string(),
  reply: z.object({ retryAfterSeconds: z.number().optional() }).optional(),
});

/** Returns what to tell the user about a failed API call. */
export function describeApiError(error: unknown): string {
  const { code = '', reply } = apiErrorSchema.safeParse(error).data ?? {};
  if (code === 'rate_limited' && reply?.retryAfterSeconds) {
    return `Too many attempts. Try again in ${formatMinutes(Math.ceil(reply.retryAfterSeconds / 60))}.`;
  }
  return ERROR_MESSAGES[code] ?? 'Something went wrong. Try again.';
}
