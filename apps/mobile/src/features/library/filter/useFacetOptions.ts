export * from '@tuckleaf/state/library/useFacetOptions';
