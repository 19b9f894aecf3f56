export { getFacetSizes, listFacetCounts, type FacetCountRequest } from './facets';
export { buildStoryCondition } from './filter-repository';
export * from './groups';
export * from './record-edits';
export { updateSearchIndex } from './search-index';
export * from './search-syntax';
export * from './stories';
export type { StoryCursor, StoryPage, StorySummary } from './summary-repository';
