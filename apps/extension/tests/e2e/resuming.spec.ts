import { extractText } from '@tuckleaf/epub/text';

import {
  createWork,
  getChapterPath,
  getWorkPath,
  renderChapterPage,
  renderEntireWorkPage,
} from './support/archive-pages';
import { expectAccessible } from './support/extension';
import { expect, test } from './support/fixtures';

test.use({ hasManualClock: true });

const work = createWork();
const chapterText = extractText(work.chapters[2].html);
const paragraphs = chapterText.split('\n');
const passage = paragraphs[15];

test.beforeEach(async ({ extension: _signedIn, otherDevice, tab }) => {
  await otherDevice.addStories(work.metadata);
  await otherDevice.setPosition(
    work.metadata,
    2,
    chapterText.indexOf(passage) / chapterText.length,
  );
  await tab.servePage(getChapterPath(work, 2), renderChapterPage(work, 2));
});

test("a chapter opens at the other device's passage, with its URL unchanged", async ({
  tab,
  page,
}) => {
  await tab.openChapter(work, 2);
  await expect.poll(() => tab.getDistanceFromTop(passage)).toBeLessThan(10);
  expect(page.url()).toBe(tab.requestedUrls[0]);
});

test('the entire work opens at the passage', async ({ tab }) => {
  await tab.openPage(getWorkPath(work), renderEntireWorkPage(work));
  await expect.poll(() => tab.getDistanceFromTop(passage)).toBeLessThan(10);
});

test('an earlier chapter offers the passage', async ({ tab, page }) => {
  await tab.openChapter(work, 0);
  const button = page.getByRole('button', { name: 'Continue from chapter 3' });
  await expect(button).toBeVisible();
  await expectAccessible(page, 'tuckleaf-prompt');
  await button.click();
  await expect.poll(() => tab.getDistanceFromTop(passage)).toBeLessThan(10);
});

test.describe('on a return to the tab', () => {
  test('a passage that is on screen is not offered', async ({ extension, tab, page }) => {
    await tab.openChapter(work, 2);
    await tab.read(1, -100);
    await tab.notifyVisible();
    await extension.synchronize();
    await expect(page.locator('tuckleaf-prompt')).toHaveCount(0);
  });

  test('a dismissed offer is not repeated', async ({ extension, tab, page }) => {
    await tab.openChapter(work, 0);
    await page.getByRole('button', { name: 'Dismiss' }).click();
    await tab.notifyVisible();
    await extension.synchronize();
    await expect(page.locator('tuckleaf-prompt')).toHaveCount(0);
  });

  test('reading on another device is offered', async ({ tab, page, otherDevice }) => {
    await tab.openChapter(work, 2);
    await tab.read(1);
    await otherDevice.setPosition(work.metadata, 2, 0.95);
    await tab.notifyVisible();
    await expect(page.getByRole('button', { name: 'Continue from chapter 3' })).toBeVisible();
  });
});

test("after a finished chapter, the popup continues at the next one's text", async ({
  extension,
  tab,
  otherDevice,
}) => {
  await otherDevice.setPosition(work.metadata, 1, 1);
  await tab.openChapter(work, 0);
  const popup = await extension.openPopup();
  await popup.getByRole('button', { name: 'Continue from chapter 3' }).click();
  await expect.poll(() => tab.getDistanceFromTop(paragraphs[0])).toBeLessThan(10);
});

test("a link to the end notes keeps the reader's target", async ({ tab, page }) => {
  await tab.openPage(`${getChapterPath(work, 2)}#chapter_3_endnotes`, renderChapterPage(work, 2));
  await tab.read(1);
  await expect(page.getByText("The chapter's end notes.")).toBeInViewport();
});

test('Read from here moves the position back on every device', async ({
  extension,
  tab,
  otherDevice,
}) => {
  await tab.openChapter(work, 0);
  const popup = await extension.openPopup();
  await popup.getByRole('button', { name: 'Read from here' }).click();
  await expectAccessible(popup);
  await popup.getByRole('button', { name: 'Move my place' }).click();
  await expect
    .poll(() => otherDevice.getPosition(work.metadata))
    .toMatchObject({ chapterIndex: 0, offsetRatio: 0 });
});
