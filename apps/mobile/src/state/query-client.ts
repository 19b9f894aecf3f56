export * from '@tuckleaf/state/query-client';
