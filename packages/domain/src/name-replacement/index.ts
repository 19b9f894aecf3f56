export * from './name-matches';
export * from './placeholders';
export * from './replacement-form';
