export * from './annotation-groups';
export * from './notes';
export * from './positions';
export * from './quotes';
export * from './reading-time';
export * from './session-rules';
export * from './story-end';
