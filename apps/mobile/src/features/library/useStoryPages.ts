export * from '@tuckleaf/state/library/useStoryPages';
