import { isOlderCopy } from '@tuckleaf/domain/changes';

import type { CoreContext } from '../context';
import type { Transaction } from '../database/database';
import { insertRemovalCandidate } from '../stored-files';
import { findStory, updateStoryState } from '../stories';
import {
  findCurrentVersion,
  findVersionByHash,
  type EpubVersion,
  type VersionResult,
} from '../versions';
import { identifyStory } from './identify-story';
import type { ImportDetails, ImportResult } from './import-job';
import {
  copyEpub,
  isVersionFileIntact,
  parseCopy,
  repairVersion,
  storeVersion,
  type EpubCopy,
} from './pipeline';
import {
  completeJob,
  deferJob,
  deleteJob,
  saveCopyHash,
  type RunningJob,
} from './queue-repository';
import { isVersionInBatch } from './results-repository';
import { insertScannedHash, isScannedHash } from './scan-repository';

const FILE_EXTENSIONS = /(\.(epub|zip))+$/i;

const isFromScan = (job: RunningJob) => job.watchedPath !== null;

/** Reuses the copy of an earlier attempt, because access to a source can end with the process. */
async function obtainCopy(context: CoreContext, job: RunningJob): Promise<EpubCopy> {
  const { copyPath: filePath, copyHash, uri, name, size, directoryUri } = job;
  if (copyHash !== null && (await context.libraryFiles.getSize(filePath)) !== null) {
    const fileHash = await context.libraryFiles.computeSha256(filePath);
    if (fileHash === copyHash) return { filePath, fileHash };
  }

  const copy = await copyEpub(context, { uri, name, size, directoryUri }, filePath);
  await context.database.runTransaction((transaction) =>
    saveCopyHash(transaction, job.id, copy.fileHash),
  );
  return copy;
}

async function saveResult(
  transaction: Transaction,
  job: RunningJob,
  copy: EpubCopy,
  result: ImportResult,
): Promise<void> {
  if (isFromScan(job)) await insertScannedHash(transaction, copy.fileHash);
  const isDismissed = isFromScan(job) && result.details.type === 'duplicate';
  await completeJob(transaction, job.id, { ...result, isDismissed });
}

function discardJob(context: CoreContext, job: RunningJob, copy: EpubCopy): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await insertScannedHash(transaction, copy.fileHash);
    await insertRemovalCandidate(transaction, copy.filePath);
    await deleteJob(transaction, job.id);
  });
}

async function importDuplicate(
  context: CoreContext,
  job: RunningJob,
  copy: EpubCopy,
  version: EpubVersion,
): Promise<void> {
  const { id: versionId, storyId, isCurrent } = version;
  const isDeleted = (await findStory(context.database, storyId)) === null;
  if (isDeleted && isFromScan(job)) return discardJob(context, job, copy);

  async function commitResult(transaction: Transaction, details: ImportDetails) {
    if (isDeleted) await updateStoryState(transaction, [storyId], { deletedAt: null });
    await insertRemovalCandidate(transaction, copy.filePath);
    await saveResult(transaction, job, copy, { storyId, versionId, details });
  }

  if (await isVersionFileIntact(context, version)) {
    await context.database.runTransaction((transaction) =>
      commitResult(
        transaction,
        isDeleted ? { type: 'undeleted' } : { type: 'duplicate', isCurrent },
      ),
    );
  } else {
    await repairVersion(context, version, copy, (transaction) =>
      commitResult(transaction, { type: 'repaired' }),
    );
  }
}

function getActivationDetails(result: VersionResult, isNewStory: boolean): ImportDetails {
  const { previousVersionId, change, keptHighlightCount, orphanedHighlightCount } = result;
  if (previousVersionId === null || change === null) {
    return { type: isNewStory ? 'created' : 'attached' };
  }
  return {
    type: 'activated',
    previousVersionId,
    change,
    keptHighlightCount,
    orphanedHighlightCount,
  };
}

async function importVersion(context: CoreContext, job: RunningJob, copy: EpubCopy): Promise<void> {
  const { database } = context;
  const parsedCopy = await parseCopy(context, copy);
  const { metadata, chapterTexts } = parsedCopy.content;
  const { storyId, existingTitle } = await identifyStory(database, metadata, copy.fileHash);
  const isNewStory = existingTitle === null;
  metadata.title ||= existingTitle ?? (job.name.replace(FILE_EXTENSIONS, '') || job.name);

  const current = isNewStory ? null : await findCurrentVersion(database, storyId);
  const age = { updatedAt: metadata.updatedAt ?? null, chapterCount: chapterTexts.length };
  let shouldActivate = true;

  if (current && isOlderCopy(age, { ...current, updatedAt: current.sourceUpdatedAt })) {
    // An older copy becomes current only if the user picked it without the current one. That is
    // known once the rest of the pick has been imported.
    shouldActivate =
      !isFromScan(job) && !(await isVersionInBatch(database, current.id, job.batchNumber));
    if (shouldActivate && !job.isDeferred) {
      return database.runTransaction((transaction) => deferJob(transaction, job.id, age));
    }
  }

  const target = { storyId, shouldActivate, isNewStory };
  await storeVersion(context, parsedCopy, target, (transaction, result) =>
    saveResult(transaction, job, copy, {
      storyId,
      versionId: result.versionId,
      details: shouldActivate ? getActivationDetails(result, isNewStory) : { type: 'storedOnly' },
    }),
  );
}

/** Takes `job` through the pipeline. Its result is committed together with the story. */
export async function runJob(context: CoreContext, job: RunningJob): Promise<void> {
  const copy = await obtainCopy(context, job);
  const storedVersion = await findVersionByHash(context.database, copy.fileHash);
  if (storedVersion) return importDuplicate(context, job, copy, storedVersion);

  // A scanned file without a version has been deleted by the user since.
  const isDeleted = isFromScan(job) && (await isScannedHash(context.database, copy.fileHash));
  return isDeleted ? discardJob(context, job, copy) : importVersion(context, job, copy);
}
