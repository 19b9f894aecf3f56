import type { Transaction } from '../../database/database';
import type { ExportedVersion } from '../../export';
import { groupByStory } from '../../group-by';
import type { FileStore } from '../../ports/files';
import { replaceVersionFiles } from '../../imports';
import { findStory } from '../../stories';
import { findVersionByHash, insertVersion, listVersions } from '../../versions';
import { activateVersion } from '../../versions/activate-version';
import { insertChapters } from '../../versions/chapter-repository';
import { findDetachedSource } from '../../versions/detached-version-repository';
import { loadVersion } from '../../versions/loaded-version';
import { loadTransition } from '../../versions/version-transition';
import { listStoryIds, type MatchedStory } from './match-stories';
import { chooseCurrentVersion } from './merge-rules';
import { findStoredKeys, saveDetachedVersions, saveInitialVersions } from './restore-repository';
import type { StagedVersion, Staging } from './stage-files';

/** Inserts the version, or gives its row the staged file if it exists without an intact one. */
async function saveStagedVersion(
  transaction: Transaction,
  staged: StagedVersion,
  { previousFileHash, change, newChapterIndexes }: ExportedVersion,
): Promise<void> {
  const storedVersion = await findVersionByHash(transaction, staged.fileHash);
  if (storedVersion) return replaceVersionFiles(transaction, storedVersion, staged);

  const previous = previousFileHash ? await findVersionByHash(transaction, previousFileHash) : null;
  const previousVersionId = previous?.storyId === staged.storyId ? previous.id : null;
  await insertVersion(transaction, { ...staged, previousVersionId, change });
  const newIndexes = new Set(newChapterIndexes);
  await insertChapters(
    transaction,
    staged.chapters.map((chapter) => ({ ...chapter, isNew: newIndexes.has(chapter.index) })),
  );
}

/** Moves the records that the story already has to `versionId`. */
async function switchVersion(transaction: Transaction, libraryFiles: FileStore, versionId: string) {
  const version = await loadVersion(transaction, libraryFiles, versionId);
  const story = await findStory(transaction, version.storyId);
  if (!story || (await libraryFiles.getSize(version.filePath)) === null) return;
  const transition = await loadTransition(transaction, libraryFiles, version);
  await activateVersion(transaction, story, transition, transition.previous ? 'restore' : 'update');
}

/** Saves the staged versions and the records of the others. Returns the number of files added. */
export async function restoreVersions(
  transaction: Transaction,
  stories: readonly MatchedStory[],
  staging: Staging,
  libraryFiles: FileStore,
): Promise<number> {
  const entries = stories.flatMap(({ storyId, record }) =>
    record.versions.map((version) => ({ storyId, version })),
  );
  let fileCount = 0;
  for (const { storyId, version } of entries) {
    const staged = await staging.readVersion(version.fileHash);
    if (!staged) continue;
    const source = await findDetachedSource(transaction, storyId);
    await saveStagedVersion(transaction, { ...staged, storyId }, version);
    // The records of an earlier restore refer to this file, so any later move must start from it.
    if (source?.fileHash === staged.fileHash) {
      await switchVersion(transaction, libraryFiles, staged.id);
    }
    fileCount += 1;
  }

  const fileHashes = entries.map(({ version }) => version.fileHash);
  const storedHashes = await findStoredKeys(transaction, 'epub_version', fileHashes);
  const detachedEntries = entries.filter(({ version }) => !storedHashes.has(version.fileHash));
  await saveDetachedVersions(transaction, detachedEntries);
  return fileCount;
}

/** Returns the number of stories that had a file in the source and have none in the library. */
export async function restoreCurrentVersions(
  transaction: Transaction,
  stories: readonly MatchedStory[],
  staging: Staging,
  libraryFiles: FileStore,
): Promise<number> {
  const getVersions = groupByStory(await listVersions(transaction, listStoryIds(stories)));
  const initialVersions = [];
  let storyWithoutFileCount = 0;
  for (const { storyId, record, existing } of stories) {
    const version = chooseCurrentVersion(
      getVersions(storyId),
      record.versions,
      staging.stagedHashes,
    );
    if (!version && record.versions.length > 0) storyWithoutFileCount += 1;
    if (!existing) {
      initialVersions.push({
        storyId,
        versionId: version?.id ?? null,
        hasUpdate: record.hasUpdate,
      });
    } else if (version && !version.isCurrent) {
      await switchVersion(transaction, libraryFiles, version.id);
    }
  }
  await saveInitialVersions(transaction, initialVersions);
  return storyWithoutFileCount;
}
