export * from './anchoring';
export * from './annotations';
export * from './content';
export * from './identity';
export * from './progress';
export * from './status';
export * from './story';
export * from './time-slicer';
