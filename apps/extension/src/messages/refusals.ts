import { FREE_LIMIT_MESSAGE } from '@tuckleaf/domain/account';

import type { RefusalReason } from './replies';

export const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  limit_reached: FREE_LIMIT_MESSAGE,
  account_full: 'Your account is full',
};
