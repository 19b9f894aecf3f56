export * from './covers';
export * from './metrics';
export * from './palettes';
export * from './reader-themes';
