export * from '@tuckleaf/state/library/useDebouncedText';
