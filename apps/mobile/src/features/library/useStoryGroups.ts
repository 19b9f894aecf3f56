export * from '@tuckleaf/state/library/useStoryGroups';
