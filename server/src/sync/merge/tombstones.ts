import type { Field, Tombstone } from '../records';
import type { FieldMerger } from './field-merger';

/** Returns the tombstone to store, or `undefined` if `change` is a repeat. */
export function acceptTombstone(merger: FieldMerger, change: Tombstone): Tombstone | undefined {
  const edit = merger.acceptNewField('isDeleted', { value: true, updatedAt: change.updatedAt });
  return edit && { ...change, updatedAt: edit.updatedAt };
}

/** A deletion wins a tie with a creation or an Undo. */
export function isDeletedBy(
  stored: Tombstone | { isDeleted: Field<false> } | undefined,
  tombstone: Tombstone,
): boolean {
  if (!stored) return true;
  return tombstone.updatedAt >= ('isDeleted' in stored ? stored.isDeleted : stored).updatedAt;
}

/** Only a new, later edit of `isDeleted` restores a record: an edit of another field does not. */
export function isRestoredBy(
  merger: FieldMerger,
  tombstone: Tombstone,
  isDeleted: Field<false> | undefined,
): boolean {
  const edit = merger.acceptNewField('isDeleted', isDeleted);
  return edit !== undefined && edit.updatedAt > tombstone.updatedAt;
}
