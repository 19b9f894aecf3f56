export { getFacetSizes, listFacetCounts, type FacetCountRequest } from './facets';
export { buildFilterCondition } from './filter-repository';
export * from './groups';
export * from './record-edits';
export { updateSearchIndex } from './search-index';
export { buildMatchExpression, buildSearchDocument } from './search-syntax';
export * from './stories';
export type { StoryCursor, StoryPage, StorySummary } from './summary-repository';
