import type { Store } from './schemas';

const STORE_TIMEOUT_MS = 8_000;

/** What a store says about a subscription to the unlimited tier. */
export interface Purchase {
  /** The same for every renewal, and accepted by `findPurchase`. */
  purchaseId: string;
  /** `false` after a refund, and while payment is pending, paused or on hold. */
  isActive: boolean;
  expiresAt: number;
  /** The user id that the app attached to the purchase. */
  buyerId?: string;
  /** An earlier purchase that this one replaces. */
  replacedPurchaseId?: string;
  /** Present while the store waits to be told that the purchase was delivered. */
  acknowledge?: () => Promise<void>;
}

export interface StoreClient {
  /** Returns `undefined` if `receipt` is not for our product. Rejects if the store fails. */
  findPurchase(receipt: string): Promise<Purchase | undefined>;
}

/** Holds only the stores whose credentials are configured. */
export type StoreClients = Partial<Record<Store, StoreClient>>;

/** Returns the reply's text, or `undefined` for `absentStatuses`. Rejects on any other failure. */
export async function fetchFromStore(
  url: string,
  init: RequestInit,
  absentStatuses: number[] = [],
): Promise<string | undefined> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
  const text = await response.text();
  if (response.ok) return text;
  if (absentStatuses.includes(response.status)) return undefined;
  // The URL's path holds the receipt, so the message names only the host.
  throw new Error(`${new URL(url).host} answered with status ${response.status}`);
}
