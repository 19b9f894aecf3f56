import { describe, expect, it } from 'vitest';

import { joinMarkup, listChapterTexts, listSectionNames, parsePlainBook } from '../support/books';

const TITLE_PAGE = `<h3><a href="https://archiveofourown.org/works/41">Low Tide</a> by wren</h3>
<p>Fandoms: Saltmarsh (TV)</p><p>Status: In-Progress</p><p>Published: 2024-02-03</p>
<p>Chapters: 1/1</p><p>Additional tags: Boats, Fog</p><p>Categories: Gen</p><p>Rating: Mature</p>
<div>Summary: <p>Characters: everyone</p></div>`;

const CHAPTER = `<div class="chapter" id="chapter-1">
<div class="chapter preface group"><h3 class="title">Chapter 1: Ebb</h3>
<h4 class="heading byline">Chapter by wren</h4>
<div id="summary" class="summary module"><h3 class="heading">Summary:</h3><blockquote>Gist</blockquote></div></div>
<div class="userstuff module"><h3 class="landmark heading" id="work">Chapter Text</h3><p>Story</p></div>
<div class="chapter preface group">
<div class="end notes module"><h3 class="heading">Notes:</h3><blockquote>Thanks</blockquote></div></div></div>`;

const ONE_SHOT = `<div id="chapters"><h3 class="landmark heading" id="work">Work Text:</h3>
<div class="userstuff"><p>Story</p></div></div>`;

function parseWork(chapterBody = CHAPTER) {
  return parsePlainBook({
    pages: [
      { path: 'titlepage.html', label: 'Title page', body: TITLE_PAGE },
      { path: 'notes.html', label: 'Notes', body: 'Before' },
      { path: 'chapter1.html', label: 'Chapter 1', body: chapterBody },
      { path: 'endnotes.html', label: 'End Notes', body: 'After' },
    ],
  });
}

describe("a downloader's copy of a work's web page", () => {
  it('has the work id and the tags of a title page that consists of paragraphs', async () => {
    expect((await parseWork()).metadata).toMatchObject({
      sourceWorkId: '41',
      rating: 'Mature',
      categories: ['Gen'],
      fandoms: ['Saltmarsh (TV)'],
      freeformTags: ['Boats', 'Fog'],
      publishedAt: '2024-02-03',
      isComplete: true,
    });
  });

  it.each(['warnings', 'characters'])('does not state %s', async (field) => {
    expect((await parseWork()).metadata).not.toHaveProperty(field);
  });

  it('does not count the notes of the work as chapters', async () => {
    expect(listSectionNames(await parseWork(ONE_SHOT))).toEqual([
      'front: Title page',
      'front: Notes',
      'chapter: Chapter 1',
      'back: End Notes',
    ]);
  });

  it.each([
    ['a chapter', CHAPTER],
    ['a one-shot', ONE_SHOT],
  ])('has only the story in the text of %s', async (_, body) => {
    expect(listChapterTexts(await parseWork(body))).toEqual(['Story']);
  });

  it('marks the notes of a chapter', async () => {
    const { chapters } = await parseWork();
    expect(joinMarkup(chapters[0]).replaceAll('\n', '')).toContain(
      '<details data-notes open><summary>Notes:</summary><blockquote>Thanks</blockquote></details>',
    );
  });
});
