export * from './sentences';
export * from './spoken-text';
export * from './voices';
