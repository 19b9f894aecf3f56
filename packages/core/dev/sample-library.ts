import { EMPTY_FILTER } from '@tuckleaf/domain/filters';
import { measureProgress } from '@tuckleaf/domain/reading';
import { getFixturePath } from '@tuckleaf/epub/dev/fixtures';
import { v4 as createUuid } from 'uuid';

import type { CoreContext } from '../src';
import { createHighlight, writeNote } from '../src/annotations';
import { openContent } from '../src/content';
import { setStoryStatus, setUserRating } from '../src/library';
import { setNameReplacements } from '../src/name-replacements';
import { addPersonalTag } from '../src/personal-tags';
import { saveProgress } from '../src/progress';
import { writeSavedFilter } from '../src/saved-filters';
import { saveSessions } from '../src/sessions';
import { importPaths } from './import-paths';

async function importFixture(context: CoreContext, name: string) {
  const [job] = await importPaths(context, [getFixturePath(name)]);
  if (!job?.storyId || !job.versionId) throw new Error(`Importing ${name} failed: ${job?.error}`);
  return { storyId: job.storyId, versionId: job.versionId };
}

/**
 * Fills a library with two stories, three EPUBs and every kind of record. Returns the id of the
 * story that has the records.
 */
export async function seedSampleLibrary(context: CoreContext): Promise<string> {
  await importFixture(context, 'plain-epub3.epub');
  await importFixture(context, 'wip-5-chapters.epub');
  const { storyId, versionId } = await importFixture(context, 'wip-6-chapters.epub');
  const content = await openContent(context, versionId);

  const range = { chapterIndex: 1, startOffset: 100, endOffset: 160 };
  const highlightId = await createHighlight(context, content, range, 'green');
  const notes = [
    { target: { scope: 'story' }, body: 'Recommend to Zoë 🍂' },
    { target: { scope: 'chapter', chapterIndex: 2 }, body: 'The first clue' },
    { target: { scope: 'highlight', highlightId }, body: 'A "quoted"\nsecond line' },
  ] as const;
  for (const note of notes) await writeNote(context, { storyId, noteId: null, ...note });

  await setStoryStatus(context, [storyId], 'Paused');
  await setUserRating(context, storyId, 4);
  await addPersonalTag(context, [storyId], 'Comfort read');
  await setNameReplacements(context, storyId, [{ placeholder: 'Y/N', name: 'Robin' }]);
  await writeSavedFilter(context, { name: 'Long', filter: { ...EMPTY_FILTER, minWords: 50_000 } });

  const now = context.clock.now();
  const position = measureProgress(content.sections, { chapterIndex: 3, textOffset: 200 });
  await context.database.runTransaction(async (transaction) => {
    await saveProgress(transaction, [
      { storyId, ...position, updatedAt: now, deviceId: context.deviceId },
    ]);
    await saveSessions(transaction, [
      { id: createUuid(), storyId, startedAt: now - 600_000, endedAt: now, wordsRead: 2_400 },
    ]);
  });
  return storyId;
}
