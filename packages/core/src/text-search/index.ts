export * from './search-library';
export type { TextIndexCoverage } from './search-repository';
export * from './search-story';
export * from './text-indexer';
export * from './update-index';
