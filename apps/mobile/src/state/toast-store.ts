export * from '@tuckleaf/state/toast-store';
