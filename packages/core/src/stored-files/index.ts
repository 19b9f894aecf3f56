export * from './file-cleanup';
export { insertRemovalCandidate } from './removal-candidate-repository';
