export * from './scan';
export * from './watched-directory';
