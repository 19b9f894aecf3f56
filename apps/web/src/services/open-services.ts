import type { QueryClient } from '@tanstack/react-query';
import type { RecordContext } from '@tuckleaf/core';
import type { PreferenceStore } from '@tuckleaf/state/preference-store';
import { createQueryClient } from '@tuckleaf/state/query-client';
import { invalidateOnChanges } from '@tuckleaf/state/query-invalidation';

import { createAccountService, type AccountService } from './account-service';
import { followAppearance } from './appearance';
import { openPreferences, openRecords, requireStorage } from './storage';
import { purgeAbandonedDeletions } from './story-deletion';
import { openTokenStore } from './token-store';

export interface Services {
  core: RecordContext;
  preferences: PreferenceStore;
  queryClient: QueryClient;
  accounts: AccountService;
}

/** Opens what the browser has stored. It makes no request. */
export async function openServices(): Promise<Services> {
  await requireStorage();
  const preferences = openPreferences();
  followAppearance(preferences);

  const [core, tokenStore] = await Promise.all([openRecords(), openTokenStore()]);
  const accounts = await createAccountService(core, tokenStore);
  const queryClient = createQueryClient();
  invalidateOnChanges(queryClient, core.database);
  purgeAbandonedDeletions(core);
  return { core, preferences, queryClient, accounts };
}
