export * from './scan';
export * from './watched-directory';
export type { PickedDirectory, WatchedDirectory } from './watched-directory-repository';
