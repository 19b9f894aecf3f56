import { marked } from 'marked';
import { describe, expect, it } from 'vitest';

import { createSeededRandom } from '../../dev/seeded-random';
import { formatStoryMarkdown } from '../../src/notebook';

const STORY = { title: 'Salt Road', authors: [], sourceWorkId: null };
const HIGHLIGHT = {
  id: 'highlight',
  chapterIndex: 0,
  startOffset: 0,
  quote: 'The tide came in.',
  color: 'green',
  orphaned: false,
};
const NOTE = {
  id: 'note',
  scope: 'story',
  chapterIndex: null,
  highlightId: null,
  body: 'Reread',
  orphaned: false,
  isConflictCopy: false,
};

const formatMarkdown = (fields) =>
  formatStoryMarkdown({
    story: STORY,
    chapterTitles: ['Low Water', ''],
    highlights: [],
    notes: [],
    ...fields,
  });

describe('structure', () => {
  it('lists the credit, the story notes and then each chapter', async () => {
    const markdown = await formatMarkdown({
      story: { ...STORY, authors: ['wren'], sourceWorkId: '12' },
      highlights: [HIGHLIGHT],
      notes: [
        { ...NOTE, scope: 'chapter', chapterIndex: 1, body: 'A clue' },
        { ...NOTE, scope: 'highlight', highlightId: HIGHLIGHT.id, body: 'Lovely' },
        NOTE,
      ],
    });

    expect(markdown.trim().split('\n\n')).toEqual([
      '# Salt Road',
      'by wren',
      '<https://archiveofourown.org/works/12>',
      '## Story notes',
      'Reread',
      '## Low Water',
      '> The tide came in.',
      '*Highlighted in green*',
      'Lovely',
      '## Chapter 2',
      'A clue',
    ]);
  });

  it('lists an orphaned highlight under its own heading', async () => {
    const markdown = await formatMarkdown({ highlights: [{ ...HIGHLIGHT, orphaned: true }] });

    expect(markdown).toContain("## Couldn't place\n\n> The tide came in.");
  });

  it('lists the highlights of a story without a file by chapter number', async () => {
    const highlights = [{ ...HIGHLIGHT, orphaned: true }];

    expect(await formatMarkdown({ highlights, chapterTitles: null })).toContain('## Chapter 1');
  });

  it('marks a conflict copy', async () => {
    const markdown = await formatMarkdown({ notes: [{ ...NOTE, isConflictCopy: true }] });

    expect(markdown).toContain('*Conflict copy*\n\nReread');
  });
});

describe('text stays text', () => {
  const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };
  const escapeHtml = (text) => text.replace(/[&<>"']/g, (character) => ENTITIES[character]);
  const wrapParagraphs = (paragraphs) => paragraphs.map((html) => `<p>${html}</p>\n`).join('');

  /** Puts `text` in every field, and compares the rendered HTML with that of the literal text. */
  async function expectLiteralText(text) {
    const markdown = await formatMarkdown({
      story: { ...STORY, title: text, authors: [text] },
      chapterTitles: [text],
      highlights: [{ ...HIGHLIGHT, quote: text }],
      notes: [{ ...NOTE, scope: 'highlight', highlightId: HIGHLIGHT.id, body: text }],
    });
    const html = marked(markdown).replaceAll('&#32;', ' ').replaceAll('&#9;', '\t');

    const lines = escapeHtml(text)
      .replace(/[ \t]+$/gm, '')
      .replace(/^\n+|\n+$/g, '');
    const singleLine = lines.replace(/\s+/g, ' ').trim();
    expect(html).toBe(
      `<h1>${singleLine}</h1>\n<p>by ${singleLine}</p>\n<h2>${singleLine}</h2>\n` +
        `<blockquote>\n${wrapParagraphs(lines.split(/\n+/))}</blockquote>\n` +
        '<p><em>Highlighted in green</em></p>\n' +
        wrapParagraphs(lines.split(/\n{2,}/).map((html) => html.replaceAll('\n', '<br>'))),
    );
  }

  it.each([
    '*sighs* and __stares__ ~~fondly~~',
    '# not a heading #',
    'Title\n===\nSubtitle\n---',
    '- one\n+ two\n1. three\n2) four\n- [x] five',
    '> quoted',
    '```js\ncode\n```',
    '    indented\n\n\ttabbed',
    'a | b\n:-|-:\n1 | 2',
    '<script>alert(1)</script> <!-- hidden --> &amp; &#42;',
    '[link](https://example.com) ![image](x.png)\n[reference]: /path',
    'https://example.com/a_b_c www.example.com wren@example.com',
    'ends with a backslash\\\n¯\\_(ツ)_/¯',
  ])('keeps %j', expectLiteralText);

  it('keeps random sequences of syntax', async () => {
    const random = createSeededRandom(1);
    const pieces = [...'!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~ \t\n\n1a', '```', '---', '    ', 'www'];
    for (let count = 0; count < 2_000; count += 1) {
      const length = random.nextInteger(1, 12);
      const text = Array.from({ length }, () => random.pickItem(pieces)).join('');
      if (text.trim() !== '') await expectLiteralText(text);
    }
  });
});
