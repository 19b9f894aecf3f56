import { expect, it } from 'vitest';

import {
  parseEditedFixture,
  parseFixture,
  parseGeneratedEpub,
  parsePlainBook,
} from '../support/books';

const TAG_LIST =
  '<dl><dt>Rating:</dt><dd><a>Explicit</a></dd><dt>Stats:</dt><dd>Words: 9</dd></dl>';

it.each(['wip-layout-fanficfare.epub', 'wip-layout-fichub.epub'])(
  "ignores a copy of the archive's tag list in a chapter of %s",
  async (name) => {
    const { metadata } = await parseEditedFixture(name, '<p>For all its smell', `${TAG_LIST}$&`);
    expect(metadata).toEqual((await parseFixture(name)).metadata);
  },
);

it("ignores a copy of FicHub's introduction in a chapter from the archive", async () => {
  const html = '<p>Original source: none</p><p><a href="https://fichub.net">FicHub</a></p>';
  const { metadata } = await parseGeneratedEpub({
    metadata: { sourceWorkId: '7' },
    chapters: [{ html }],
  });
  expect(metadata.sourceWorkId).toBe('7');
});

it.each([
  'co-authors.epub',
  'two-series.epub',
  'wip-layout-fanficfare.epub',
  'wip-layout-fichub.epub',
])(
  'reads the metadata of %s after a conversion for Kobo has put all text in spans',
  async (name) => {
    const { metadata } = await parseEditedFixture(name, /<body[^]*/, (body) =>
      body.replace(/>([^<]*[^\s<][^<]*)</g, '><span class="koboSpan">$1</span><'),
    );
    expect(metadata).toEqual((await parseFixture(name)).metadata);
  },
);

it.each(['two-series.epub', 'co-authors.epub'])(
  'reads the metadata of %s after a conversion from MOBI has flattened its tag list',
  async (name) => {
    const { metadata } = await parseEditedFixture(name, /<body[^]*/, (body) =>
      body
        .replace(/<div class="byline">([^]*?)<\/div>/, '<p>$1</p>')
        .replace(/ class="[^"]*"|<\/?dl[^>]*>/g, '')
        .replaceAll('dt>', 'p>')
        .replaceAll('dd>', 'blockquote>'),
    );
    expect(metadata).toEqual((await parseFixture(name)).metadata);
  },
);

it('does not take a "Stats:" paragraph of an ordinary book for a tag list', async () => {
  const pages = [{ path: 'a.xhtml', body: '<p>Stats:</p><p>Words: 900</p>' }];
  expect((await parsePlainBook({ pages })).metadata.words).toBe(3);
});

it('recognises an old FanFicFare file whose package another tool has rewritten', async () => {
  const name = 'wip-layout-fanficfare.epub';
  const { metadata } = await parseEditedFixture(name, /fanficfare|fff_titlepage/gi, 'calibre');
  expect(metadata).toEqual((await parseFixture(name)).metadata);
});
