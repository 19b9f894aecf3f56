import { describe, expect, it } from 'vitest';

import { formatPage } from '../../dev/package-files';
import {
  joinMarkup,
  listChapterTexts,
  listSectionNames,
  mapPaths,
  omitFiles,
  parseEditedFixture,
  parseFiles,
  parseFixture,
  parseGeneratedEpub,
  replaceInFiles,
  unpackFixture,
} from '../support/books';

describe('sections', () => {
  it('follow the spine from the preface to the afterword', async () => {
    const chapters = [{ title: 'Afterword', html: 'a' }, { html: 'b' }];
    expect(listSectionNames(await parseGeneratedEpub({ chapters }))).toEqual([
      'front: Preface',
      'chapter: Chapter 1: Afterword',
      'chapter: Chapter 2',
      'back: Afterword',
    ]);
  });

  it('of a one-shot have one chapter index', async () => {
    const { sections } = await parseFixture('one-shot.epub');
    expect(sections.map(({ chapterIndex }) => chapterIndex)).toEqual([null, 0, null]);
  });

  it('include the notes of the work', async () => {
    const { sections } = await parseFixture('chapter-notes.epub');
    expect(sections[0].text).toContain('Work note: set after the finale.');
    expect(sections.at(-1).text).toContain('Work end note: thanks to my beta reader.');
  });

  it('keep their titles and text when file names contain spaces', async () => {
    const files = mapPaths(unpackFixture('wip-layout-2021.epub'), (path) =>
      path.replace('_split', ' a_split'),
    );
    const epub = await parseFiles(replaceInFiles(files, /_split/g, '%20a_split'));
    const expectedEpub = await parseFixture('wip-layout-2021.epub');
    expect(listSectionNames(epub)).toEqual(listSectionNames(expectedEpub));
    expect(listChapterTexts(epub)).toEqual(listChapterTexts(expectedEpub));
  });

  it.each(['split-chapter.epub', 'one-shot.epub', 'wip-layout-pre-2019.epub'])(
    'of %s are found without a table of contents',
    async (name) => {
      const epub = await parseFiles(omitFiles(unpackFixture(name), /ncx$/));
      expect(listChapterTexts(epub)).toEqual(listChapterTexts(await parseFixture(name)));
    },
  );

  it('do not start at the continuation of a note when there is no table of contents', async () => {
    const files = omitFiles(unpackFixture('split-chapter.epub'), /ncx$/);
    const continuationPath = Object.keys(files).find(
      (path) => files[path].includes('class="userstuff2"') && !files[path].includes('<h2'),
    );
    files[continuationPath] = formatPage(
      '<div id="chapters"><div id="endnotes1"><blockquote class="userstuff"><h2>Note</h2></blockquote></div></div>',
    );
    expect(listSectionNames(await parseFiles(files))).toEqual(
      listSectionNames(await parseFixture('split-chapter.epub')),
    );
  });

  it('are found when the table of contents omits a chapter', async () => {
    const name = 'wip-layout-pre-2019.epub';
    const epub = await parseEditedFixture(name, /<content src="chapter3[^>]*>/, '');
    expect(listChapterTexts(epub)).toEqual(listChapterTexts(await parseFixture(name)));
  });

  it('are found when an editor has removed every class', async () => {
    const epub = await parseEditedFixture('split-chapter.epub', / class="[^"]*"/g, '');
    expect(listSectionNames(epub)).toEqual(
      listSectionNames(await parseFixture('split-chapter.epub')),
    );
  });

  it("keep their titles and text when a heading in the work's notes renames their class", async () => {
    const name = 'chapter-notes.epub';
    const epub = await parseEditedFixture(
      name,
      /<h2 class="heading"([^]*?<\/h2>)/,
      '<h2 class="calibre8"$1<p class="message">Chapter by x</p>',
    );
    const expectedEpub = await parseFixture(name);
    expect(listSectionNames(epub)).toEqual(listSectionNames(expectedEpub));
    expect(listChapterTexts(epub)).toEqual(listChapterTexts(expectedEpub));
  });

  it('are not confused by chapter markup in the notes of the work', async () => {
    const markup = '<h2 class="heading">Pasted</h2><div class="userstuff2">Text</div>';
    const { chapters } = await parseEditedFixture(
      'chapter-notes.epub',
      /Work (end )?note:/,
      markup,
    );
    expect(chapters).toHaveLength(4);
  });

  it('get a heading from the table of contents when they have none', async () => {
    const { chapters } = await parseEditedFixture(
      'wip-layout-pre-2019.epub',
      /<div class="meta group">[^]*?<\/div>/,
      '',
    );
    expect(joinMarkup(chapters[0])).toMatch(/^<h1 data-heading>The Last Signal<\/h1>/);
  });
});

describe('a chapter', () => {
  it('marks its notes and leaves them out of its text', async () => {
    const chapter = { html: '<p>Story</p>', notes: '<p>Before</p>', endNotes: '<p>After</p>' };
    const { chapters } = await parseGeneratedEpub({ chapters: [chapter] });
    expect(chapters[0].text).toBe('Story');
    expect(
      joinMarkup(chapters[0])
        .replaceAll('\n', '')
        .match(/<details.*?<\/details>/g),
    ).toEqual([
      '<details data-notes open><summary>Chapter Notes</summary><blockquote><p>Before</p></blockquote></details>',
      '<details data-notes open><summary>Chapter End Notes</summary><blockquote><p>After</p></blockquote></details>',
    ]);
  });

  it('leaves its byline out of its text', async () => {
    const epub = await parseEditedFixture(
      'co-authors.epub',
      '</h2>',
      '</h2><p class="byline">Chapter by x</p>',
    );
    expect(listChapterTexts(epub)).toEqual(listChapterTexts(await parseFixture('co-authors.epub')));
  });

  it('leaves out of its text a note that continues from another document', async () => {
    const pattern = /<h2 class="heading"[^>]*>[^<]*<\/h2>\s*<p[^>]*>Chapter Summary<\/p>/;
    const epub = await parseEditedFixture('chapter-notes.epub', pattern, '');
    expect(listChapterTexts(epub)).toEqual(
      listChapterTexts(await parseFixture('chapter-notes.epub')),
    );
  });

  it('leaves its heading and notes out of its text when the heading has no class', async () => {
    const name = 'wip-layout-pre-2019.epub';
    const epub = await parseEditedFixture(name, '<h2 class="heading">', '<h2>');
    expect(listChapterTexts(epub)).toEqual(listChapterTexts(await parseFixture(name)));
  });

  it('keeps text that imitates the template', async () => {
    const html = '<h2 class="heading">One</h2><div id="endnotes1"><p>Two</p></div>';
    expect(listChapterTexts(await parseGeneratedEpub({ chapters: [{ html }] }))).toEqual([
      'One\nTwo',
    ]);
  });

  it('does not take a note that imitates the story for text', async () => {
    const chapter = { html: 'Story', notes: '<div class="userstuff2">Note</div>' };
    expect(listChapterTexts(await parseGeneratedEpub({ chapters: [chapter] }))).toEqual(['Story']);
  });
});

describe('metadata', () => {
  it.each([
    ['by Anonymous', ['Anonymous']],
    ['by Old Name [archived by <a href="/users/keeper">keeper</a>]', ['Old Name']],
    ['by <a>Salt and Ink (salt)</a>, <a>by the sea</a>', ['Salt and Ink (salt)', 'by the sea']],
    ['by A [archived by <a>keeper</a>], B [archived by <a>keeper</a>]', ['A', 'B']],
  ])('has the authors of the byline %s', async (byline, expected) => {
    const { metadata } = await parseEditedFixture(
      'one-shot.epub',
      /(class="byline">)[^]*?(<\/div>)/,
      `$1${byline}$2`,
    );
    expect(metadata.authors).toEqual(expected);
  });

  it('has the work id although only the preface states it', async () => {
    const { metadata } = await parseFixture('wip-5-chapters.epub');
    expect(unpackFixture('wip-5-chapters.epub')['content.opf']).not.toContain('959870431');
    expect(metadata.sourceWorkId).toBe('959870431');
  });

  it('has the work id of the package when the preface links to a proxy', async () => {
    const { metadata } = await parseEditedFixture(
      'wip-layout-pre-2019.epub',
      /href="https?:\/\/[^/]+/g,
      'href="http://proxy.example',
    );
    expect(metadata.sourceWorkId).toBe('959870431');
  });

  it("does not state warnings that the downloader's preferences hid", async () => {
    const { metadata } = await parseEditedFixture(
      'wip-layout-pre-2019.epub',
      /<dt>Archive Warning:[^]*?<\/dd>/,
      '',
    );
    expect(metadata).not.toHaveProperty('warnings');
  });

  it('has no work id for another site that runs the same software', async () => {
    const { metadata } = await parseEditedFixture(
      'one-shot.epub',
      /archiveofourown\.org/g,
      'other.example',
    );
    expect(metadata.sourceWorkId).toBeNull();
  });

  it('keeps a tag whole that contains a comma, a slash or an ampersand', async () => {
    const freeformTags = ['Tea, Toast & Jam', 'Hurt/Comfort | H/C'];
    expect((await parseGeneratedEpub({ metadata: { freeformTags } })).metadata).toMatchObject({
      freeformTags,
    });
  });

  it('has the most restrictive of several ratings', async () => {
    const ratings = 'Ratings:</dt><dd><a>General Audiences</a>, <a>Explicit</a></dd>';
    const { metadata } = await parseEditedFixture('one-shot.epub', /Rating:[^]*?<\/dd>/, ratings);
    expect(metadata.rating).toBe('Explicit');
  });

  it('ignores collections', async () => {
    const row = '<dt>Collections:</dt><dd><a>Winter Fest</a></dd></dl>';
    const { metadata } = await parseEditedFixture('one-shot.epub', '</dl>', row);
    expect(metadata).toEqual((await parseFixture('one-shot.epub')).metadata);
  });

  it('is complete for an old one-shot without chapter counts', async () => {
    const { metadata } = await parseFixture('one-shot-layout-2021.epub');
    expect(metadata).toMatchObject({ chaptersPublished: 1, chaptersTotal: 1, isComplete: true });
  });

  it('has the publication date as its update date when the stats give no other', async () => {
    expect((await parseFixture('minimal-metadata.epub')).metadata.updatedAt).toBe('2020-05-08');
  });

  it('has empty values for the rows that the preface omits', async () => {
    const { metadata } = await parseFixture('minimal-metadata.epub');
    expect(metadata).toMatchObject({
      summary: '',
      relationships: [],
      freeformTags: [],
      series: [],
    });
  });
});
