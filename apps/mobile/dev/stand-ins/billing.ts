import type { Receipt } from '@tuckleaf/api-client';
import { FAKE_RECEIPT_PREFIX } from '@tuckleaf/api-client/dev/fake-receipt';
import { v4 as createUuid } from 'uuid';

import type { Billing } from '../../src/platform/account-ports';
import type { KeyValueStore } from '../../src/platform/ports';

const RECEIPT_KEY = 'fake-billing-receipt';

/** A store that charges nothing. Only the development and test servers accept its receipts. */
export function createFakeBilling(storage: KeyValueStore): Billing {
  async function findReceipt(): Promise<Receipt | null> {
    const receipt = storage.getString(RECEIPT_KEY);
    return receipt === undefined ? null : { store: 'app_store', receipt };
  }

  return {
    getOffer: async () => ({ price: '$1.99', period: 'month' }),
    purchase() {
      storage.setString(RECEIPT_KEY, FAKE_RECEIPT_PREFIX + createUuid());
      return findReceipt();
    },
    restore: findReceipt,
    entitlement: findReceipt,
  };
}
