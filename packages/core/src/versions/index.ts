export * from './anchor-records';
export { listChapters, type Chapter } from './chapter-repository';
export * from './delete-version';
export * from './export-version';
export {
  saveNoteOrigins,
  savePositionOrigin,
  type PositionOrigin,
  type StoryOrigins,
} from './origin-repository';
export * from './restore-version';
export * from './store-version';
export * from './version-changes';
export * from './version-error';
export * from './version-files';
export * from './version-mapper';
export * from './version-repository';
