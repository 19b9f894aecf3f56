import { SYNC_LIMITS } from './limits';
import type { SyncChange } from './types';

/** UTF-8 needs at most three bytes for each UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Returns the leading `changes` that fit in one push. */
export function takeBatch<Change extends SyncChange>(changes: readonly Change[]): Change[] {
  const batch: Change[] = [];
  let byteCount = 0;
  for (const change of changes.slice(0, SYNC_LIMITS.batchSize)) {
    byteCount += JSON.stringify(change).length * MAX_BYTES_PER_CODE_UNIT;
    if (byteCount > SYNC_LIMITS.bodyBytes && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}
