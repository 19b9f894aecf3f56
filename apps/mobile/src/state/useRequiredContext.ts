export * from '@tuckleaf/state/useRequiredContext';
