export * from './story-content';
export * from './version-mapping';
