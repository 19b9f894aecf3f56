export * from './bridge';
export type * from './commands';
export type { ReaderContent } from './content-provider';
export * from './display-settings';
export * from './events';
export type * from './positions';
