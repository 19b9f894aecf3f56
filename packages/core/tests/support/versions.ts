import { randomUUID } from 'node:crypto';

import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';
import { extractQuote, measureProgress } from '@tuckleaf/domain/reading';
import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';
import { generateParagraphs } from '@tuckleaf/epub/dev/generate-prose';

import { listHighlights, listNotes, saveHighlights, writeNote } from '../../src/annotations';
import { findProgress, saveProgress } from '../../src/progress';
import { editStatus, findStory } from '../../src/stories';
import { findVersionDetails, listChapters } from '../../src/versions';
import { createTestContext } from './context';
import { importBytes } from './imports';

/** Unrelated chapter texts of about 7,000 characters. */
export const [ONE, TWO, THREE, FOUR] = [1, 2, 3, 4].map((seed) =>
  generateParagraphs(createSeededRandom(seed), 1_200).join('\n'),
);

/** Generates a download of one fixed work, with an untitled chapter for each text. */
export function generateVersion(chapterTexts, metadata = {}) {
  const chapters = chapterTexts.map((text) => ({ html: text.replace(/.+/g, '<p>$&</p>') }));
  return generateEpub({
    chapters,
    metadata: {
      sourceWorkId: '1',
      publishedAt: '2026-01-01',
      updatedAt: '2026-06-01',
      ...metadata,
    },
  });
}

/** Returns the version id. */
export async function importVersion(context, chapterTexts, metadata) {
  const job = await importBytes(context, await generateVersion(chapterTexts, metadata));
  return job.versionId;
}

export function buildHighlight(storyId, chapterText, range) {
  const quote = extractQuote(chapterText, range.startOffset, range.endOffset);
  return {
    id: randomUUID(),
    storyId,
    color: 'yellow',
    orphaned: false,
    createdAt: 0,
    ...quote,
    ...range,
  };
}

/** Returns the functions that write and read one story's records. */
export function createStoryRecords(context, storyId) {
  const { database } = context;
  const getCurrentVersionId = async () => (await findStory(database, storyId)).currentVersionId;

  return {
    addHighlight(chapterIndex, chapterText, startOffset = 500) {
      const range = { chapterIndex, startOffset, endOffset: startOffset + 60 };
      const highlight = buildHighlight(storyId, chapterText, range);
      return database.runTransaction((transaction) => saveHighlights(transaction, [highlight]));
    },
    addChapterNote: (chapterIndex) =>
      writeNote(context, {
        storyId,
        noteId: null,
        target: { scope: 'chapter', chapterIndex },
        body: 'A clue',
      }),
    async savePosition(chapterIndex, textOffset) {
      const { sections } = await findVersionDetails(database, await getCurrentVersionId());
      const position = measureProgress(sections, { chapterIndex, textOffset });
      const progress = { storyId, updatedAt: 0, deviceId: context.deviceId, ...position };
      await database.runTransaction((transaction) => saveProgress(transaction, [progress]));
    },
    setStatus: (status) =>
      database.runTransaction((transaction) => editStatus(transaction, [storyId], status)),
    getStory: () => findStory(database, storyId),
    getProgress: () => findProgress(database, storyId),
    listHighlights: () => listHighlights(database, [storyId]),
    listNotes: () => listNotes(database, [storyId]),
    async listNewChapterIndexes() {
      const chapters = await listChapters(database, await getCurrentVersionId());
      return chapters.filter((chapter) => chapter.isNew).map((chapter) => chapter.index);
    },
  };
}

export async function createVersionedStory(chapterTexts, metadata) {
  const context = await createTestContext();
  const { storyId, versionId } = await importBytes(
    context,
    await generateVersion(chapterTexts, metadata),
  );
  return { context, storyId, versionId, records: createStoryRecords(context, storyId) };
}
