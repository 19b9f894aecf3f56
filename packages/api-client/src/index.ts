export * from './api-client';
export * from './api-error';
export * from './batch';
export * from './limits';
export * from './session';
export type { SyncApi, SyncIdentity } from './sync-api';
export * from './synced-metadata';
export { type FetchFunction } from './transport';
export type * from './types';
