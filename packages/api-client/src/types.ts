import type { components, operations } from '../generated/openapi';

type Schemas = components['schemas'];
type QueryOf<Name extends keyof operations> = NonNullable<operations[Name]['parameters']['query']>;

export type Tier = Schemas['Tier'];
export type AccountDetails = Schemas['AccountDetails'];
export type TokenReply = Schemas['TokenReply'];
export type ErrorReply = Schemas['ErrorReply'];
export type Receipt = Schemas['ReceiptInput'];

export type Stats = Schemas['Stats'];
export type StatsQuery = Required<QueryOf<'getStats'>>;

export type SyncedMetadata = Schemas['Metadata'];
export type SyncChange = Schemas['SyncChangeInput'];
export type SyncRecord = Schemas['SyncRecord'];
export type ChangeOf<Type extends SyncChange['type']> = Extract<SyncChange, { type: Type }>;
export type RecordOf<Type extends SyncRecord['type']> = Extract<SyncRecord, { type: Type }>;
export type Rejection = Schemas['Rejection'];
export type PushResult = Schemas['PushResult'];
export type PullPage = Schemas['PullPage'];
export type PullQuery = QueryOf<'pullChanges'>;
