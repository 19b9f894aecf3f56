import { connectRemoteDevice } from '../support/remote-device';
import { AccountPage, EMAIL, test } from './support/account-page';
import { expect } from './support/fixtures';
import { openSecondChapter, ReaderPage, SECOND_CHAPTER, STORY_TITLE } from './support/reader-page';

test.slow();

test('a second device gets the record, note and progress of a story without its file', async ({
  app,
  page,
  openDevice,
  server,
}) => {
  const first = new AccountPage(app, server);
  await first.signIn();
  await first.returnToLibrary();
  const reader = await openSecondChapter(app);
  await expect.poll(() => reader.getProgress()).toMatchObject({ chapterIndex: 1 });
  await app.restart();
  await first.openRecord(STORY_TITLE);
  await first.getButton('Add story note').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Reread in winter');
  await first.closeSheetWith('Save note');
  await first.waitUntilSynced();

  const second = new AccountPage(await openDevice('second'), server);
  await second.signIn();
  await second.returnToLibrary();

  await expect(second.getCard(STORY_TITLE)).toContainText('File not on this device');
  await expect(second.getCard(STORY_TITLE)).toContainText(/[1-9]\d%/);
  await second.openRecord(STORY_TITLE);
  await expect(second.getText('Reread in winter')).toBeVisible();
  await second.app.expectAccessible();

  await test.step('importing the file there continues at the same chapter', async () => {
    await second.getButton('Back').click();
    await second.app.importFiles('wip-5-chapters.epub');
    const secondReader = new ReaderPage(second.app);
    await secondReader.openStory(STORY_TITLE);
    await secondReader.expectVisibleText(SECOND_CHAPTER.opening);
  });
});

async function openRecordAtLimit(app, server) {
  const remote = await connectRemoteDevice(server, EMAIL);
  const [storyId] = await remote.pushStories(100, { fandoms: ['The Glass Court'] });
  await remote.pushSession(storyId, { minutes: 42, wordsRead: 9_000 });
  const account = new AccountPage(app, server);
  await app.importFiles('wip-5-chapters.epub');
  await account.signIn("I'll pick stories myself");
  await expect(account.getText('100 / 100')).toBeVisible();
  await account.returnToLibrary();
  await account.openRecord(STORY_TITLE);
  return account;
}

test('the 101st story of a free account shows the limit, and its switch stays off', async ({
  app,
  server,
}) => {
  const account = await openRecordAtLimit(app, server);

  await account.getSwitch('Include in sync').click();

  await expect(account.getText('Free sync covers 100 stories')).toBeVisible();
  await expect(account.getSwitch('Include in sync')).not.toBeChecked();
});

test('a purchase unlocks the 101st story, and Stats on another device', async ({
  app,
  openDevice,
  server,
}) => {
  const first = await openRecordAtLimit(app, server);
  await first.getSwitch('Include in sync').click();
  await first.getButton('See Unlimited').click();
  await expect(first.getButton('Purchase')).toBeVisible();
  await app.expectAccessible();

  await first.getButton('Purchase').click();
  await expect(first.getText('You have Unlimited')).toBeVisible();
  await app.expectAccessible();
  await first.getButton('Done').click();
  await first.getSwitch('Include in sync').click();
  await expect(first.getSwitch('Include in sync')).toBeChecked();
  await first.waitUntilSynced();

  const second = new AccountPage(await openDevice('second'), server);
  await second.signIn();
  await expect(second.getText('101')).toBeVisible();
  await second.getButton('Back').click();
  await second.openTab('Stats');
  await expect(second.getText('42 min')).toBeVisible();
  await second.app.expectAccessible();
});

/** Leaves the Reader in the second chapter, after another device has reached the fourth. */
async function openReaderBehindRemote(app, server) {
  const account = new AccountPage(app, server);
  await account.signIn();
  await account.returnToLibrary();
  const reader = await openSecondChapter(app);
  await expect.poll(() => reader.getProgress()).toMatchObject({ chapterIndex: 1 });
  await account.waitUntilSynced();
  const [{ id: storyId }] = await app.queryDatabase('SELECT id FROM story');

  const remote = await connectRemoteDevice(server, EMAIL);
  await remote.pushPosition(storyId, 3);
  await app.returnToForeground();
  await expect(account.getText('Further ahead on another device')).toBeVisible();
  return { reader, remote };
}

test('the Reader offers a further position without moving the page', async ({ app, server }) => {
  const { reader } = await openReaderBehindRemote(app, server);
  await reader.expectVisibleText(SECOND_CHAPTER.opening);
  await app.expectAccessible();

  await reader.getButton('Go there').click();

  await expect.poll(() => reader.getProgress()).toMatchObject({ chapterIndex: 3, textOffset: 0 });
});

test('Stay here replaces the further position for every device', async ({ app, server }) => {
  const { reader, remote } = await openReaderBehindRemote(app, server);

  await reader.getButton('Stay here').click();

  await expect
    .poll(() => remote.pullRecords('progress'))
    .toMatchObject([{ position: { value: { chapterIndex: 1 } } }]);
});

test('every account screen and sheet is accessible', async ({ app, page, server }) => {
  const account = new AccountPage(app, server);
  async function checkSheet(buttonName) {
    await account.getButton(buttonName).click();
    await expect(account.sheet).toBeVisible();
    await app.expectAccessible();
    await account.closeSheetWith('Close');
  }
  await app.importFiles('wip-5-chapters.epub');

  await account.openTab('Stats');
  await app.expectAccessible();
  await account.chooseServer();
  await checkSheet(/^Sync server/);
  await account.openAccount();
  await app.expectAccessible();
  await account.getButton('Sign in').click();
  await app.expectAccessible();
  await account.submitEmail();
  await app.expectAccessible();
  await account.submitCode();
  await app.expectAccessible();
  await account.getButton('Start syncing').click();
  await account.waitUntilSynced();
  await expect(account.getText('Up to date')).toBeVisible();
  await app.expectAccessible();
  for (const name of [/^Choose stories/, 'Sign out', 'Delete account']) await checkSheet(name);
  await account.returnToLibrary();
  await account.getButton('Select stories').click();
  await page.getByRole('checkbox', { name: STORY_TITLE }).click();
  await checkSheet('Sync');
});
