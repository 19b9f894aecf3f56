export * from './name-matches';
