import { z } from 'zod';

import { FREE_STORY_LIMIT } from '../limits';

export const TierSchema = z.enum(['free', 'unlimited']).meta({ id: 'Tier' });

export const AccountDetailsSchema = z
  .object({
    userId: z.string(),
    email: z.string(),
    tier: TierSchema,
    syncedStoryCount: z.int(),
    storyLimit: z.int().nullable().describe('`null` on the unlimited tier.'),
  })
  .meta({ id: 'AccountDetails' });

export type Tier = z.infer<typeof TierSchema>;
export type AccountDetails = z.infer<typeof AccountDetailsSchema>;

export function toAccountDetails(account: Omit<AccountDetails, 'storyLimit'>): AccountDetails {
  const { userId, email, tier, syncedStoryCount } = account;
  return {
    userId,
    email,
    tier,
    syncedStoryCount,
    storyLimit: tier === 'free' ? FREE_STORY_LIMIT : null,
  };
}
