export * from '@tuckleaf/state/library/library-rows';
