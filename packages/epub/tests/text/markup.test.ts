import { describe, expect, it } from 'vitest';

import { prepareHtml } from '../../src/text';
import { joinMarkup } from '../support/books';

function sanitizeHtml(html) {
  return joinMarkup(prepareHtml(html)).replaceAll('\n', '');
}

describe('untrusted markup', () => {
  it.each([
    '<script>alert(1)</script>a',
    '<style>@import url(https://example.com/a.css)</style>a',
    '<iframe src="https://example.com"><p>b</p></iframe>a',
    '<meta http-equiv="refresh" content="0;url=https://example.com"><base href="//example.com">a',
    '<link rel="stylesheet" href="https://example.com/a.css">a',
    '<svg onload="alert(1)"><script>alert(1)</script></svg>a',
    '<object data="a.swf"><embed src="a.swf">a</object>',
    '<video src="https://example.com/a.mp4" poster="https://example.com/a.png">a</video>',
    '<input autofocus onfocus="alert(1)"><textarea>b</textarea><button formaction="/">a</button>',
    '<span onclick="alert(1)" class="toolbar" style="position:fixed" data-notes data-href="x">a</span>',
    '<font color="grey" face="Papyrus" size="7">a</font>',
    '<span dir="&quot; onclick=&quot;" lang="&quot;&gt;">a</span>',
    '<constructor __proto__="x" style="constructor: x">a</constructor>',
  ])('%s keeps only its text', (html) => {
    expect(sanitizeHtml(html)).toBe('a');
  });

  it('cannot define an id or a name', () => {
    expect(sanitizeHtml('<form id="location"><a name="cookie">a</a></form>')).toBe(
      '<div data-anchor="location"><span data-anchor="cookie">a</span></div>',
    );
  });

  it('cannot leave an attribute value or a text node', () => {
    expect(sanitizeHtml(`<p id='"><b>'>&lt;b&gt;</p>`)).toBe(
      '<p data-anchor="&quot;&gt;&lt;b&gt;">&lt;b></p>',
    );
  });
});

describe('formatting', () => {
  it.each([
    '<p><em>a</em><strong>b</strong><s>c</s><u>d</u><sup>e</sup></p>',
    '<blockquote><p dir="rtl" lang="he">a</p></blockquote><hr>',
    '<ul><li>a<ul><li>b</li></ul></li></ul>',
    '<table><tbody><tr><th colspan="2">a</th><td></td></tr></tbody></table>',
    '<ruby>漢<rp>(</rp><rt>かん</rt><rp>)</rp></ruby>',
    '<p>a<br><br>b</p>',
  ])('%s is kept', (html) => {
    expect(sanitizeHtml(html)).toBe(html);
  });

  it.each([
    ['<p align="CENTER">a</p>', '<p data-format="center">a</p>'],
    [
      '<span style="color: red; font-style: italic">a</span>',
      '<span data-format="italic">a</span>',
    ],
    [
      '<center><p align="left">a</p></center>',
      '<div data-format="center"><p data-format="left">a</p></div>',
    ],
    ['<strike>a</strike>', '<s>a</s>'],
    ['<ol start="4"><li>a<li>b</ol>', '<ol><li value="4">a</li><li value="5">b</li></ol>'],
    ['<details><summary>a</summary>b</details>', '<details open><summary>a</summary>b</details>'],
    ['<table>a<td>b</table>', '<table><tbody><tr><td>a</td><td>b</td></tr></tbody></table>'],
    ['<p>a<p>b', '<p>a</p><p>b</p>'],
    ['<i/><p/>a', 'a'],
  ])('%s becomes %s', (html, expected) => {
    expect(sanitizeHtml(html)).toBe(expected);
  });

  it.each(['<p>&nbsp;</p>', '<p><br/></p>', '<div><em> &#160; </em></div>', '<br>'])(
    'marks %s as a blank paragraph',
    (html) => {
      expect(sanitizeHtml(`<p>a</p>${html}<p>b</p>`)).toBe(
        '<p>a</p><p data-blank><br></p><p>b</p>',
      );
    },
  );
});
