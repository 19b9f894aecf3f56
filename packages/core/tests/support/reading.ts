import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';
import { generateChapters } from '@tuckleaf/epub/dev/generate-prose';

import { openStory } from '../../src/reading';
import { createTestContext } from './context';
import { importBytes } from './imports';

const CHAPTERS = generateChapters({ seed: 1, wordCount: 6_000, chapterCount: 20 });

/** Imports a version of one generated work that has the chapters of `chapterNumbers`, in order. */
export async function importChapters(context, chapterNumbers, metadata = {}) {
  const chapters = chapterNumbers.map((chapterNumber) => CHAPTERS[chapterNumber - 1]);
  return importBytes(context, await generateEpub({ chapters, metadata }));
}

/** Opens a story with a preface at section 0, chapters of 300 words, and an afterword. */
export async function openTestStory({
  chapterNumbers = [1, 2, 3],
  metadata = {},
  ...options
} = {}) {
  const context = await createTestContext(options);
  const { storyId } = await importChapters(context, chapterNumbers, metadata);
  const { content } = await openStory(context, storyId);
  return { context, storyId, content };
}

export async function listEditedFields(context, recordType) {
  const rows = await context.database.query(
    'SELECT field FROM field_timestamp WHERE record_type = ? ORDER BY field',
    [recordType],
  );
  return rows.map((row) => row.field);
}
