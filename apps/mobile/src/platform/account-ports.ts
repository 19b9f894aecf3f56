import type { FetchFunction, Receipt } from '@tuckleaf/api-client';

export interface ServerAccess {
  /** The build's server. Without one, the user enters an address before signing in. */
  defaultUrl: string | null;
  /** Whether a server on this machine or network may use HTTP. Never in a release. */
  allowsLocalHttp: boolean;
  fetch: FetchFunction;
}

export interface Offer {
  /** Formatted by the store, in the user's currency. */
  price: string;
  period: 'month' | 'year';
}

/** The app store's subscription to the unlimited tier. */
export interface Billing {
  /** Returns `null` if this build cannot sell. */
  getOffer(): Promise<Offer | null>;
  /** Returns `null` if the user cancels. */
  purchase(): Promise<Receipt | null>;
  /** Asks the store for an earlier purchase, which may prompt the user. */
  restore(): Promise<Receipt | null>;
  /** Returns the purchase that this device already knows of, without a prompt. */
  entitlement(): Promise<Receipt | null>;
}
