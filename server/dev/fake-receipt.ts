/** The fake Billing sends this prefix and an id of its own, with either store. */
export const FAKE_RECEIPT_PREFIX = 'fake-receipt:';

export function isFakeReceipt(receipt: string): boolean {
  return receipt.startsWith(FAKE_RECEIPT_PREFIX);
}
