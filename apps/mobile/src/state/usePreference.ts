export * from '@tuckleaf/state/usePreference';
