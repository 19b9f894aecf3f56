export * from './opened-story';
export * from './reading-status';
export * from './reading-tracker';
export * from './save-position';
export * from './series-repository';
export * from './story-sentences';
