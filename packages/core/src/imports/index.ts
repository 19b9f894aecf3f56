export * from './import-error';
export * from './import-job';
export * from './import-runner';
export * from './import-service';
export * from './pipeline';
export * from './process-queue';
export {
  countImportJobs,
  countRetryableFailures,
  findImportProgress,
  listImportJobs,
  type ImportCounts,
  type ImportProgress,
} from './results-repository';
