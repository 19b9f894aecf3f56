import { expect, it } from 'vitest';

import { buildZip } from '../../dev/build-zip';
import { readFixture } from '../../dev/fixtures';
import { createPackageFiles } from '../../dev/package-files';
import { parseWholeEpub } from '../../dev/parse-whole-epub';
import { openStoredEpub } from '../../src';
import { joinMarkup, parseFixture, parsePlainBook, unpackFixture } from '../support/books';

async function openStoredFixture(name) {
  return openStoredEpub(readFixture(name), (await parseFixture(name)).outline);
}

/** Returns the images that the Reader receives for a chapter with the markup `body`. */
async function readChapterImages(body) {
  const bytes = buildZip(createPackageFiles('', [{ path: 'a.xhtml', body }]));
  const { chapters, outline } = await parseWholeEpub(bytes);
  const epub = await openStoredEpub(bytes, outline);
  const matches = joinMarkup(chapters[0]).matchAll(/data-image="([^"]*)"/g);
  return Promise.all([...matches].map(([, path]) => epub.readImage(path)));
}

it('names the zip entry of an embedded image', async () => {
  const { chapters } = await parseFixture('images.epub');
  expect(joinMarkup(chapters[0])).toContain(
    '<img data-image="img1.png" alt="Small embedded image">',
  );
});

it('replaces a remote image with a placeholder that has its alternative text', async () => {
  const { chapters } = await parseFixture('images.epub');
  expect(joinMarkup(chapters[0])).toContain(
    '<span data-remote-image="https://images.example.invalid/remote.png" data-alt="Remote HTTPS image"',
  );
});

it('resolves an image in an SVG wrapper against its document', async () => {
  const pages = [
    { path: 'text/a.xhtml', body: '<svg><image xlink:href="../art/a%20b.png"/></svg>' },
  ];
  const { chapters } = await parsePlainBook({ pages, files: { 'art/a b.png': 'PNG' } });
  expect(joinMarkup(chapters[0])).toContain('<img data-image="art/a b.png" alt="">');
});

it('resolves an image in an SVG wrapper that has a namespace prefix', async () => {
  const pages = [{ path: 'a.xhtml', body: '<svg:svg><svg:image xlink:href="a.png"/></svg:svg>' }];
  const { chapters } = await parsePlainBook({ pages, files: { 'a.png': 'PNG' } });
  expect(joinMarkup(chapters[0])).toContain('<img data-image="a.png" alt="">');
});

it('reads each image that is a data URI', async () => {
  const body = `<img src="data:image/png;base64,AQID"/>é<img src='data:image/gif;base64,BA=='/>`;
  expect(await readChapterImages(body)).toEqual([
    { bytes: Uint8Array.of(1, 2, 3), mediaType: 'image/png' },
    { bytes: Uint8Array.of(4), mediaType: 'image/gif' },
  ]);
});

it('reads a long data URI that has line breaks', async () => {
  const payload = 'AQID\nAQID%0A'.repeat(2_000);
  const [image] = await readChapterImages(`<img src="data:image/png;base64,${payload}"/>`);
  expect(image.bytes).toHaveLength(12_000);
});

it('gives no image for a data URI that is not valid base64', async () => {
  expect(await readChapterImages('<img src="data:image/png;base64,?"/>')).toEqual([null]);
});

it('does not treat a data URI of another media type as an image', async () => {
  expect(await readChapterImages('<img src="data:text/html;base64,AQID"/>')).toEqual([]);
});

it('reads an image of a stored file', async () => {
  const image = await (await openStoredFixture('images.epub')).readImage('img2.png');
  expect(image).toEqual({
    bytes: unpackFixture('images.epub')['img2.png'],
    mediaType: 'image/png',
  });
});

it.each(['missing.png', 'content.opf'])('gives no image for %s', async (path) => {
  expect(await (await openStoredFixture('images.epub')).readImage(path)).toBeNull();
});

it.each([
  ['plain-epub3.epub', 'book/images/cover_image.png'],
  ['images.epub', null],
])('gives %s the cover %s', async (name, expected) => {
  expect((await parseFixture(name)).outline.coverPath).toBe(expected);
});

it('divides a chapter of images into segments of a few', async () => {
  const pages = [{ path: 'a.xhtml', body: `<p>${'<img src="a.png"/>'.repeat(30)}</p>` }];
  const { chapters } = await parsePlainBook({ pages, files: { 'a.png': 'PNG' } });
  expect(chapters[0].segments).toHaveLength(10);
});
