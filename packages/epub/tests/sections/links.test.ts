import { expect, it } from 'vitest';

import { resolveLink } from '../../src';
import { joinMarkup, parseFixture, parseGeneratedEpub } from '../support/books';

const WORK_URL = 'https://archiveofourown.org/works/55';

function resolveFirstLink(epub, sectionIndex, pattern = /data-href="([^"]*)"/) {
  return resolveLink(
    epub.outline,
    sectionIndex,
    pattern.exec(joinMarkup(epub.sections[sectionIndex]))[1],
  );
}

function parseChapters(...htmls) {
  return parseGeneratedEpub({
    metadata: { sourceWorkId: '55' },
    chapters: htmls.map((html) => ({ html })),
  });
}

it.each([
  '#note%201',
  'Work_split_003.xhtml#note%201',
  `${WORK_URL}#note%201`,
  `${WORK_URL}/chapters/9?view_adult=true#note%201`,
  'http://www.archiveofourown.org/chapters/9#note%201',
  '/works/55/chapters/9#note%201',
])('resolves the footnote link %s inside the file', async (href) => {
  const epub = await parseChapters(
    `<a href="${href}">1</a>`,
    '<p>Text</p><p><a name="note 1"></a>Note</p>',
  );
  expect(resolveFirstLink(epub, 1)).toEqual({
    kind: 'internal',
    sectionIndex: 2,
    segmentIndex: 0,
    textOffset: 5,
    anchor: 'note 1',
  });
});

it('resolves an id that every chapter uses to the chapter of the link', async () => {
  const html = `<a href="${WORK_URL}#note">1</a><p id="note">Note</p>`;
  expect(resolveFirstLink(await parseChapters(html, html, html), 2).sectionIndex).toBe(2);
});

it('gives the segment and the text offset of a distant target', async () => {
  const epub = await parseChapters(
    `<a href="#end">1</a>${'<p>Filler text.</p>'.repeat(2_000)}<p id="end">Note</p>`,
  );
  const { segmentIndex, textOffset } = resolveFirstLink(epub, 1);
  expect(epub.chapters[0].segments[segmentIndex].markup).toContain('<p data-anchor="end">');
  expect(epub.chapters[0].text.slice(textOffset)).toBe('Note');
});

it('resolves a link to a document to the start of its section', async () => {
  const epub = await parseChapters('<a href="Work_split_003.xhtml">Next</a>', 'Text');
  expect(resolveFirstLink(epub, 1)).toMatchObject({ sectionIndex: 2, textOffset: 0, anchor: null });
});

it.each(['wip-5-chapters.epub', 'wip-layout-pre-2019.epub'])(
  'resolves the link to the end notes of %s',
  async (name) => {
    const target = resolveFirstLink(await parseFixture(name), 0, /data-href="([^"]*#endnotes)"/);
    expect(target).toMatchObject({ sectionIndex: 6, anchor: 'endnotes' });
  },
);

it.each([
  'https://archiveofourown.org/works/56#note',
  `${WORK_URL}#comments`,
  WORK_URL,
  'mailto:a@example.com',
])('treats %s as external', async (url) => {
  const epub = await parseChapters(`<a href="${url}">1</a><p id="note">Note</p>`);
  expect(resolveFirstLink(epub, 1)).toEqual({ kind: 'external', url });
});

it('resolves a link to a missing footnote to nothing', async () => {
  expect(resolveFirstLink(await parseChapters('<a href="#missing">1</a>'), 1)).toBeNull();
});

it.each([
  'javascript:alert(1)',
  ' JaVa\nScRiPt:alert(1)#a',
  'data:text/html,a',
  'file:///a',
  'missing.xhtml',
])('removes the link %j and keeps its text', async (href) => {
  const { chapters } = await parseChapters(`<p><a href="${href}">Text</a></p>`);
  expect(joinMarkup(chapters[0])).toContain('<p>Text</p>');
});
