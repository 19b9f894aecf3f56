export * from './account';
export {
  findSyncAccount,
  getSyncCounts,
  type SyncAccount,
  type SyncCounts,
} from './account-repository';
export * from './engine';
export * from './inclusion';
export { listSyncedStoryIds } from './inclusion-repository';
export { countRefusedRecords } from './outbox-repository';
