import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';
import { describe, expect, it } from 'vitest';

import { prepareHtml } from '../../src/text';
import { parseGeneratedEpub } from '../support/books';
import { expectSegmentsToDisplayText } from '../support/html-parser';

const SENTENCE = 'The tide came in over the <em>narrow</em> causeway. ';

describe.each([
  ['paragraphs in a block quote', `<blockquote>${`<p>${SENTENCE}</p>`.repeat(1_500)}</blockquote>`],
  ['one paragraph', `<p><i>${SENTENCE.repeat(1_500)}</i></p>`],
  ['lines with breaks', `<p>${`${SENTENCE}<br/><br/>`.repeat(1_500)}</p>`],
  ['a table', `<table>${`<tr><td>${SENTENCE}</td><td></td></tr>`.repeat(1_000)}</table>`],
  ['preformatted text', `<pre>${'  a line\n\n'.repeat(6_000)}</pre>`],
  ['text without spaces', `<p>${'港👩‍🚀e\u0301'.repeat(9_000)}</p>`],
  ['unclosed elements', `<div><b>${SENTENCE}`.repeat(1_500)],
  ['empty anchors', '<a id="anchor"></a>'.repeat(3_000)],
])('a long chapter of %s', (_, html) => {
  it('has segments of at most 24 KB', () => {
    const lengths = prepareHtml(html).segments.map(({ markup }) => markup.length);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(24 * 1024);
  });

  it('displays exactly its text', () => {
    expectSegmentsToDisplayText(prepareHtml(html));
  });
});

describe('a split', () => {
  it.each([`<p>${SENTENCE}</p>`, `${SENTENCE}<br>`])('is between the lines of %s', (line) => {
    const { text, segments } = prepareHtml(line.repeat(1_000));
    const precedingCharacters = segments.slice(1).map(({ startOffset }) => text[startOffset - 1]);
    expect(new Set(precedingCharacters)).toEqual(new Set(['\n']));
  });

  it('is between the words of one long paragraph', () => {
    const { text, segments } = prepareHtml('un<b>believ</b>able, '.repeat(8_000));
    const boundaries = segments
      .slice(1)
      .map(({ startOffset }) => text.slice(startOffset - 1, startOffset + 1));
    expect(new Set(boundaries.map((boundary) => boundary.includes(' ')))).toEqual(new Set([true]));
  });

  it('is between the graphemes of text without spaces', () => {
    const { text, segments } = prepareHtml('👩‍🚀e\u0301'.repeat(20_000));
    const followingCharacters = segments.map(({ startOffset }) =>
      String.fromCodePoint(text.codePointAt(startOffset)),
    );
    expect(followingCharacters.join('')).toMatch(/^[👩e]{3,}$/u);
  });

  it('reopens the enclosing elements as continued', () => {
    const { segments } = prepareHtml(`<center id="a">${`<p>${SENTENCE}</p>`.repeat(300)}</center>`);
    expect(segments[1].markup).toMatch(/^<div data-format="center" data-continued><p>/);
  });

  it('keeps the rest of a long note out of the text', async () => {
    const chapter = { html: 'Story', notes: `<p>${SENTENCE}</p>`.repeat(500) };
    const { chapters } = await parseGeneratedEpub({ chapters: [chapter] });
    expect(chapters[0].segments[1].markup).toContain('<div data-notes data-continued>');
    expectSegmentsToDisplayText(chapters[0]);
  });
});

describe('random markup', { timeout: 60_000 }, () => {
  const NAMES = `p p div h1 h2 blockquote pre ul ol li dl dt dd table caption tbody thead tr td th
    colgroup details summary a em b nobr span ruby rt rp br hr img svg math form button body`.split(
    /\s+/,
  );
  const ATTRIBUTES = [
    '',
    '',
    ' id="a"',
    ' href="https://example.com"',
    ' align="center"',
    ' class="userstuff"',
  ];
  const TEXTS = [
    '<p>plain</p>',
    '</p> <p>plain > text</p><p> b</p>',
    '<!--</p><p>comment</p>-->',
    'a',
    'b c',
    ' ',
    '\n',
    '\r\n',
    '&nbsp;',
    '&#13;',
    '&#10;',
    '&lt;',
    '&',
    '\0',
    '😀',
    'long '.repeat(900),
  ];

  function generateMarkup(random) {
    const tokens = Array.from({ length: random.nextInteger(1, 60) }, () => {
      const name = random.pickItem(NAMES);
      const startTag = `<${name}${random.pickItem(ATTRIBUTES)}${random.nextBoolean(0.1) ? '/' : ''}>`;
      return random.pickItem([
        startTag,
        startTag,
        `</${name}>`,
        random.pickItem(TEXTS),
        random.pickItem(TEXTS),
      ]);
    });
    return tokens.join('');
  }

  it('displays exactly its text, which has no blank line and no trailing whitespace', () => {
    const random = createSeededRandom(1);
    for (let run = 0; run < 1_000; run += 1) {
      const section = prepareHtml(generateMarkup(random));
      expectSegmentsToDisplayText(section);
      expect(section.text).not.toMatch(/^\n|\s\n|\s$/);
    }
  });

  it('gives the same result when no paragraph is plain', () => {
    const random = createSeededRandom(3);
    for (let run = 0; run < 1_000; run += 1) {
      const html = generateMarkup(random);
      expect(prepareHtml(html)).toEqual(prepareHtml(html.replaceAll('<p>', '<P>')));
    }
  });

  it('displays exactly its text among headings and notes', async () => {
    const random = createSeededRandom(2);
    const chapters = Array.from({ length: 100 }, () => ({
      html: generateMarkup(random),
      notes: generateMarkup(random),
      endNotes: generateMarkup(random),
    }));
    const epub = await parseGeneratedEpub({ chapters });
    expect(epub.chapters).toHaveLength(100);
    epub.chapters.forEach(expectSegmentsToDisplayText);
  });
});
