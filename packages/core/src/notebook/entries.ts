import type { Note, Story } from '@tuckleaf/domain';
import type { NotebookFacet, NotebookQuery } from '@tuckleaf/domain/notebook';
import type { AnnotatedHighlight } from '@tuckleaf/domain/reading';

import { listHighlightsByIds, listNotesByIds } from '../annotations';
import type { RecordContext } from '../context';
import { listStoriesByIds } from '../stories';
import {
  selectEntryCount,
  selectEntryKeys,
  selectNoteIds,
  selectOptions,
  type NotebookCursor,
  type NotebookOption,
} from './entry-repository';
import { updateNotebookIndex } from './update-index';

const ENTRY_PAGE_SIZE = 40;

export interface NotebookEntry {
  story: Story;
  /** A highlight with its notes, or a note that has no highlight. */
  annotation: AnnotatedHighlight | Note;
}

interface NotebookPage {
  entries: NotebookEntry[];
  nextCursor: NotebookCursor | null;
}

async function prepareQuery(context: RecordContext, { searchText }: NotebookQuery): Promise<void> {
  if (searchText !== '') await updateNotebookIndex(context);
}

/** Lists the entries that match `query`, newest first. */
export async function listNotebookPage(
  context: RecordContext,
  query: NotebookQuery,
  {
    cursor = null,
    limit = ENTRY_PAGE_SIZE,
  }: { cursor?: NotebookCursor | null; limit?: number } = {},
): Promise<NotebookPage> {
  const { database } = context;
  await prepareQuery(context, query);
  const keys = await selectEntryKeys(database, query, cursor, limit + 1);
  const pageKeys = keys.slice(0, limit);
  const entryIds = pageKeys.map((key) => key.id);
  const highlights = await listHighlightsByIds(database, entryIds);
  const notes = await listNotesByIds(database, await selectNoteIds(database, entryIds));
  const stories = await listStoriesByIds(database, [
    ...new Set(pageKeys.map((key) => key.storyId)),
  ]);

  function findAnnotation(entryId: string): NotebookEntry['annotation'] | undefined {
    const highlight = highlights.find(({ id }) => id === entryId);
    if (!highlight) return notes.find(({ id }) => id === entryId);
    return { highlight, notes: notes.filter(({ highlightId }) => highlightId === entryId) };
  }

  return {
    // A record is absent if it was deleted between the queries.
    entries: pageKeys.flatMap((key) => {
      const story = stories.find(({ id }) => id === key.storyId);
      const annotation = findAnnotation(key.id);
      return story && annotation ? [{ story, annotation }] : [];
    }),
    nextCursor: keys.length > limit ? (pageKeys.at(-1) ?? null) : null,
  };
}

export async function countNotebookEntries(
  context: RecordContext,
  query: NotebookQuery,
): Promise<number> {
  await prepareQuery(context, query);
  return selectEntryCount(context.database, query);
}

/** Lists the values of `facet` that have entries under the rest of `query`. */
export async function listNotebookOptions(
  context: RecordContext,
  query: NotebookQuery,
  facet: NotebookFacet,
): Promise<NotebookOption[]> {
  await prepareQuery(context, query);
  const filter = { ...query.filter, [facet]: undefined };
  return selectOptions(context.database, { ...query, filter }, facet);
}
