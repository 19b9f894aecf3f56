export * from '@tuckleaf/state/useCore';
