import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';

import { expect, test } from './support/fixtures';
import { openSecondChapter, ReaderPage, STORY_TITLE } from './support/reader-page';

const FILLER = '<p>The tide came in, and the tide went out again.</p>'.repeat(60);

async function openChapter(app, chapter) {
  const metadata = { title: 'Tides', sourceWorkId: '77' };
  const bytes = await generateEpub({ metadata, chapters: [chapter, { html: FILLER }] });
  const reader = new ReaderPage(app);
  await app.importFiles({ name: 'tides.epub', bytes });
  await reader.openStory('Tides');
  await reader.goToChapter('Chapter 1');
  return reader;
}

test('applies Night, 24 pt and scroll mode at once, and keeps them after a restart', async ({
  app,
}) => {
  const reader = await openSecondChapter(app);
  async function expectSettings() {
    await expect(reader.frame.locator('html')).toHaveAttribute('data-theme', 'night');
    await expect(reader.frame.locator('html')).toHaveAttribute('data-mode', 'scroll');
    await expect(reader.text.getByText('It would have been strange').first()).toHaveCSS(
      'font-size',
      '24px',
    );
  }

  const sheet = await reader.openSheet('Display');
  await sheet.getByRole('radio', { name: 'Night' }).click();
  await reader.setSlider('Size', 0.6);
  await sheet.getByRole('radio', { name: 'Scroll' }).click();
  await expectSettings();

  await app.restart();
  await reader.openStory(STORY_TITLE);
  await expectSettings();
});

test('shows markup in a chapter title as text', async ({ app, page }) => {
  const title = '<img src=x> & <b>bold</b>';

  await openChapter(app, { title, html: FILLER });

  await expect(page.getByRole('heading', { name: title })).toHaveText(`1. ${title}`);
});

test("follows a footnote link to the work's own address inside the story, and returns", async ({
  app,
}) => {
  const link = '<p>High water.<a href="https://archiveofourown.org/works/77#note1">[1]</a></p>';
  const reader = await openChapter(app, { html: `${link}${FILLER}<p id="note1">Twice a day.</p>` });

  await reader.text.getByRole('link', { name: '[1]' }).tap();
  await reader.expectVisibleText('Twice a day.');
  await reader.getButton('Return to my place').click();

  await reader.expectVisibleText('High water.');
  expect((await app.getSystemLog()).openedUrls).toEqual([]);
});

test('asks before opening an external link', async ({ app, page }) => {
  const url = 'https://example.com/playlist';
  const reader = await openChapter(app, { html: `<p><a href="${url}">Playlist</a></p>` });

  await reader.text.getByRole('link', { name: 'Playlist' }).tap();
  await expect(page.getByText(url)).toBeVisible();
  await app.expectAccessible();
  expect((await app.getSystemLog()).openedUrls).toEqual([]);

  await reader.getButton('Open link').click();
  expect((await app.getSystemLog()).openedUrls).toEqual([url]);
});

test('enlarges an illustration', async ({ app, page }) => {
  const reader = new ReaderPage(app);
  await app.setSystem({ isScreenReaderEnabled: true });
  await app.importFiles('images.epub');
  await reader.openStory('The Crooked Garden');
  await reader.getButton('Next chapter').click();

  await reader.text.getByAltText('Large embedded image').click();
  const image = page.getByRole('dialog', { name: 'Image' }).getByLabel('Large embedded image');
  await expect(image).toBeVisible();
  await app.expectAccessible();
  await reader.getButton('Zoom in').click();

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(700);
});
