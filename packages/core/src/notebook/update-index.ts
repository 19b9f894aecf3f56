import { createTimeSlicer } from '@tuckleaf/domain';

import type { RecordContext } from '../context';
import { buildSearchDocument } from '../library';
import { hasStaleDocuments, listStaleDocuments, saveDocumentTokens } from './index-repository';

/** Indexes the highlights and notes that changed, in transactions of at most one time slice. */
export async function updateNotebookIndex(
  { database }: RecordContext,
  signal?: AbortSignal,
): Promise<void> {
  const slicer = createTimeSlicer();
  while (!signal?.aborted && (await hasStaleDocuments(database))) {
    await database.runTransaction(async (transaction) => {
      const documents = [];
      for (const { key, fields } of await listStaleDocuments(transaction)) {
        documents.push({ key, tokens: buildSearchDocument(fields) });
        if (slicer.isExpired()) break;
      }
      await saveDocumentTokens(transaction, documents);
    });
    await slicer.yieldIfExpired();
  }
}
