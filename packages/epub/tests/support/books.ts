import { strFromU8, unzipSync } from 'fflate';

import { buildZip } from '../../dev/build-zip';
import { readFixture } from '../../dev/fixtures';
import { generateEpub } from '../../dev/generate-epub';
import { createPackageFiles, formatPage } from '../../dev/package-files';
import { parseWholeEpub } from '../../dev/parse-whole-epub';

/** One fixture of each layout. */
export const LAYOUT_FIXTURES = [
  'chapter-notes.epub',
  'wip-layout-pre-2019.epub',
  'wip-layout-fanficfare.epub',
  'wip-layout-fichub.epub',
  'plain-epub3.epub',
];

/** Returns the entries of a fixture, as strings unless they are binary. */
export function unpackFixture(name) {
  const entries = Object.entries(unzipSync(readFixture(name))).filter(
    ([path]) => !path.endsWith('/'),
  );
  return Object.fromEntries(
    entries.map(([path, bytes]) => [
      path,
      /\.(?:png|[ot]tf)$/.test(path) ? bytes : strFromU8(bytes),
    ]),
  );
}

export function mapTexts(files, transformText) {
  return Object.fromEntries(
    Object.entries(files).map(([path, content]) => [
      path,
      typeof content === 'string' ? transformText(content) : content,
    ]),
  );
}

export function mapPaths(files, transformPath) {
  return Object.fromEntries(
    Object.entries(files).map(([path, content]) => [transformPath(path), content]),
  );
}

export function omitFiles(files, pathPattern) {
  return Object.fromEntries(Object.entries(files).filter(([path]) => !pathPattern.test(path)));
}

/** Replaces `pattern` in every text entry. Throws if it occurs in none. */
export function replaceInFiles(files, pattern, replacement) {
  const replacedFiles = mapTexts(files, (text) => text.replace(pattern, replacement));
  if (Object.keys(files).every((path) => files[path] === replacedFiles[path])) {
    throw new Error(`No entry contains the pattern ${pattern}`);
  }
  return replacedFiles;
}

/** Adds a page at the start of the spine, and not to the table of contents. */
export function prependPage(files, path, body) {
  const item = `<item id="${path}" href="${path}" media-type="application/xhtml+xml"/>`;
  const filesWithItem = replaceInFiles(files, '<manifest>', `$&${item}`);
  return {
    ...replaceInFiles(filesWithItem, /<spine[^>]*>/, `$&<itemref idref="${path}"/>`),
    [path]: formatPage(body),
  };
}

export function parseFiles(files) {
  return parseWholeEpub(buildZip(files));
}

export function parseFixture(name) {
  return parseWholeEpub(readFixture(name));
}

export function parseEditedFixture(name, pattern, replacement) {
  return parseFiles(replaceInFiles(unpackFixture(name), pattern, replacement));
}

export async function parseGeneratedEpub(options) {
  return parseWholeEpub(await generateEpub(options));
}

export function parsePlainBook({ pages, metadataXml = '', files = {} }) {
  return parseFiles({ ...createPackageFiles(metadataXml, pages), ...files });
}

export function joinMarkup({ segments }) {
  return segments.map(({ markup }) => markup).join('');
}

export function listSectionNames({ sections }) {
  return sections.map(({ kind, title }) => `${kind}: ${title}`);
}

export function listChapterTexts({ chapters }) {
  return chapters.map(({ text }) => text);
}
