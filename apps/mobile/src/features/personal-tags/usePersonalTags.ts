export * from '@tuckleaf/state/library/usePersonalTags';
