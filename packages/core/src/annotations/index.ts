export * from './highlight-repository';
export * from './note-repository';
