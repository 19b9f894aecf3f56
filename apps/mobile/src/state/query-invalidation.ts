export * from '@tuckleaf/state/query-invalidation';
