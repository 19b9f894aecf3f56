export * from '@tuckleaf/state/useLocalMutation';
