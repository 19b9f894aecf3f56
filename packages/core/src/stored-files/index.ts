export * from './file-cleanup';
export { deleteRemovalCandidates, insertRemovalCandidate } from './removal-candidate-repository';
