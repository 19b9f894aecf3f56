export { countStoryRecords, type DeletionCounts } from './deletion-repository';
export * from './story-deletion';
