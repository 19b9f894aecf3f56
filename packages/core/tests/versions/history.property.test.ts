import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';
import { generateParagraphs } from '@tuckleaf/epub/dev/generate-prose';
import { expect, test } from 'vitest';

import { listVersions, restoreVersion } from '../../src/versions';
import { createBackup, readExportText, restoreJson, restoreLatestBackup } from '../support/backups';
import { createTestContext } from '../support/context';
import { createStoryRecords, createVersionedStory, importVersion } from '../support/versions';

const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 6);
const STEP_COUNT = 12;
const TEXTS = [1, 2, 3, 4, 5].map((seed) =>
  generateParagraphs(createSeededRandom(seed), 500).join('\n'),
);
/** The position, the highlight and the note are all at `TEXT_OFFSET` of this chapter. */
const [MARKED_TEXT] = TEXTS;
const TEXT_OFFSET = 900;

/** Imports some of the chapters in any order, some with a paragraph added at the start. */
async function importUpdate({ context, storyId, textsByHash }, random) {
  const chapterTexts = random
    .shuffleItems(TEXTS)
    .slice(0, random.nextInteger(2, TEXTS.length))
    .map((text) => (random.nextBoolean() ? text : `An opening that was added later.\n${text}`));
  const versionId = await importVersion(context, chapterTexts, { title: `${textsByHash.size}` });
  const versions = await listVersions(context.database, [storyId]);
  textsByHash.set(versions.find(({ id }) => id === versionId).fileHash, chapterTexts);
}

async function restoreAnyVersion({ context, storyId }, random) {
  const versions = await listVersions(context.database, [storyId]);
  await restoreVersion(context, random.pickItem(versions).id);
}

async function transferByBackup(library) {
  const directory = await createBackup(library.context);
  library.context = await createTestContext();
  await restoreLatestBackup(library.context, directory);
}

async function transferByExportThenBackup(library) {
  const source = library.context;
  library.context = await createTestContext();
  await restoreJson(library.context, await readExportText(source));
  await restoreLatestBackup(library.context, await createBackup(source));
}

const STEPS = [
  importUpdate,
  importUpdate,
  restoreAnyVersion,
  transferByBackup,
  transferByExportThenBackup,
];

async function createMarkedLibrary() {
  const { context, storyId, records } = await createVersionedStory(TEXTS);
  await records.addHighlight(0, MARKED_TEXT, TEXT_OFFSET);
  await records.addChapterNote(0);
  await records.savePosition(0, TEXT_OFFSET);
  const [{ fileHash }] = await listVersions(context.database, [storyId]);
  return { context, storyId, textsByHash: new Map([[fileHash, TEXTS]]) };
}

async function expectRecordsInMarkedText({ context, storyId, textsByHash }) {
  const versions = await listVersions(context.database, [storyId]);
  const chapterTexts = textsByHash.get(versions.find(({ isCurrent }) => isCurrent).fileHash);
  const chapterIndex = chapterTexts.findIndex((text) => text.endsWith(MARKED_TEXT));
  const records = createStoryRecords(context, storyId);
  if (chapterIndex < 0) {
    expect(await records.listHighlights()).toMatchObject([{ orphaned: true }]);
    return;
  }

  const textOffset = chapterTexts[chapterIndex].indexOf(MARKED_TEXT) + TEXT_OFFSET;
  expect(await records.getProgress()).toMatchObject({ chapterIndex, textOffset });
  expect(await records.listNotes()).toMatchObject([{ chapterIndex, orphaned: false }]);
  expect(await records.listHighlights()).toMatchObject([
    { chapterIndex, startOffset: textOffset, orphaned: false },
  ]);
}

test.each(Array.from({ length: HISTORY_COUNT }, (_, index) => index + 1))(
  'records return to their text through any updates, Restores and changes of phone (seed %i)',
  async (seed) => {
    const random = createSeededRandom(seed);
    const library = await createMarkedLibrary();

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await random.pickItem(STEPS)(library, random);
      await expectRecordsInMarkedText(library);
    }
  },
  60_000,
);
