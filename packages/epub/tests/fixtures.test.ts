import { normalizeLanguage, normalizeWarning } from '@tuckleaf/domain/archive';
import { beforeAll, describe, expect, it } from 'vitest';

import { listReadableFixtures, readFixture } from '../dev/fixtures';
import expectedChapters from '../fixtures/expected-chapters.json';
import expectedMetadata from '../fixtures/expected.json';
import { openStoredEpub } from '../src';
import { parseFixture } from './support/books';
import { expectSegmentsToDisplayText } from './support/html-parser';

describe.each(listReadableFixtures())('%s', (name) => {
  let epub;
  beforeAll(async () => {
    epub = await parseFixture(name);
  });

  it('gives the metadata that it states, with tags by kind', () => {
    const { language, warnings, ...expected } = expectedMetadata[name];
    expect({ ...epub.metadata, chapterCount: epub.chapters.length }).toMatchObject({
      ...expected,
      ...(language && { language: normalizeLanguage(language) }),
      ...(warnings && { warnings: warnings.map(normalizeWarning) }),
    });
  });

  it('gives the heading, words and text of each chapter', () => {
    const actual = epub.chapters.map(({ title, words, text }, index) => {
      const { startsWith, endsWith } = expectedChapters[name][index];
      return {
        heading: title,
        words,
        startsWith: text.slice(0, startsWith.length),
        endsWith: text.slice(-endsWith.length),
      };
    });
    expect(actual).toEqual(expectedChapters[name]);
  });

  it('displays exactly the text of each section', () => {
    epub.sections.forEach(expectSegmentsToDisplayText);
  });

  it('prepares the same sections from the stored outline', async () => {
    const storedEpub = await openStoredEpub(
      readFixture(name),
      JSON.parse(JSON.stringify(epub.outline)),
    );
    for (const [index, { text, segments }] of [...epub.sections.entries()].reverse()) {
      expect(await storedEpub.prepareSection(index)).toEqual({ text, segments });
    }
  });
});

it.each([
  'wip-5-chapters-redownloaded.epub',
  'wip-layout-2021.epub',
  'wip-layout-pre-2019.epub',
  'wip-layout-fanficfare.epub',
  'wip-layout-fichub.epub',
])('gives %s the work id, summary and text hashes of the current download', async (name) => {
  const [actual, expected] = await Promise.all(
    [name, 'wip-5-chapters.epub'].map(async (fixtureName) => {
      const { metadata, chapters } = await parseFixture(fixtureName);
      return [metadata.sourceWorkId, metadata.summary, chapters.map(({ textHash }) => textHash)];
    }),
  );
  expect(actual).toEqual(expected);
});
