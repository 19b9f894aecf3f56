export * from './metadata-repository';
export * from './story-edits';
export * from './story-repository';
export * from './story-tags';
export { applyTagDecrements, hasTagDecrements } from './tag-repository';
