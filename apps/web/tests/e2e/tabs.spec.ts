import { expect, test } from './support/fixtures';
import {
  ALL_TITLES,
  createStoryChange,
  DAY_MS,
  EMAIL,
  KETTLE,
  SALT_ROAD,
} from './support/sample-library';

const STORY_PATH = `/story/${SALT_ROAD.id}`;

test('three tabs edit at once, and each shows every edit without the server', async ({
  library,
  openTab,
  context,
}) => {
  await library.openStory(SALT_ROAD.title);
  const tabs = [library, ...(await Promise.all([openTab(STORY_PATH), openTab(STORY_PATH)]))];
  for (const tab of tabs) await tab.waitUntilSynced();
  await context.setOffline(true);

  await Promise.all(tabs.map((tab, index) => tab.addPersonalTag(`tab ${index}`)));

  for (const tab of tabs) {
    await expect(tab.getButton(/^Remove tag/)).toHaveText(['tab 0', 'tab 1', 'tab 2']);
  }
});

test('a tab takes over the database and the unsent edits of a tab that closes', async ({
  library,
  openTab,
  context,
  remote,
}) => {
  const secondTab = await openTab(STORY_PATH);
  await secondTab.waitUntilSynced();
  await context.setOffline(true);
  await library.openStory(SALT_ROAD.title);
  await library.addPersonalTag('before closing');

  await library.page.close();
  await secondTab.addPersonalTag('after closing');
  await context.setOffline(false);

  await expect.poll(() => remote.pullRecords('storyTag')).toHaveLength(2);
});

test('a tab completes a first sync that another tab was closed during', async ({
  visitor,
  openTab,
  server,
  remote,
}) => {
  await server.setTier(EMAIL, 'unlimited');
  for (let batchIndex = 0; batchIndex < 4; batchIndex += 1) {
    await remote.sync.pushChanges(
      Array.from({ length: 250 }, () => createStoryChange({ title: 'Filler' })),
    );
  }
  const [secondTab] = await Promise.all([openTab('/'), visitor.openPath('/')]);
  await visitor.submitEmail(EMAIL);
  await visitor.submitCode(EMAIL);
  await visitor.storyLinks.first().waitFor();

  await visitor.page.close();

  await expect(secondTab.getText('1,003 stories')).toBeVisible();
});

test('signing in opens the library in every tab', async ({ visitor, openTab, remote: _remote }) => {
  const secondTab = await openTab('/');

  await visitor.signIn(EMAIL);

  await expect(secondTab.storyLinks).toHaveText(ALL_TITLES);
});

test('tabs that refresh an expired access token together stay signed in', async ({
  library,
  openTab,
  serverClock,
  remote,
}) => {
  const tabs = [library, await openTab('/'), await openTab('/')];
  for (const tab of tabs) await tab.waitUntilSynced();
  await library.server.setTier(EMAIL, 'unlimited');
  await library.syncNow();
  serverClock.offsetMs += DAY_MS;

  await Promise.all(tabs.map((tab) => tab.openPage('Stats')));

  const { minutes } = await remote.api.getStats({ range: 'week', timeZone: 'UTC' });
  for (const tab of tabs) {
    await expect(tab.page.getByRole('definition').first()).toHaveText(String(minutes));
  }
});

test('unsaved notes in two tabs are both kept', async ({ library, openTab }) => {
  await library.openStory(KETTLE.title);
  const secondTab = await openTab(STORY_PATH);
  for (const [tab, body] of [
    [secondTab, 'Second draft'],
    [library, 'First draft'],
  ]) {
    await tab.getButton('Add story note').click();
    await tab.getField('Story note').fill(body);
  }

  await Promise.all([library.page.reload(), secondTab.page.reload()]);

  await expect(library.getField('Story note')).toHaveValue('First draft');
  await expect(secondTab.getField('Story note')).toHaveValue('Second draft');
});
