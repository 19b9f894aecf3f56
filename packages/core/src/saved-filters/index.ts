export * from './saved-filter-repository';
export * from './saved-filters';
