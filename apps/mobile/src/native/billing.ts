import type { Billing } from '../platform/account-ports';

const rejectPurchase = () => Promise.reject(new Error('This build has no store billing'));

/** No billing library is linked, so there is no offer, and the upgrade screen says so. */
export const unavailableBilling: Billing = {
  getOffer: () => Promise.resolve(null),
  purchase: rejectPurchase,
  restore: rejectPurchase,
  entitlement: () => Promise.resolve(null),
};
