export * from './change-summary';
export type { TagChange, TagField } from './compare-tags';
export * from './compare-versions';
