import { describe, expect, test } from 'vitest';

import { shouldRestoreProgress } from '../../src/backup/restore/merge-rules';
import {
  createBackup,
  dumpDatabase,
  readExportText,
  restoreJson,
  restoreLatestBackup,
} from '../support/backups';
import { createVersionedStory, FOUR, ONE, THREE, TWO } from '../support/versions';

const LATER_DATE = { updatedAt: '2026-09-01' };

async function createAnnotatedSource() {
  const { context, records } = await createVersionedStory([ONE, TWO]);
  context.deviceId = 'old phone';
  await records.addHighlight(1, TWO);
  await records.addChapterNote(1);
  await records.savePosition(1, 900);
  await records.setStatus('Paused');
  return context;
}

describe.each([
  ['backup', async (context, source) => restoreLatestBackup(context, await createBackup(source))],
  ['export', async (context, source) => restoreJson(context, await readExportText(source))],
])('a restored %s', (_kind, restore) => {
  test('follows its text into a later download with an inserted chapter', async () => {
    const { context, versionId, records } = await createVersionedStory(
      [ONE, THREE, TWO],
      LATER_DATE,
    );

    await restore(context, await createAnnotatedSource());

    expect((await records.getStory()).currentVersionId).toBe(versionId);
    expect(await records.getProgress()).toMatchObject({ chapterIndex: 2, textOffset: 900 });
    expect(await records.listNotes()).toMatchObject([{ chapterIndex: 2, orphaned: false }]);
    expect(await records.listHighlights()).toMatchObject([
      { chapterIndex: 2, startOffset: 500, orphaned: false },
    ]);
  });

  test('follows its text into a chapter that was moved and edited', async () => {
    const opening = 'A new opening line.\n';
    const { context, records } = await createVersionedStory(
      [ONE, THREE, opening + TWO],
      LATER_DATE,
    );

    await restore(context, await createAnnotatedSource());

    expect(await records.getProgress()).toMatchObject({ chapterIndex: 2 });
    expect(await records.listHighlights()).toMatchObject([
      { chapterIndex: 2, startOffset: 500 + opening.length },
    ]);
  });

  test('keeps a highlight whose passage was removed as an orphan', async () => {
    const { context, records } = await createVersionedStory([ONE, FOUR], LATER_DATE);

    await restore(context, await createAnnotatedSource());

    expect(await records.listHighlights()).toMatchObject([{ orphaned: true }]);
  });

  test('replaces the position and status of a story that was only just opened', async () => {
    const { context, records } = await createVersionedStory([ONE, TWO]);
    await records.savePosition(0, 10);
    await records.setStatus('Reading');

    await restore(context, await createAnnotatedSource());

    expect(await records.getProgress()).toMatchObject({ chapterIndex: 1, textOffset: 900 });
    expect((await records.getStory()).status).toBe('Paused');
  });

  test('changes no row the second time', async () => {
    const { context } = await createVersionedStory([ONE, FOUR], LATER_DATE);
    const source = await createAnnotatedSource();
    await restore(context, source);
    const dump = await dumpDatabase(context);

    await restore(context, source);

    expect(await dumpDatabase(context)).toEqual(dump);
  });
});

test("the library's own highlights move when the backup has the later version", async () => {
  const { context, records } = await createVersionedStory([TWO], { updatedAt: '2026-02-01' });
  await records.addHighlight(0, TWO, 2_000);

  await restoreLatestBackup(context, await createBackup(await createAnnotatedSource()));

  expect(await records.listHighlights()).toMatchObject([
    { chapterIndex: 1, startOffset: 500, orphaned: false },
    { chapterIndex: 1, startOffset: 2_000, orphaned: false },
  ]);
});

test('a re-read that began after the backup keeps its position', () => {
  const backedUp = { chapterIndex: 9, offsetRatio: 1, updatedAt: 2_000 };
  const local = { chapterIndex: 1, offsetRatio: 0, updatedAt: 3_000 };

  expect(shouldRestoreProgress(local, backedUp, 1_000)).toBe(false);
});
