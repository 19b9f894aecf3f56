import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';
import { describe, expect, it, vi } from 'vitest';

import { buildZip } from '../dev/build-zip';
import { readFixture } from '../dev/fixtures';
import { parseWholeEpub } from '../dev/parse-whole-epub';
import { EpubError } from '../src';
import { LAYOUT_FIXTURES, listChapterTexts, parseFixture, unpackFixture } from './support/books';
import { expectSegmentsToDisplayText } from './support/html-parser';

const RUN_COUNT = 25;
/** Inflated bytes are outside the heap, so the heap limit of this file does not bound them. */
const MAX_INFLATED_BYTES = 256 * 1024;
const INSERTIONS = [
  '',
  '<',
  '>',
  '"',
  '&',
  '&#0;',
  '\0',
  '%',
  '../',
  '<!--',
  '<![CDATA[',
  '</div>',
  '<table>',
  '<__proto__>',
];

const inflation = vi.hoisted(() => ({ byteCount: 0 }));

vi.mock('../src/zip/decompress', async (importOriginal) => {
  const { decompressEntry } = await importOriginal();
  return {
    *decompressEntry(entry, data) {
      for (const chunk of decompressEntry(entry, data)) {
        inflation.byteCount += chunk.length;
        yield chunk;
      }
    },
  };
});

function mutateText(random, text) {
  const startOffset = random.nextInteger(0, text.length);
  const endOffset = startOffset + random.pickItem([0, 1, 20, 500]);
  return text.slice(0, startOffset) + random.pickItem(INSERTIONS) + text.slice(endOffset);
}

/** Returns `null` if parsing fails with an `EpubError`, and rethrows any other error. */
async function parseUnlessInvalid(bytes) {
  inflation.byteCount = 0;
  try {
    return await parseWholeEpub(bytes);
  } catch (error) {
    if (error instanceof EpubError) return null;
    throw error;
  } finally {
    expect(inflation.byteCount).toBeLessThanOrEqual(MAX_INFLATED_BYTES);
  }
}

describe.each(LAYOUT_FIXTURES)('%s', { timeout: 60_000 }, (name) => {
  it('gives its own text or an EpubError after a byte changes', async () => {
    const random = createSeededRandom(name.length);
    const expectedTexts = listChapterTexts(await parseFixture(name));
    for (let run = 0; run < RUN_COUNT; run += 1) {
      const bytes = readFixture(name);
      bytes[random.nextInteger(0, bytes.length - 1)] ^= random.nextInteger(1, 255);
      const epub = await parseUnlessInvalid(bytes);
      expect([null, expectedTexts]).toContainEqual(epub && listChapterTexts(epub));
    }
  });

  it('gives consistent sections or an EpubError after its markup is damaged', async () => {
    const random = createSeededRandom(name.length);
    const originalFiles = unpackFixture(name);
    const paths = Object.keys(originalFiles).filter(
      (path) => typeof originalFiles[path] === 'string',
    );
    for (let run = 0; run < RUN_COUNT; run += 1) {
      const files = { ...originalFiles };
      for (const path of random.shuffleItems(paths).slice(0, 4)) {
        files[path] = mutateText(random, files[path]);
      }
      const epub = await parseUnlessInvalid(buildZip(files));
      epub?.sections.forEach(expectSegmentsToDisplayText);
    }
    expect.hasAssertions();
  });
});
