export * from '@tuckleaf/state/useLocalQuery';
