import path from 'node:path';

import sharp from 'sharp';

import { expect, test } from '../e2e/support/fixtures';
import { LibraryPage } from '../e2e/support/library-page';
import { ReaderPage } from '../e2e/support/reader-page';

const OUTPUT_PATH = path.resolve(__dirname, '../../../../docs/images/phone.png');
const TITLE = 'A Light Left On';

test.use({ deviceScaleFactor: 1.5 });

test("writes the README's picture", async ({ app, page }) => {
  const library = new LibraryPage(app);
  const reader = new ReaderPage(app);
  async function captureScreen(colorScheme) {
    await page.emulateMedia({ colorScheme });
    await app.waitForStableScreen();
    return page.screenshot();
  }

  await app.importFiles('wip-5-chapters.epub');
  await app.loadDemoStories();
  await page.getByRole('textbox').fill(TITLE);
  await reader.openStory(TITLE);
  await reader.goToChapter('Chapter 2');
  const sentences = (await reader.getVisibleText()).match(/(?<=[.”] )[A-Z][^.“”]{30,}\./g);
  for (const [index, color] of ['Yellow', 'Blue'].entries()) {
    await reader.selectText(sentences[index * 2]);
    await reader.getButton(new RegExp(`^${color} highlight`)).click();
    await expect(page.getByRole('toolbar', { name: 'Selected text' })).toBeHidden();
  }
  const readerImage = await captureScreen('light');

  await app.restart();
  await app.importFiles('wip-chapter-edited.epub');
  await library.getButton(/^Import finished/).click();
  await library.getButton(/^What changed/).click();
  await library.getButton(/^Chapter 2.*Edited/).click();
  await expect(page.getByText('receive', { exact: true })).toBeVisible();
  const changesImage = await captureScreen('dark');

  await app.restart();
  await expect(library.getCard(TITLE)).toBeVisible();
  const libraryImage = await captureScreen('dark');

  await library.getButton('Filter').click();
  await page.getByRole('checkbox', { name: /^Teen And Up/ }).click();
  await page.getByRole('radio', { name: 'Exclude' }).click();
  await page.getByRole('checkbox', { name: /^Major Character Death/ }).click();
  const filterImage = await captureScreen('light');

  await app.restart();
  await library.getCard(TITLE).click();
  const detailsImage = await captureScreen('dark');

  const images = [libraryImage, filterImage, detailsImage, readerImage, changesImage];
  await sharp(images, { join: { across: images.length, shim: 24, background: '#8c8890' } })
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
});
