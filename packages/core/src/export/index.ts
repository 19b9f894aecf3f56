export * from './export-format';
export * from './parse-export';
export * from './task';
export * from './write-export';
