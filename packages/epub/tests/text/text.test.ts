import { describe, expect, it } from 'vitest';

import { generateChapters } from '../../dev/generate-prose';
import { countWords, extractText } from '../../src/text';
import { TextHasher } from '../../src/text/hash';
import { parseGeneratedEpub } from '../support/books';

const hashText = (text) => new TextHasher(text).getDigest();

describe('extractText', () => {
  it.each([
    ['separates blocks with one line feed', '<p>a</p><hr><div><p>b</p></div>c', 'a\nb\nc'],
    ['gives one line feed for consecutive breaks', 'a<br> <br/>b<br>', 'a\nb'],
    ['collapses whitespace across elements', '<p>\r\n a <em> b </em>\t c </p>', 'a b c'],
    ['adds no space at an inline element', 'un<em>believ</em>able', 'unbelievable'],
    ['omits blank paragraphs', '<p>a</p><p>&nbsp;</p><p><br></p><p>b</p>', 'a\nb'],
    [
      'keeps an indent and an inner no-break space',
      '<p>\u3000a&nbsp;b&nbsp;</p>',
      '\u3000a\u00a0b',
    ],
    ['decodes entities once', '&amp;lt; &#x1F600; &hellip; <3', '&lt; 😀 … <3'],
    ['keeps the spaces of preformatted text', '<pre>\r\n a  b\r\n\r\nc</pre>', ' a  b\nc'],
    ['separates table cells', '<table><tr><td>a</td> <td>b</td></tr></table>', 'a\nb'],
    ['ignores images', 'a <img src="x.png" alt="x"> b', 'a b'],
    ['closes self-closing elements', '<title/><script/><p/>a', 'a'],
    ['ignores a repeated tag in a comment', '<p>a</p><!-- ><p>b</p> -->', 'a'],
    ['reads a repeated tag in raw text as text', '<b>a</b><xmp><b>c</b></xmp>', 'a\n<b>c</b>'],
    ['reads raw text again after a repeated tag', '<xmp><b></xmp><xmp><b></xmp>', '<b>\n<b>'],
    ['ignores a repeated tag in an attribute', '<br><b title="><br>">a</b>', 'a'],
    ['reads CDATA and ignores comments', '<!-- x --><![CDATA[a<b]]>', 'a<b'],
    [
      'omits the heading for screen readers',
      '<h3 class="landmark heading">Chapter Text</h3>a',
      'a',
    ],
  ])('%s', (_, html, expected) => {
    expect(extractText(html)).toBe(expected);
  });

  it('reads a tag that the end of a chunk divides, after a comment', () => {
    const html = `<!-- -->${'<b class="x">a</b>'.repeat(1_000)}`;
    expect(extractText(html)).toBe('a'.repeat(1_000));
  });

  it('decodes every entity of a long run without spaces', () => {
    expect(extractText('a&hellip;'.repeat(5_000))).toBe('a…'.repeat(5_000));
  });

  it('gives the HTML of a chapter the text and hash that its EPUB gives', async () => {
    const chapters = generateChapters({ seed: 3, wordCount: 9_000, chapterCount: 1 });
    const text = extractText(chapters[0].html);
    expect((await parseGeneratedEpub({ chapters })).chapters).toMatchObject([
      { text, textHash: hashText(text) },
    ]);
  });
});

describe('countWords', () => {
  it.each([
    ['', 0],
    ["don't won’t well-known", 3],
    ['yes--no—maybe - so', 4],
    ['*** … 3.5', 2],
    ['Zoë naïve', 2],
    ['кто-то пришёл', 2],
    ['晚舟abc归途。ひらカタ', 9],
    ['한국어 단어', 2],
  ])('counts "%s" as %i', (text, expected) => {
    expect(countWords(text)).toBe(expected);
  });

  it('counts each code unit in a long text as in a short one', () => {
    const phrases = Array.from({ length: 0x10000 }, (_, codeUnit) =>
      `a? ? b?c `.replaceAll('?', () => String.fromCharCode(codeUnit)),
    );
    expect(
      phrases.filter((phrase) => countWords(phrase.repeat(8)) !== 8 * countWords(phrase)),
    ).toEqual([]);
  });
});

describe('hashText', () => {
  it('differs after an edit at any offset', () => {
    const texts = Array.from({ length: 500 }, (_, offset) =>
      'b'.padStart(offset + 1, 'a').padEnd(500, 'a'),
    );
    expect(new Set(texts.map(hashText)).size).toBe(500);
  });

  it('differs for another emoji at the boundary of a slice', () => {
    const prefix = 'a'.repeat(32_767);
    expect(hashText(`${prefix}😀`)).not.toBe(hashText(`${prefix}😁`));
  });
});
