export * from './change-summary';
export type { TagChange, TagField } from './compare-tags';
export * from './compare-versions';
export * from './diff-chapter';
export type { DiffPart } from './diff-words';
