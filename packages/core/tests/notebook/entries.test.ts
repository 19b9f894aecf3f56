import { EMPTY_NOTEBOOK_QUERY } from '@tuckleaf/domain/notebook';
import { describe, expect, it } from 'vitest';

import {
  deleteHighlight,
  deleteNote,
  removeHighlights,
  restoreAnnotations,
  writeNote,
} from '../../src/annotations';
import { deleteStories, purgeStoryRecords } from '../../src/deletion';
import {
  countNotebookEntries,
  listNotebookOptions,
  listNotebookPage,
  updateNotebookIndex,
} from '../../src/notebook';
import { createAnnotatedLibrary } from './annotated-library';

const TIDE = 'The tide came in';
const CAFE = 'Don’t leave the café 回家了';
const REREAD = 'Reread at low tide';
const CLUE = '100% a clue OR not';

const getTexts = ({ entries }) =>
  entries.map(({ annotation }) => annotation.highlight?.quote ?? annotation.body);
const listTexts = async (context, query = {}) =>
  getTexts(await listNotebookPage(context, { ...EMPTY_NOTEBOOK_QUERY, ...query }));

describe('entries', () => {
  it('lists the highlights and notes of all stories, newest first', async () => {
    const { context } = await createAnnotatedLibrary();

    expect(await listTexts(context)).toEqual([CLUE, REREAD, CAFE, TIDE]);
    expect(await countNotebookEntries(context, EMPTY_NOTEBOOK_QUERY)).toBe(4);
  });

  it('gives a highlight its story and its note', async () => {
    const { context, note } = await createAnnotatedLibrary();

    const { entries } = await listNotebookPage(context, EMPTY_NOTEBOOK_QUERY);

    expect(entries.at(-1)).toMatchObject({
      story: { title: 'Salt Road' },
      annotation: { notes: [note] },
    });
  });

  it('lists a note whose highlight another device deleted', async () => {
    const { context, highlightId } = await createAnnotatedLibrary();

    await context.database.runTransaction((transaction) =>
      removeHighlights(transaction, [highlightId]),
    );

    expect(await listTexts(context, { searchText: 'foresh' })).toEqual(['Foreshadowing']);
  });

  it('pages through entries that have one timestamp', async () => {
    const { context, orbitId, addHighlight } = await createAnnotatedLibrary();
    for (const id of ['a', 'b', 'c']) await addHighlight(orbitId, id, { id, createdAt: 0 });

    const firstPage = await listNotebookPage(context, EMPTY_NOTEBOOK_QUERY, { limit: 5 });
    const cursor = firstPage.nextCursor;
    const lastPage = await listNotebookPage(context, EMPTY_NOTEBOOK_QUERY, { cursor, limit: 2 });

    expect(getTexts(lastPage)).toEqual(['b', 'a']);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('hides the entries of a deleted story', async () => {
    const { context, orbitId } = await createAnnotatedLibrary();

    await deleteStories(context, [orbitId]);

    expect(await listTexts(context)).toEqual([CLUE, TIDE]);
  });
});

describe('filters', () => {
  it('filters by story', async () => {
    const { context, orbitId } = await createAnnotatedLibrary();
    const filter = { story: { value: orbitId } };

    expect(await listTexts(context, { filter })).toEqual([REREAD, CAFE]);
  });

  it.each([
    [{ fandom: { value: 'Harbour' } }, [CLUE, TIDE]],
    [{ color: { value: 'yellow' } }, [CAFE]],
    [{ fandom: { value: 'Harbour' }, color: { value: 'yellow' } }, []],
  ])('filters by %j', async (filter, expected) => {
    const { context } = await createAnnotatedLibrary();

    expect(await listTexts(context, { filter })).toEqual(expected);
  });

  it.each([
    ['story', ['Salt Road 2']],
    ['color', ['green 1']],
    ['fandom', ['Starfall 4', 'Harbour 2']],
  ])('counts each %s under the other filters', async (facet, expected) => {
    const { context } = await createAnnotatedLibrary();
    const query = { filter: { fandom: { value: 'Harbour' } }, searchText: '' };

    const options = await listNotebookOptions(context, query, facet);

    expect(options.map(({ label, entryCount }) => `${label} ${entryCount}`)).toEqual(expected);
  });
});

describe('search', () => {
  it.each([
    ['TIDE', [REREAD, TIDE]],
    ['tide foreshadow', [TIDE]],
    ["don't cafe", [CAFE]],
    ['回家', [CAFE]],
    ['100%', [CLUE]],
    ['OR', [CLUE]],
    ['"', []],
  ])('searches for %s', async (searchText, expected) => {
    const { context } = await createAnnotatedLibrary();

    expect(await listTexts(context, { searchText })).toEqual(expected);
  });

  it('follows an edited note', async () => {
    const { context, note } = await createAnnotatedLibrary();
    await updateNotebookIndex(context);

    await writeNote(context, { storyId: note.storyId, noteId: note.id, body: 'Red herring' });

    expect(await listTexts(context, { searchText: 'herring' })).toEqual([TIDE]);
    expect(await listTexts(context, { searchText: 'foreshadowing' })).toEqual([]);
  });

  it('follows a deleted note', async () => {
    const { context, note } = await createAnnotatedLibrary();
    await updateNotebookIndex(context);

    await deleteNote(context, note.id);

    expect(await listTexts(context, { searchText: 'foreshadowing' })).toEqual([]);
  });

  it('finds a highlight whose deletion was undone', async () => {
    const { context, highlightId } = await createAnnotatedLibrary();
    const deleted = await deleteHighlight(context, highlightId);
    await updateNotebookIndex(context);

    await restoreAnnotations(context, deleted);

    expect(await listTexts(context, { searchText: 'came' })).toEqual([TIDE]);
  });

  it('removes the entries of purged stories from the index', async () => {
    const { context, saltRoadId, orbitId } = await createAnnotatedLibrary();
    await updateNotebookIndex(context);

    await deleteStories(context, [saltRoadId, orbitId]);
    await purgeStoryRecords(context);
    await updateNotebookIndex(context);

    expect(await context.database.query('SELECT rowid FROM notebook_search')).toEqual([]);
  });
});
