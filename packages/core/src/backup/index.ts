export * from './back-up-library';
export { type BackupTarget } from './epub-copier';
export { exportLibrary } from './export-file';
export { parseRecordsFileName } from './file-names';
export * from './rescue-library';
export * from './restore-library';
