export * from './context';
export * from './database/database';
export * from './database/open-database';
export * from './ports/clock';
export * from './ports/files';
export * from './ports/sql-connection';
export * from './storage-errors';
