import { useQuery } from '@tanstack/react-query';
import type { Receipt } from '@tuckleaf/api-client';
import type { RecordContext } from '@tuckleaf/core';
import { saveAccountDetails } from '@tuckleaf/core/sync';
import { useCore } from '@tuckleaf/state/useCore';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';

import { usePlatform } from '../../../state/usePlatform';
import { useSystemState } from '../../../state/useSystemState';
import { useAccount, type SignedInState } from '../useAccount';

/** Returns whether there was a receipt to redeem. */
async function redeemReceipt(
  core: RecordContext,
  { api }: SignedInState,
  receipt: Receipt | null,
): Promise<boolean> {
  if (receipt) await saveAccountDetails(core, await api.submitReceipt(receipt));
  return receipt !== null;
}

export function usePurchase(signedIn: SignedInState) {
  const { billing } = usePlatform();
  const { syncNow } = useAccount();
  return useLocalMutation(
    async (core, action: 'purchase' | 'restore') =>
      redeemReceipt(core, signedIn, await billing[action]()),
    { meta: { errorMessage: null }, onSuccess: syncNow },
  );
}

/** Redeems a purchase whose receipt has not reached the server, at launch and on reconnect. */
export function useEntitlement(signedIn: SignedInState | null): void {
  const core = useCore();
  const { billing } = usePlatform();
  const isOnline = useSystemState('isOnline');
  useQuery({
    queryKey: ['entitlement', signedIn?.account.userId],
    queryFn: async () => signedIn && redeemReceipt(core, signedIn, await billing.entitlement()),
    enabled: isOnline && signedIn?.account.tier === 'free',
    staleTime: 0,
  });
}
