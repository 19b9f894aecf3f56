export * from './name-replacement-repository';
export * from './name-replacements';
