import { expect, it } from 'vitest';

import { readFixture } from '../../dev/fixtures';
import { openStoredEpub } from '../../src';
import { joinMarkup, parseFixture, parsePlainBook, unpackFixture } from '../support/books';

async function openStoredFixture(name) {
  return openStoredEpub(readFixture(name), (await parseFixture(name)).outline);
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
