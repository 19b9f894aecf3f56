import { describe, expect, test } from 'vitest';

import { saveProgress } from '../../src/progress';
import { createTestContext, saveTestStory } from '../support/context';
import { createStoryRecords, importVersion, ONE, TWO } from '../support/versions';

async function createStoryWithoutFile({ metadata, position } = {}) {
  const context = await createTestContext();
  const storyId = await saveTestStory(context, metadata);
  const progress = {
    storyId,
    textOffset: null,
    overallPercent: 60,
    updatedAt: 0,
    deviceId: 'other',
    ...position,
  };
  if (position) {
    await context.database.runTransaction((transaction) => saveProgress(transaction, [progress]));
  }
  return { context, records: createStoryRecords(context, storyId) };
}

describe('the first file of a story that has only records', () => {
  test('is attached without a badge', async () => {
    const { context, records } = await createStoryWithoutFile();
    const versionId = await importVersion(context, [ONE, TWO]);

    expect(await records.getStory()).toMatchObject({
      currentVersionId: versionId,
      hasUpdate: false,
    });
  });

  test('anchors the highlights', async () => {
    const { context, records } = await createStoryWithoutFile();
    await records.addHighlight(0, `An old opening.\n${TWO}`, 516);
    await importVersion(context, [ONE, TWO]);

    expect(await records.listHighlights()).toMatchObject([
      { chapterIndex: 1, startOffset: 500, orphaned: false },
    ]);
  });

  test('resolves a position that is only a ratio', async () => {
    const { context, records } = await createStoryWithoutFile({
      position: { chapterIndex: 1, offsetRatio: 0.5 },
    });
    await importVersion(context, [ONE, TWO]);

    expect(await records.getProgress()).toMatchObject({
      chapterIndex: 1,
      textOffset: Math.round(TWO.length / 2),
    });
  });

  test('keeps a position in a chapter that it lacks', async () => {
    const position = { chapterIndex: 7, offsetRatio: 0.5 };
    const { context, records } = await createStoryWithoutFile({ position });
    await importVersion(context, [ONE, TWO]);

    expect(await records.getProgress()).toMatchObject(position);
  });

  test('keeps newer archive metadata', async () => {
    const metadata = { title: 'The Later Title', updatedAt: '2026-12-01', chaptersPublished: 9 };
    const { context, records } = await createStoryWithoutFile({ metadata });
    await importVersion(context, [ONE, TWO]);

    expect(await records.getStory()).toMatchObject(metadata);
  });

  test('replaces older archive metadata', async () => {
    const { context, records } = await createStoryWithoutFile({
      metadata: { updatedAt: '2026-02-01', chaptersPublished: 1 },
    });
    await importVersion(context, [ONE, TWO]);

    expect(await records.getStory()).toMatchObject({ chaptersPublished: 2 });
  });
});
