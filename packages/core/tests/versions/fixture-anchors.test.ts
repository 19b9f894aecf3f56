import fs from 'node:fs';

import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';
import { readFixture } from '@tuckleaf/epub/dev/fixtures';
import { parseWholeEpub } from '@tuckleaf/epub/dev/parse-whole-epub';
import { expect, test } from 'vitest';

import { listHighlights, saveHighlights } from '../../src/annotations';
import { restoreVersion } from '../../src/versions';
import { createTestContext } from '../support/context';
import { getFixturePath, importFixture } from '../support/imports';
import { buildHighlight } from '../support/versions';

const CASES = JSON.parse(fs.readFileSync(getFixturePath('expected-anchors.json'), 'utf8'));
const FILE_NAMES = Object.keys(CASES[0].locations);
const CHAPTERS = {};
for (const name of FILE_NAMES) CHAPTERS[name] = (await parseWholeEpub(readFixture(name))).chapters;

function getExpectedRange({ locations }, fileName) {
  if (locations[fileName] === null) return null;
  const { chapterIndex, quote, occurrenceIndex } = locations[fileName];
  const { text } = CHAPTERS[fileName][chapterIndex];
  const startOffset = text.split(quote, occurrenceIndex + 1).join(quote).length;
  return { chapterIndex, startOffset, endOffset: startOffset + quote.length };
}

/** Highlights every case in `fileName`. `expectAnchors` checks them against any version. */
async function createHighlightedStory(fileName) {
  const context = await createTestContext();
  const { storyId } = await importFixture(context, fileName);
  const highlights = CASES.map((anchorCase) => {
    const range = getExpectedRange(anchorCase, fileName);
    return buildHighlight(storyId, CHAPTERS[fileName][range.chapterIndex].text, range);
  });
  await context.database.runTransaction((transaction) => saveHighlights(transaction, highlights));

  async function expectAnchors(currentName) {
    const stored = await listHighlights(context.database, [storyId]);
    highlights.forEach(({ id, quote }, index) => {
      const range = getExpectedRange(CASES[index], currentName);
      const highlight = stored.find((candidate) => candidate.id === id);
      expect(highlight, currentName).toMatchObject({ ...range, quote, orphaned: range === null });
    });
  }
  return { context, expectAnchors };
}

test.each(FILE_NAMES.filter((name) => CASES[0].locations[name] !== null))(
  'highlights made in %s follow imports in a shuffled order',
  async (firstName) => {
    const { context, expectAnchors } = await createHighlightedStory(firstName);
    const random = createSeededRandom(FILE_NAMES.indexOf(firstName));

    for (const name of random.shuffleItems(FILE_NAMES.filter((other) => other !== firstName))) {
      await importFixture(context, name);
      await expectAnchors(name);
    }
  },
  30_000,
);

test('highlights follow a Restore from every version to every other', async () => {
  const { context, expectAnchors } = await createHighlightedStory('wip-5-chapters.epub');
  const versionIds = {};
  for (const name of FILE_NAMES) versionIds[name] = (await importFixture(context, name)).versionId;
  const restoreOrder = FILE_NAMES.flatMap((name, index) => [
    name,
    ...FILE_NAMES.slice(index + 1).flatMap((laterName) => [laterName, name]),
  ]);

  for (const name of restoreOrder) {
    await restoreVersion(context, versionIds[name]);
    await expectAnchors(name);
  }
}, 60_000);
