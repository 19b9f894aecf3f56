export * from '@tuckleaf/state/library/useUndoableEdit';
