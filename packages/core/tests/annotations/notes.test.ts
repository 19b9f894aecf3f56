import { expect, it } from 'vitest';

import {
  deleteNote,
  listNotes,
  restoreAnnotations,
  writeNote,
  writeNoteFromVersion,
} from '../../src/annotations';
import { deleteVersion, restoreVersion } from '../../src/versions';
import { createTestContext, saveTestStory } from '../support/context';
import { importChapters, listEditedFields, openTestStory } from '../support/reading';

const CHAPTER_NOTE = {
  noteId: null,
  target: { scope: 'chapter', chapterIndex: 1 },
  body: 'First thought',
};

async function createNote() {
  const context = await createTestContext();
  const input = { ...CHAPTER_NOTE, storyId: await saveTestStory(context) };
  const note = await writeNote(context, input);
  const editNote = (body) =>
    writeNote(context, { ...input, noteId: note.id, body, baseBody: note.body });
  return {
    context,
    note,
    editNote,
    listStored: () => listNotes(context.database, [input.storyId]),
  };
}

it('creates a note on its target', async () => {
  const { context, listStored } = await createNote();

  expect(await listStored()).toMatchObject([
    { scope: 'chapter', chapterIndex: 1, highlightId: null, body: 'First thought' },
  ]);
  expect(await listEditedFields(context, 'note')).toEqual(['body', 'isDeleted', 'target']);
});

it('stores an edited body exactly as it was typed', async () => {
  const { note, editNote, listStored } = await createNote();
  const body = ' <b>"007"</b>\n\\ 🌊 ';

  await editNote(body);

  expect(await listStored()).toMatchObject([{ id: note.id, body }]);
});

it('refuses a body over the limit and keeps the saved one', async () => {
  const { note, editNote, listStored } = await createNote();

  await expect(editNote('a'.repeat(10_001))).rejects.toThrow('10,000 characters');

  expect(await listStored()).toEqual([note]);
});

it('keeps the text of a note that was deleted during its edit', async () => {
  const { context, note, editNote, listStored } = await createNote();
  await deleteNote(context, note.id);

  await editNote('Second thought');

  expect(await listStored()).toMatchObject([{ body: 'Second thought' }]);
});

it('keeps a body that arrived during the edit as a conflict copy', async () => {
  const { editNote, listStored } = await createNote();
  await editNote('From the tablet');

  await editNote('From the phone');

  const notes = await listStored();
  expect(notes.map(({ body, isConflictCopy }) => [body, isConflictCopy]).sort()).toEqual([
    ['From the phone', false],
    ['From the tablet', true],
  ]);
});

it('does not restore a deleted note over a newer body', async () => {
  const { context, note, editNote, listStored } = await createNote();
  const deleted = await deleteNote(context, note.id);
  await editNote('From the tablet');

  await restoreAnnotations(context, deleted);

  expect(await listStored()).toMatchObject([{ body: 'From the tablet' }]);
});

it('deletes a note and restores it', async () => {
  const { context, note, listStored } = await createNote();

  const deleted = await deleteNote(context, note.id);
  expect(await listStored()).toEqual([]);

  await restoreAnnotations(context, deleted);
  expect(await listStored()).toEqual([note]);
});

it('attaches a note from an earlier version to the same chapter of the current one', async () => {
  const { context, storyId, content } = await openTestStory();
  await importChapters(context, [9, 1, 2, 3]);

  await writeNoteFromVersion(context, content, { ...CHAPTER_NOTE, storyId });

  expect(await listNotes(context.database, [storyId])).toMatchObject([
    { chapterIndex: 2, orphaned: false },
  ]);
});

it('returns a note on a removed chapter to that chapter after a Restore', async () => {
  const { context, storyId, content } = await openTestStory();
  await importChapters(context, [1, 3]);
  await writeNoteFromVersion(context, content, { ...CHAPTER_NOTE, storyId });

  await restoreVersion(context, content.versionId);

  expect(await listNotes(context.database, [storyId])).toMatchObject([
    { chapterIndex: 1, orphaned: false },
  ]);
});

it('saves a draft from a deleted version as an orphan', async () => {
  const { context, storyId, content } = await openTestStory();
  await importChapters(context, [9, 1, 2, 3]);
  await deleteVersion(context, content.versionId);

  await writeNoteFromVersion(context, content, { ...CHAPTER_NOTE, storyId });

  expect(await listNotes(context.database, [storyId])).toMatchObject([
    { body: 'First thought', orphaned: true },
  ]);
});
