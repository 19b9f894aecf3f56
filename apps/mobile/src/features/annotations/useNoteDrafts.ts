export * from '@tuckleaf/state/annotations/useNoteDrafts';
