import { deriveWorkStoryId } from '@tuckleaf/domain';
import { describe, expect, test } from 'vitest';

import { deleteStories, purgeDeletedStories } from '../../src/deletion';
import { deleteVersion, listVersions, restoreVersion } from '../../src/versions';
import { FAULT_KINDS, injectFaultAtEveryWrite } from '../support/faults';
import { createStoryRecords, importVersion, ONE, THREE, TWO } from '../support/versions';

const STORY_ID = deriveWorkStoryId('1');

/** Returns the id of the earlier version. In both, the records are in the last chapter. */
async function arrange(context) {
  const earlierVersionId = await importVersion(context, [ONE, TWO]);
  await importVersion(context, [THREE, ONE, `${TWO} The end.`]);
  const records = createStoryRecords(context, STORY_ID);
  await records.addHighlight(2, TWO);
  await records.addChapterNote(2);
  await records.savePosition(2, 900);
  return earlierVersionId;
}

async function expectRecordsInCurrentVersion(context) {
  const records = createStoryRecords(context, STORY_ID);
  const versions = await listVersions(context.database, [STORY_ID]);
  const { chapterCount } = versions.find((version) => version.isCurrent);
  const chapterIndex = chapterCount - 1;

  expect(await records.getStory()).toMatchObject({ chaptersPublished: chapterCount });
  expect(await records.listHighlights()).toMatchObject([{ chapterIndex, orphaned: false }]);
  expect(await records.listNotes()).toMatchObject([{ chapterIndex, orphaned: false }]);
  expect(await records.getProgress()).toMatchObject({ chapterIndex, textOffset: 900 });
}

describe.each(FAULT_KINDS)('with a fault of kind %s at any write', { timeout: 120_000 }, (kind) => {
  test('a Restore is applied wholly or not at all', () =>
    injectFaultAtEveryWrite(kind, {
      arrange,
      act: restoreVersion,
      verify: expectRecordsInCurrentVersion,
    }));

  test('deleting a version loses nothing else', () =>
    injectFaultAtEveryWrite(kind, {
      arrange,
      act: deleteVersion,
      verify: expectRecordsInCurrentVersion,
    }));

  test('a story is deleted wholly or not at all', () =>
    injectFaultAtEveryWrite(kind, {
      arrange,
      async act(context) {
        await deleteStories(context, [STORY_ID]);
        await purgeDeletedStories(context, [STORY_ID]);
      },
      async verify(context) {
        if (await createStoryRecords(context, STORY_ID).getStory()) {
          await expectRecordsInCurrentVersion(context);
        } else {
          expect(await listVersions(context.database, [STORY_ID])).toEqual([]);
        }
      },
    }));
});
