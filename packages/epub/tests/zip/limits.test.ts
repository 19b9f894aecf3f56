import { describe, expect, it } from 'vitest';

import { buildZip } from '../../dev/build-zip';
import { generateEpubFiles } from '../../dev/generate-epub';
import { parseWholeEpub } from '../../dev/parse-whole-epub';
import { openEpub } from '../../src';
import { END_RECORD, readCentralDirectory } from '../../src/zip/central-directory';
import { replaceInFiles } from '../support/books';
import { setHeaderField } from '../support/zip-headers';

const MEGABYTE = 1024 * 1024;
const FILES = generateEpubFiles({ chapterCount: 3 });
const CHAPTER_PATH = 'Work_split_003.xhtml';

function buildWithFileSize(size) {
  const zip = buildZip(FILES);
  const bytes = new Uint8Array(size);
  bytes.set(zip.subarray(0, -END_RECORD.length));
  bytes.set(zip.subarray(-END_RECORD.length), size - END_RECORD.length);
  return bytes;
}

function buildWithUnpackedSize(size) {
  const bytes = buildZip({ ...FILES, 'video.mp4': '' });
  const otherSize = [...readCentralDirectory(bytes)].reduce((sum, entry) => sum + entry.size, 0);
  return setHeaderField(bytes, 'video.mp4', 'size', size - otherSize);
}

function buildWithEntryCount(entryCount) {
  const length = entryCount - Object.keys(FILES).length;
  const emptyEntries = Array.from({ length }, (_, index) => [`${index}.txt`, '']);
  return buildZip({ ...FILES, ...Object.fromEntries(emptyEntries) });
}

function buildWithMarkupSize(size) {
  return buildZip({ ...FILES, [CHAPTER_PATH]: '<p>Text</p><!--'.padEnd(size) });
}

describe.each([
  ['file size', buildWithFileSize, 200 * MEGABYTE],
  ['unpacked size', buildWithUnpackedSize, 1024 * MEGABYTE],
  ['entry count', buildWithEntryCount, 10_000],
  ['size of a markup entry', buildWithMarkupSize, 20 * MEGABYTE],
])('the %s', { timeout: 60_000 }, (_, buildEpub, limit) => {
  it('is accepted at the limit', async () => {
    expect((await parseWholeEpub(buildEpub(limit))).chapters).toHaveLength(3);
  });

  it('is refused over the limit, before a chapter is read', async () => {
    await expect(openEpub(buildEpub(limit + 1))).rejects.toMatchObject({ code: 'too-large' });
  });
});

describe('a zip that understates', { timeout: 60_000 }, () => {
  it('the size of an entry is refused at the limit', async () => {
    const bytes = setHeaderField(buildWithMarkupSize(20 * MEGABYTE + 1), CHAPTER_PATH, 'size', 100);
    await expect(parseWholeEpub(bytes)).rejects.toMatchObject({ code: 'too-large' });
  });

  it('its entry count is refused at the limit', async () => {
    const bytes = buildWithEntryCount(10_001);
    bytes.set([9, 0], bytes.length - END_RECORD.length + END_RECORD.entryCount);
    await expect(openEpub(bytes)).rejects.toMatchObject({ code: 'too-large' });
  });
});

it('applies the markup limit to a chapter with any file extension', async () => {
  const bytes = buildZip({
    ...replaceInFiles(FILES, CHAPTER_PATH, 'chapter.dat'),
    'chapter.dat': '',
  });
  setHeaderField(bytes, 'chapter.dat', 'size', 20 * MEGABYTE + 1);
  await expect(parseWholeEpub(bytes)).rejects.toMatchObject({ code: 'too-large' });
});
