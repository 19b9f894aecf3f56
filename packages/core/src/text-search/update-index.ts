import { createTimeSlicer, type TimeSlicer } from '@tuckleaf/domain';
import { foldText } from '@tuckleaf/domain/text-search';
import { EpubError } from '@tuckleaf/epub';

import { openContent } from '../content';
import type { CoreContext } from '../context';
import { runBatches } from '../database/run-batches';
import { FileError } from '../ports/files';
import { VersionError } from '../versions';
import {
  deleteRemovedTexts,
  findQueuedVersionId,
  finishVersion,
  listUnindexedChapters,
  markUnreadable,
  saveTextDocuments,
  type TextDocument,
} from './index-repository';

/** In code units. It bounds the time for which a transaction blocks other queries. */
const BATCH_LENGTH = 100_000;

async function indexVersion(
  context: CoreContext,
  versionId: string,
  slicer: TimeSlicer,
  signal?: AbortSignal,
): Promise<void> {
  const { database } = context;
  const chapters = await listUnindexedChapters(database, versionId);
  const content = await openContent(context, versionId);
  const batch: TextDocument[] = [];
  let batchLength = 0;

  for (const { chapterIndex, textHash } of chapters) {
    if (batchLength >= BATCH_LENGTH) {
      await database.runTransaction((transaction) =>
        saveTextDocuments(transaction, versionId, batch.splice(0)),
      );
      batchLength = 0;
    }
    await slicer.yieldIfExpired();
    const { text } = await foldText(await content.readChapterText(chapterIndex, slicer), slicer);
    if (signal?.aborted) return;
    batch.push({ textHash, foldedText: text });
    batchLength += text.length;
  }

  await database.runTransaction(async (transaction) => {
    await saveTextDocuments(transaction, versionId, batch);
    await finishVersion(transaction, versionId);
  });
}

function isUnreadableFileError(error: unknown): boolean {
  return error instanceof VersionError || error instanceof FileError || error instanceof EpubError;
}

/**
 * Indexes the queued stories and deletes the removed texts, until none is left or `signal` is
 * aborted. The next call continues where this one ended. An unreadable file is skipped.
 */
export async function updateTextIndex(context: CoreContext, signal?: AbortSignal): Promise<void> {
  const slicer = createTimeSlicer();
  while (!signal?.aborted) {
    const versionId = await findQueuedVersionId(context.database);
    if (versionId === null) break;
    try {
      await indexVersion(context, versionId, slicer, signal);
    } catch (error) {
      if (!isUnreadableFileError(error)) throw error;
      await context.database.runTransaction((transaction) =>
        markUnreadable(transaction, versionId),
      );
    }
    await slicer.yieldIfExpired();
  }
  await runBatches(context, deleteRemovedTexts, { signal });
}
