export * from '@tuckleaf/state/preference-store';
