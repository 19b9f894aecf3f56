import type { FileStore } from '../ports/files';

/** Gives `work` an empty `directory` of `cacheFiles`. What a kill leaves, the next call removes. */
export async function runWithScratchDirectory<Result>(
  cacheFiles: FileStore,
  directory: string,
  work: () => Promise<Result>,
): Promise<Result> {
  await cacheFiles.removePath(directory);
  try {
    return await work();
  } finally {
    // A cleanup error must not replace the result of `work`.
    await cacheFiles.removePath(directory).catch(() => undefined);
  }
}
