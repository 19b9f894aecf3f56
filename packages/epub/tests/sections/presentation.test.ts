import { describe, expect, it } from 'vitest';

import { joinMarkup, parseFixture, parsePlainBook } from '../support/books';

async function getStyledMarkup(css, body, files = {}) {
  const pages = [{ path: 'a.xhtml', body }];
  const { chapters } = await parsePlainBook({ pages, files: { 'stylesheet.css': css, ...files } });
  return joinMarkup(chapters[0]);
}

describe('a stylesheet', () => {
  it.each([
    ['.calibre5 { font-style: italic; color: grey }', 'italic'],
    ['h1, p.calibre5 { font-weight: 700 !important }', 'bold'],
    ['@charset "utf-8"; .calibre5 { text-decoration: line-through }', 'strike'],
    ['/* } */ @media screen { div .calibre5 { TEXT-ALIGN: center } }', 'center'],
    ['p { font: italic bold 9px serif }', 'italic bold'],
    ['.calibre5 { font-style: normal } p { font-style: italic }', 'upright'],
  ])('%s gives the format "%s"', async (css, format) => {
    expect(await getStyledMarkup(css, '<p class="calibre5">a</p>')).toContain(
      `<p data-format="${format}">a`,
    );
  });

  it.each([
    '.a { color: #888; background: white; font: 9px Papyrus; display: none }',
    '.a { text-align: justify }',
    '.a:first-letter, .poem p { font-weight: bold }',
  ])('%s has no effect', async (css) => {
    expect(await getStyledMarkup(css, '<p class="a">a</p>')).toContain('<p>a</p>');
  });

  it('applies the rules that it imports, despite a cycle', async () => {
    const files = { 'b.css': '@import "stylesheet.css"; p { text-align: right }' };
    expect(await getStyledMarkup('@import url(b.css);', '<p>a</p>', files)).toContain(
      'data-format="right"',
    );
  });

  it('applies only to the documents that refer to it', async () => {
    const files = {
      'a.xhtml': '<head><style>p { font-weight: bold }</style></head><body><p>a</p></body>',
    };
    expect(await getStyledMarkup('p { font-style: italic }', '', files)).toContain(
      '<p data-format="bold">',
    );
  });
});

describe('the text direction', () => {
  it('is right-to-left for an Arabic work, whose file sets none', async () => {
    expect((await parseFixture('arabic.epub')).outline).toMatchObject({
      direction: 'rtl',
      languageTag: 'ar',
    });
  });

  it.each([
    ['rtl', 'en', '<body><p>שלום לכולם, Ann</p></body>'],
    ['ltr', 'he', '<body><p>Greetings to everyone, שלום</p></body>'],
    ['rtl', 'fa', '<body><p>123</p></body>'],
    ['rtl', 'en', '<html dir="ltr"><body dir="rtl"><p>Text</p></body></html>'],
  ])('is %s for the language %s and the document %s', async (expected, language, source) => {
    const { outline } = await parsePlainBook({
      pages: [{ path: 'a.xhtml', body: '' }],
      metadataXml: `<dc:language>${language}</dc:language>`,
      files: { 'a.xhtml': source },
    });
    expect(outline.direction).toBe(expected);
  });
});
