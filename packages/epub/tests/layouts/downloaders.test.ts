import { describe, expect, it } from 'vitest';

import {
  listChapterTexts,
  listSectionNames,
  parseEditedFixture,
  parseFiles,
  parseFixture,
  prependPage,
  replaceInFiles,
  unpackFixture,
} from '../support/books';

describe('a FanFicFare file', () => {
  const NAME = 'wip-layout-fanficfare.epub';
  const NOTES_CONTAINER_PATTERN = /<div class="fff_chapter_notes[^>]*>([^]*?)<\/div>/g;

  it('is the archive work that its package names, even without a title page', async () => {
    const { metadata, chapters } = await parseEditedFixture(
      NAME,
      /<itemref idref="title_page"[^>]*>/,
      '',
    );
    expect(metadata).toMatchObject({ sourceWorkId: '959870431', updatedAt: '2017-10-21' });
    expect(chapters).toHaveLength(5);
  });

  it('has no work id when it comes from another site', async () => {
    const { metadata } = await parseEditedFixture(NAME, /archiveofourown\.org/g, 'stories.example');
    expect(metadata.sourceWorkId).toBeNull();
  });

  it('does not state a total of chapters', async () => {
    expect((await parseFixture(NAME)).metadata).not.toHaveProperty('chaptersTotal');
  });

  it('takes a date from the package when the title page has another format', async () => {
    const { metadata } = await parseEditedFixture(NAME, '</b> 2017-09-23', '</b> 23 Sep 2017');
    expect(metadata.publishedAt).toBe('2017-09-23');
  });

  it('keeps a tag with a comma whole when it is also a subject', async () => {
    const files = replaceInFiles(unpackFixture(NAME), /Road Trips/g, 'Roads, Rivers');
    expect((await parseFiles(files)).metadata.freeformTags).toContain('Roads, Rivers');
  });

  it('ignores a label inside the summary', async () => {
    const { metadata } = await parseEditedFixture(
      NAME,
      '<p>Something close to wonder',
      '<p><b>Fandom:</b> No',
    );
    expect(metadata.fandoms).toEqual(['Wrenfield Meridian (Webcomic)']);
  });

  it('reads a title page that is a table', async () => {
    const row = '<table><tr><td>$1</td><td>$2</td></tr></table>';
    const { metadata } = await parseEditedFixture(NAME, /(<b>\w+:<\/b>)([^]*?)<br \/>/g, row);
    expect(metadata).toEqual((await parseFixture(NAME)).metadata);
  });

  it('reads a summary that spans both columns of a table', async () => {
    const row = '<table><tr><td colspan="2">$1</td></tr></table>';
    const { metadata } = await parseEditedFixture(NAME, /(<b>Summary:[^]*?)<br \/>/, row);
    expect(metadata.summary).toBe((await parseFixture(NAME)).metadata.summary);
  });

  it('reads additional series', async () => {
    const lines = '<b>Additional Series:</b> Fog [1]<br/><b>Additional Series:</b> Rain [3]<br/>';
    const { metadata } = await parseEditedFixture(NAME, '<b>Category:', `${lines}$&`);
    expect(metadata.series.slice(1)).toEqual([
      { name: 'Fog', part: 1 },
      { name: 'Rain', part: 3 },
    ]);
  });

  it('reads the optional total of chapters', async () => {
    const line = '<b>Chapters/Total Chapters:</b> 5/9<br/>';
    const { metadata } = await parseEditedFixture(NAME, '<b>Words:', `${line}$&`);
    expect(metadata.chaptersTotal).toBe(9);
  });

  it('does not state a kind of tag that the title page leaves out', async () => {
    const { metadata } = await parseEditedFixture(NAME, /<b>Warnings:.*/, '');
    expect(metadata).not.toHaveProperty('warnings');
  });

  it('takes its tags from the subjects when the labels are translated', async () => {
    const { metadata } = await parseEditedFixture(NAME, /<b>\w+:/g, '<b>Feld:');
    expect(metadata.freeformTags).toContain('Road Trips');
  });

  it('leaves out of the text the notes that old versions put in no container', async () => {
    const epub = await parseEditedFixture(NAME, NOTES_CONTAINER_PATTERN, '$1');
    expect(listChapterTexts(epub)).toEqual(listChapterTexts(await parseFixture(NAME)));
  });

  it('keeps bold text and quotations in the text of a story from another site', async () => {
    const files = replaceInFiles(unpackFixture(NAME), /archiveofourown\.org/g, 'stories.example');
    const { chapters } = await parseFiles(replaceInFiles(files, NOTES_CONTAINER_PATTERN, '$1'));
    expect(chapters[1].text).toMatch(/^Notes for the Chapter:\nPosted in a hurry/);
  });

  it('does not count its cover, contents and log pages as chapters', async () => {
    const files = ['log_page', 'toc_page', 'cover'].reduce(
      (previousFiles, name) => prependPage(previousFiles, `${name}.xhtml`, '<p>Page</p>'),
      unpackFixture(NAME),
    );
    expect(listChapterTexts(await parseFiles(files))).toEqual(
      listChapterTexts(await parseFixture(NAME)),
    );
  });

  it('is unreadable when it has only metadata', async () => {
    const parsing = parseEditedFixture(NAME, /<itemref idref="file[^>]*>/g, '');
    await expect(parsing).rejects.toMatchObject({ code: 'unreadable' });
  });
});

describe('a FicHub file', () => {
  const NAME = 'wip-layout-fichub.epub';

  it('has its introduction and contents as front matter', async () => {
    expect(listSectionNames(await parseFixture(NAME)).slice(0, 3)).toEqual([
      'front: Introduction',
      'front: Contents',
      'chapter: The Last Signal',
    ]);
  });

  it.each(['rating', 'warnings', 'fandoms', 'characters', 'series', 'language', 'chaptersTotal'])(
    'does not state %s',
    async (field) => {
      expect((await parseFixture(NAME)).metadata).not.toHaveProperty(field);
    },
  );

  it('reads the line of its source site', async () => {
    const line =
      '<p>Rated: Fiction T - Language: Spanish - Characters: [Ana R., Bo] Cy - Favs: 2</p>';
    const { metadata } = await parseEditedFixture(NAME, '<p>Original source', `${line}$&`);
    expect(metadata).toMatchObject({
      rating: 'Fiction T',
      language: 'Español',
      characters: ['Ana R.', 'Bo', 'Cy'],
    });
  });

  it('does not take a rating from the summary', async () => {
    const { metadata } = await parseEditedFixture(NAME, '<p>Status:', '<p>Rated: T for fog</p>$&');
    expect(metadata).not.toHaveProperty('rating');
  });

  it('ignores a line of the summary that resembles a field', async () => {
    const { metadata } = await parseEditedFixture(NAME, '<p>Status:', '<p>Words: 3</p>$&');
    expect(metadata.words).toBe(5_530);
  });
});

it('does not give an anthology the identity of its first work', async () => {
  const contributor = '<dc:contributor>epubmerge</dc:contributor></metadata>';
  const { metadata } = await parseEditedFixture('one-shot.epub', '</metadata>', contributor);
  expect(metadata.sourceWorkId).toBeNull();
});
