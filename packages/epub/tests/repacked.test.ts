import { strToU8, zipSync } from 'fflate';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';

import { buildZip } from '../dev/build-zip';
import { parseWholeEpub } from '../dev/parse-whole-epub';
import {
  LAYOUT_FIXTURES,
  mapPaths,
  mapTexts,
  omitFiles,
  parseFiles,
  parseFixture,
  prependPage,
  replaceInFiles,
  unpackFixture,
} from './support/books';

const COVER = '<svg><image width="6" height="9" xlink:href="cover.jpeg"/></svg>';

function getStory({ metadata, chapters }) {
  return { metadata, chapters: chapters.map(({ title, text }) => ({ title, text })) };
}

/** Adds a suffix to the names of numbered documents, spelled differently in the zip and in hrefs. */
function renameDocuments(files, entrySuffix, hrefSuffix) {
  const renamedFiles = mapPaths(files, (path) =>
    path.replace(/(\d)\.xhtml/, `$1${entrySuffix}.xhtml`),
  );
  return replaceInFiles(renamedFiles, /(\d)\.xhtml/g, `$1${hrefSuffix}.xhtml`);
}

const TRANSFORMS = {
  'no mimetype entry': (files) => omitFiles(files, /^mimetype$/),
  'a wrapper directory': (files) => mapPaths(files, (path) => `My Story.epub/${path}`),
  'an enclosing zip': (files) => ({ 'Story.epub': buildZip(files), 'readme.txt': 'Enjoy' }),
  '__MACOSX entries': (files) => ({
    ...mapTexts(
      mapPaths(files, (path) => `__MACOSX/${path}`),
      () => '\0\u0005Mac OS X',
    ),
    ...files,
  }),
  'entries in reverse order': (files) => Object.fromEntries(Object.entries(files).reverse()),
  'backslashes in entry names': (files) => mapPaths(files, (path) => path.replaceAll('/', '\\')),
  'entry names that start with ./': (files) => mapPaths(files, (path) => `./${path}`),
  'entry names in another case': (files) => mapPaths(files, (path) => path.toUpperCase()),
  'percent-encoded hrefs': (files) => renameDocuments(files, ' é#1', '%20%C3%A9%231'),
  'percent-encoded entry names': (files) => renameDocuments(files, '%20a', '%20a'),
  'a literal percent sign': (files) => renameDocuments(files, ' 100%', ' 100%'),
  'decomposed entry names': (files) => renameDocuments(files, 'e\u0301', '\u00e9'),
  'byte order marks': (files) => mapTexts(files, (text) => `\ufeff${text}`),
  'UTF-16': (files) => mapTexts(files, (text) => Buffer.from(`\ufeff${text}`, 'utf16le')),
  'CRLF line endings': (files) => replaceInFiles(files, /\n/g, '\r\n'),
  'a prefixed OPF namespace': (files) =>
    replaceInFiles(files, /<(\/?)(package|metadata|manifest|item|spine|itemref)\b/g, '<$1opf:$2'),
  'pretty-printed markup': (files) =>
    replaceInFiles(
      files,
      /<\/?(?:p|div|h\d|dd|dt|blockquote|text|dc:title)\b[^>]*>/g,
      '\n\t$&\n\t\t',
    ),
};

describe.each(LAYOUT_FIXTURES)('%s gives the same story', (name) => {
  it.each(Object.entries(TRANSFORMS))('with %s', async (_, transformFiles) => {
    const repackedEpub = await parseFiles(transformFiles(unpackFixture(name)));
    expect(getStory(repackedEpub)).toEqual(getStory(await parseFixture(name)));
  });
});

it.each(['one-shot.epub', 'wip-layout-fanficfare.epub'])(
  'gives %s the same story with a cover and a jacket added by Calibre',
  async (name) => {
    const filesWithJacket = prependPage(
      unpackFixture(name),
      'jacket.xhtml',
      '<h1>About</h1><p>Tags</p>',
    );
    const epub = await parseFiles(prependPage(filesWithJacket, 'titlepage.xhtml', COVER));
    expect(getStory(epub)).toEqual(getStory(await parseFixture(name)));
  },
);

it.each([
  ['every entry compressed', (files) => zipSync(mapTexts(files, strToU8), { level: 9 })],
  ['no entry compressed', (files) => zipSync(mapTexts(files, strToU8), { level: 0 })],
  [
    'data descriptors and a comment',
    (files) => {
      const zip = new JSZip();
      for (const [path, content] of Object.entries(files)) zip.file(path, content);
      return zip.generateAsync({
        type: 'uint8array',
        compression: 'DEFLATE',
        streamFiles: true,
        comment: 'Saved',
      });
    },
  ],
])('gives the same story for a zip with %s', async (_, packFiles) => {
  const epub = await parseWholeEpub(await packFiles(unpackFixture('chinese.epub')));
  expect(getStory(epub)).toEqual(getStory(await parseFixture('chinese.epub')));
});
