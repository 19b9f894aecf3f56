export * from './annotation-deletion';
export * from './highlight-repository';
export * from './highlights';
export * from './note-repository';
export * from './notes';
export * from './story-annotations';
