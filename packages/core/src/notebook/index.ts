export * from './entries';
export type { NotebookCursor, NotebookOption } from './entry-repository';
export * from './export-notebook';
export * from './update-index';
