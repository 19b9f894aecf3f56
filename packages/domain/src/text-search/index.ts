export * from './find-matches';
export { foldText } from './folded-text';
export * from './search-phrase';
export * from './snippet';
