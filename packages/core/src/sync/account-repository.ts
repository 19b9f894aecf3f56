import type { AccountDetails } from '@tuckleaf/api-client';
import type { Timestamp } from '@tuckleaf/domain';

import type { SqlReader, Transaction } from '../database/database';

/** The account that the outbox belongs to. It outlives a session that the server has ended. */
export interface SyncAccount extends Omit<AccountDetails, 'syncedStoryCount'> {
  serverUrl: string;
  clientId: string;
  cursor: number;
  lastSyncAt: Timestamp | null;
  includesNewImports: boolean;
  /** The library had stories at sign-in, and nothing is sent until the user has chosen. */
  isOfferPending: boolean;
}

export interface SyncCounts {
  storyCount: number;
  syncedStoryCount: number;
  /** The number of records with edits that the server has not stored. */
  unsentCount: number;
}

type AccountFlag = 'includesNewImports' | 'isOfferPending';
type AccountRow = Omit<SyncAccount, AccountFlag> & Record<AccountFlag, number>;

export async function findSyncAccount(reader: SqlReader): Promise<SyncAccount | null> {
  const [row] = await reader.query<AccountRow>(
    `SELECT server_url AS serverUrl, user_id AS userId, client_id AS clientId, email, tier,
       story_limit AS storyLimit, is_offer_pending AS isOfferPending,
       includes_new_imports AS includesNewImports, cursor, last_sync_at AS lastSyncAt
     FROM sync_account`,
  );
  if (!row) return null;
  return {
    ...row,
    includesNewImports: row.includesNewImports === 1,
    isOfferPending: row.isOfferPending === 1,
  };
}

export async function saveSyncAccount(
  transaction: Transaction,
  account: SyncAccount,
): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO sync_account (id, server_url, user_id, client_id, email, tier,
       story_limit, is_offer_pending, includes_new_imports, cursor, last_sync_at)
     SELECT 1, value ->> 'serverUrl', value ->> 'userId', value ->> 'clientId', value ->> 'email',
       value ->> 'tier', value ->> 'storyLimit', value ->> 'isOfferPending',
       value ->> 'includesNewImports', value ->> 'cursor', value ->> 'lastSyncAt'
     FROM (SELECT ? AS value)`,
    [JSON.stringify(account)],
  );
  transaction.markChanged('sync');
}

const ACCOUNT_TABLES = [
  'sync_account',
  'sync_story',
  'sync_removal',
  'sync_tag',
  'sync_pending_link',
];

/** Deletes the account and its outbox. Every record keeps its value and its timestamps. */
export async function removeSyncAccount(transaction: Transaction): Promise<void> {
  for (const table of ACCOUNT_TABLES) await transaction.execute(`DELETE FROM ${table}`);
  await transaction.execute(
    'UPDATE field_timestamp SET outbox_state = NULL WHERE outbox_state IS NOT NULL',
  );
  await transaction.execute('UPDATE story SET sync_enabled = 0 WHERE sync_enabled = 1');
  transaction.markChanged('sync', 'stories');
}

export async function getSyncCounts(reader: SqlReader): Promise<SyncCounts> {
  const [counts] = await reader.query<SyncCounts>(
    `SELECT (SELECT count(*) FROM story WHERE deleted_at IS NULL) AS storyCount,
       (SELECT count(*) FROM story WHERE sync_enabled = 1) AS syncedStoryCount,
       (SELECT count(*) FROM sync_removal) + (SELECT count(*) FROM (
         SELECT DISTINCT record_type, record_id FROM field_timestamp INDEXED BY outbox
         WHERE outbox_state IS NOT NULL)) AS unsentCount`,
  );
  return counts ?? { storyCount: 0, syncedStoryCount: 0, unsentCount: 0 };
}
