import { describe, expect, it, vi } from 'vitest';

import { formatNavigationPoint, formatNcx } from '../../dev/package-files';
import { ZipReader } from '../../src/zip/zip-reader';
import {
  listChapterTexts,
  listSectionNames,
  parseEditedFixture,
  parsePlainBook,
} from '../support/books';

async function parseMetadata(metadataXml) {
  const pages = [{ path: 'a.xhtml', label: 'One', body: '<p>Three short words</p>' }];
  return (await parsePlainBook({ pages, metadataXml })).metadata;
}

function parseSingleDocument(body, points) {
  return parsePlainBook({
    pages: [{ path: 'a.xhtml', body }],
    files: { 'toc.ncx': formatNcx(points) },
  });
}

describe('metadata', () => {
  it('has counted words, and no key that a package document cannot state', async () => {
    expect(await parseMetadata('')).toStrictEqual({
      sourceWorkId: null,
      title: '',
      authors: [],
      summary: '',
      language: '',
      publishedAt: null,
      words: 3,
      chaptersPublished: 1,
    });
  });

  it.each([
    ['a title that resembles a value', '<dc:title>1e3</dc:title>', { title: '1e3' }],
    ['entities', '<dc:title>A &amp;amp; B&#8217;s</dc:title>', { title: 'A &amp; B’s' }],
    [
      'the main title',
      '<dc:title>Set</dc:title><dc:title id="t">Book</dc:title><meta refines="#t" property="title-type">main</meta>',
      { title: 'Book' },
    ],
    [
      'authors before translators',
      '<dc:creator opf:role="trl">Tam</dc:creator><dc:creator opf:role="aut">Ada</dc:creator>',
      { authors: ['Ada', 'Tam'] },
    ],
    [
      'an escaped HTML description',
      '<dc:description>&lt;p&gt;A &amp;amp; B&lt;/p&gt;&lt;p&gt;C&lt;/p&gt;</dc:description>',
      { summary: 'A & B\nC' },
    ],
    ['a plain description', '<dc:description>a &lt;b\nc</dc:description>', { summary: 'a <b\nc' }],
    [
      'the fixed tags among subjects',
      '<dc:subject>Underage</dc:subject><dc:subject>Mature</dc:subject><dc:subject>Sea, The</dc:subject>',
      { rating: 'Mature', warnings: ['Underage Sex'], freeformTags: ['Sea, The'] },
    ],
    [
      'a Calibre series',
      '<meta name="calibre:series" content="Tides"/><meta name="calibre:series_index" content="2.0"/>',
      { series: [{ name: 'Tides', part: 2 }] },
    ],
    [
      'an EPUB 3 collection',
      '<meta property="belongs-to-collection" id="c">Tides</meta><meta refines="#c" property="group-position">4</meta>',
      { series: [{ name: 'Tides', part: 4 }] },
    ],
    [
      'an archive source',
      '<dc:source>https://archiveofourown.org/works/5</dc:source>',
      { sourceWorkId: '5' },
    ],
    [
      'no work id from the sources of several works',
      '<dc:source>https://ao3.org/works/5</dc:source><dc:source>https://ao3.org/works/6</dc:source>',
      { sourceWorkId: null },
    ],
  ])('reads %s', async (_, metadataXml, expected) => {
    expect(await parseMetadata(metadataXml)).toMatchObject(expected);
  });

  it('does not take the time at which WebToEpub ran for the publication date', async () => {
    const metadata = await parseMetadata(
      '<dc:date>2026-01-02T03:04:05Z</dc:date><dc:contributor>WebToEpub (ver. 1)</dc:contributor>',
    );
    expect(metadata).not.toHaveProperty('publishedAt');
  });

  it('comes from the first rootfile that exists', async () => {
    const { metadata } = await parseEditedFixture(
      'plain-epub2.epub',
      '<rootfiles>',
      '$&<rootfile full-path="x.opf"/>',
    );
    expect(metadata.title).toBe('The Painted Crossing');
  });
});

describe('sections', () => {
  it('do not count front and back matter as chapters', async () => {
    const pages = [
      { path: 'cover.xhtml', body: '<img src="cover.png"/>' },
      { path: 'a.xhtml', label: 'Preface', body: 'a' },
      { path: 'b.xhtml', label: 'One', body: 'b' },
      { path: 'colophon.xhtml', body: 'c' },
    ];
    expect(listSectionNames(await parsePlainBook({ pages }))).toEqual([
      'front: Cover',
      'front: Preface',
      'chapter: One',
      'back: Copyright',
    ]);
  });

  it("do not count WebToEpub's information page as a chapter", async () => {
    const pages = [
      { path: '0000_Information.xhtml', label: 'Information', body: 'a' },
      { path: '0001_One.xhtml', label: 'One', body: 'b' },
    ];
    expect(listChapterTexts(await parsePlainBook({ pages }))).toEqual(['b']);
  });

  it('join an unlisted document to the chapter before it', async () => {
    const pages = [
      { path: 'a.xhtml', label: 'One', body: 'a' },
      { path: 'b.xhtml', body: 'b' },
      { path: 'c.xhtml', label: 'Two', body: 'c' },
    ];
    expect(listChapterTexts(await parsePlainBook({ pages }))).toEqual(['a\nb', 'c']);
  });

  it('are the documents when the table of contents is empty', async () => {
    const pages = [
      { path: 'a.xhtml', body: '<h1>Low<br/>Tide</h1>a' },
      { path: 'b.xhtml', body: 'b' },
    ];
    expect(listSectionNames(await parsePlainBook({ pages }))).toEqual([
      'chapter: Low Tide',
      'chapter: Chapter 2',
    ]);
  });

  it('divide one document at the fragments of its entries', async () => {
    const epub = await parseSingleDocument(
      '<p>Motto</p><div><h2 id="one">One</h2><p>a</p><h2><a name="two"></a>Two</h2><p>b</p></div>',
      ['two', 'missing', 'one'].map((id) => formatNavigationPoint(id, `a.xhtml#${id}`)),
    );
    expect(epub.sections.map(({ kind, text }) => [kind, text])).toEqual([
      ['front', 'Motto'],
      ['chapter', 'a'],
      ['chapter', 'b'],
    ]);
  });

  it('join the title of a part to its first chapter', async () => {
    const epub = await parseSingleDocument(
      '<h1 id="part">Part I</h1><h2 id="one">One</h2><p>a</p>',
      [
        formatNavigationPoint(
          'Part I',
          'a.xhtml#part',
          formatNavigationPoint('One', 'a.xhtml#one'),
        ),
      ],
    );
    expect(epub.chapters).toMatchObject([{ title: 'One', text: 'a' }]);
  });

  it('keep a heading after the start in the text', async () => {
    const epub = await parseSingleDocument('<h1>One</h1><p>a</p><h2>Later</h2><p>b</p>', []);
    expect(listChapterTexts(epub)).toEqual(['a\nLater\nb']);
  });

  it('include a chapter when every name suggests front matter', async () => {
    const pages = [{ path: 'a.xhtml', label: 'Dedication', body: 'a' }];
    expect(listSectionNames(await parsePlainBook({ pages }))).toEqual(['chapter: Dedication']);
  });

  it('are all found in a long spine', { timeout: 30_000 }, async () => {
    const texts = Array.from({ length: 500 }, (_, index) => `Text ${index}`);
    const pages = texts.map((body, index) => ({ path: `${index}.xhtml`, label: body, body }));
    expect(listChapterTexts(await parsePlainBook({ pages }))).toEqual(texts);
  });
});

it('inflates each document of a long book once, although the entries name fragments', async () => {
  const paths = ['a.xhtml', 'b.xhtml', 'c.xhtml'];
  const body = `<h1 id="top">Title</h1>${'<p>The tide came in.</p>'.repeat(25_000)}`;
  const points = paths.map((path) => formatNavigationPoint(path, `${path}#top`));
  const readText = vi.spyOn(ZipReader.prototype, 'readText');

  await parsePlainBook({
    pages: paths.map((path) => ({ path, body })),
    files: { 'toc.ncx': formatNcx(points) },
  });

  const inflatedPaths = readText.mock.calls.map(([path]) => path);
  expect(inflatedPaths.filter((path) => paths.includes(path))).toEqual(paths);
});
