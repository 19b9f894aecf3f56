import { startTestServer } from '@tuckleaf/api-client/dev/test-server';
import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';
import { extractText } from '@tuckleaf/epub/text';

import { buildWebApp } from '../../../web/dev/build-web-app';
import { BrowserLibrary } from '../../../web/tests/e2e/support/browser-library';
import {
  AccountPage,
  PHONE_EMAIL,
  PreviewApp,
  ReaderPage,
  servePreview,
} from '../../../web/tests/e2e/support/phone-helpers';
import {
  createWork,
  getChapterPath,
  renderBlurb,
  renderChapterPage,
  renderListingPage,
} from './support/archive-pages';
import { test as base, expect } from './support/fixtures';

/** The phone and the site wrap text differently, so their top lines start up to a line apart. */
const MAX_LINE_LENGTH = 130;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  async libraryServer({}, provide, testInfo) {
    const webDirectory = testInfo.outputPath('web');
    await buildWebApp(webDirectory);
    const server = await startTestServer({ webDirectory });
    await provide(server);
    await server.close();
  },

  async phone({ context }, provide) {
    const stopPreview = await servePreview();
    const phone = new PreviewApp(await context.newPage());
    await phone.page.setViewportSize({ width: 390, height: 844 });
    await phone.page.goto(`${process.env.PREVIEW_URL}?device=first`);
    await phone.waitForLaunch();
    await provide(phone);
    await stopPreview();
  },
});

test.describe.configure({ timeout: 300_000 });

test('reading moves from the site to the phone and back, as one story', async ({
  context,
  tab,
  signedOutExtension: extension,
  libraryServer: server,
  phone,
}) => {
  const work = createWork({ metadata: { title: 'The <b>Late</b> Ferry' } });
  const { title } = work.metadata;
  const account = new AccountPage(phone, server);
  const reader = new ReaderPage(phone);

  const passage = await test.step('read on the site', async () => {
    await extension.signIn(server, PHONE_EMAIL);
    await tab.openChapter(work, 1);
    const paragraph = await tab.scrollToParagraph(14);
    await (await extension.trackWork()).close();
    await extension.synchronize();
    return paragraph.split(' ').slice(0, 4).join(' ');
  });

  await test.step('the browser library has the story', async () => {
    const library = new BrowserLibrary(await context.newPage(), server);
    await library.signIn(PHONE_EMAIL);
    await expect(library.getStoryCard(title)).toContainText('Reading');
    await library.openStory(title);
    await expect(library.page.getByText(/^Chapter 2\b/).first()).toBeVisible();
    await expect(library.getText(work.metadata.relationships[0])).toBeVisible();
    await library.page.close();
  });

  await test.step('the phone has the story without its file', async () => {
    await phone.page.bringToFront();
    await account.signIn();
    await account.returnToLibrary();
    await expect(account.getCard(title)).toContainText('File not on this device');
  });

  await test.step('its EPUB joins that story, and opens at the passage', async () => {
    await phone.importFiles({ name: 'ferry.epub', bytes: await generateEpub(work) });
    expect(await phone.queryDatabase('SELECT title FROM story')).toEqual([{ title }]);
    await reader.openStory(title);
    await reader.expectVisibleText(passage);
  });

  await test.step("the site continues from the phone's position", async () => {
    await reader.goToChapter(work.chapters[2].title);
    await reader.turnPages(2);
    await account.waitUntilSynced();
    const { textOffset } = await reader.getProgress();

    await tab.page.bringToFront();
    await tab.servePage(getChapterPath(work, 2), renderChapterPage(work, 2));
    await tab.page.reload();
    await tab.page.getByRole('button', { name: 'Continue from chapter 3' }).click();
    await expect(async () => {
      const { chapterIndex, offsetRatio } = (await extension.describePage()).position;
      const siteOffset = offsetRatio * extractText(work.chapters[2].html).length;
      expect(chapterIndex).toBe(2);
      expect(Math.abs(textOffset - siteOffset)).toBeLessThan(MAX_LINE_LENGTH);
    }).toPass({ timeout: 15_000 });
  });

  await test.step('the phone says when the site has more chapters than its file', async () => {
    await tab.openPage(
      '/works/search',
      renderListingPage(renderBlurb(createWork({ chapterCount: 5 }))),
    );
    await expect(tab.page.getByText('2 new chapters')).toBeVisible();
    await extension.synchronize();

    await phone.page.bringToFront();
    await phone.restart();
    await account.getCard(title).click();
    await expect(account.getText('2 more chapters are out')).toBeVisible();
  });
});
