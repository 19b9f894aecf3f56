export * from './account-text';
export * from './sign-in-rules';
export * from './stats-charts';
