export * from './progress-repository';
