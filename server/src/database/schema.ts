import { isNotNull } from 'drizzle-orm';
import { bigint, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { Tier } from '../account/schemas';
import type { Store } from '../billing/schemas';
import type { MergeState, RecordType, SyncRecord } from '../sync/records';

/** Milliseconds since the Unix epoch, as in the API. */
const defineTimestamp = (name: string) => bigint(name, { mode: 'number' });

const defineOwner = () =>
  uuid('user_id')
    .notNull()
    .references(() => account.userId, { onDelete: 'cascade' });

export const account = pgTable('account', {
  userId: uuid('user_id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  /** Set by the operator. A subscription gives the unlimited tier whatever this is. */
  grantedTier: text('granted_tier').$type<Tier>().notNull().default('free'),
  clock: defineTimestamp('clock').notNull().default(0),
  syncedStoryCount: integer('synced_story_count').notNull().default(0),
  suspendedStoryCount: integer('suspended_story_count').notNull().default(0),
  recordCount: integer('record_count').notNull().default(0),
  createdAt: defineTimestamp('created_at').notNull(),
});

export const signInCode = pgTable('sign_in_code', {
  email: text('email').primaryKey(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: defineTimestamp('expires_at').notNull(),
});

export const authSession = pgTable(
  'auth_session',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: defineOwner(),
    tokenHash: text('token_hash').notNull().unique(),
    previousTokenHash: text('previous_token_hash').unique(),
    expiresAt: defineTimestamp('expires_at').notNull(),
  },
  (table) => [
    index('auth_session_by_user').on(table.userId),
    index('auth_session_by_expiry').on(table.expiresAt),
  ],
);

export const syncRecord = pgTable(
  'sync_record',
  {
    userId: defineOwner(),
    key: text('key').notNull(),
    type: text('type').$type<RecordType>().notNull(),
    storyId: text('story_id'),
    changedAt: defineTimestamp('changed_at').notNull(),
    /** When a reading session ended or a story was finished. Stats select by it. */
    activityAt: defineTimestamp('activity_at'),
    // `json` keeps U+0000 and lone surrogates as escapes, which `jsonb` refuses.
    record: json('record').$type<SyncRecord>().notNull(),
    mergeState: json('merge_state').$type<MergeState>().notNull(),
    /** A copy from a story's `record`, so that stats need not parse every story that was read. */
    fandoms: json('fandoms').$type<string[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index('sync_record_by_change').on(table.userId, table.changedAt),
    index('sync_record_by_type').on(table.userId, table.type),
    index('sync_record_by_story').on(table.userId, table.storyId),
    index('sync_record_by_activity')
      .on(table.userId, table.activityAt)
      .where(isNotNull(table.activityAt)),
  ],
);

export const subscription = pgTable(
  'subscription',
  {
    store: text('store').$type<Store>().notNull(),
    purchaseId: text('purchase_id').notNull(),
    userId: defineOwner(),
    entitledUntil: defineTimestamp('entitled_until').notNull(),
    /** `null` once the store can no longer renew the subscription by itself. */
    nextCheckAt: defineTimestamp('next_check_at'),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index('subscription_by_user').on(table.userId),
    index('subscription_by_next_check').on(table.nextCheckAt),
  ],
);

export const rateLimit = pgTable('rate_limit', {
  keyHash: text('key_hash').primaryKey(),
  requestCount: integer('request_count').notNull(),
  expiresAt: defineTimestamp('expires_at').notNull(),
});
