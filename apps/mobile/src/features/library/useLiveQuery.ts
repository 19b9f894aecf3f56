export * from '@tuckleaf/state/library/useLiveQuery';
