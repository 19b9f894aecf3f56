export * from './session-repository';
export * from './session-tracker';
