import fs from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { ALL_TITLES, DAY_MS, EMAIL, QUOTE, SALT_ROAD } from './support/sample-library';
import { readStoredText } from './support/stored-data';

const OTHER_EMAIL = 'other@example.com';
const ACCOUNT_TEXTS = [EMAIL, SALT_ROAD.title, QUOTE, 'Private draft'];

async function findStoredTexts(page) {
  const storedText = await readStoredText(page);
  return ACCOUNT_TEXTS.filter((text) => storedText.includes(text));
}

async function typeDraft(library) {
  await library.getButton('Add story note').click();
  await library.getField('Story note').fill('Private draft');
}

test('a wrong code is refused beside its field', async ({ visitor, server }) => {
  await visitor.openPath('/');
  await visitor.submitEmail(EMAIL);

  await visitor
    .getField('Code')
    .fill(server.getSignInCode(EMAIL) === '000000' ? '111111' : '000000');
  await visitor.getButton('Sign in').click();

  await expect(visitor.getField('Code')).toHaveAccessibleDescription(/wrong or has expired/);
});

test('sign-in continues at the code after a reload', async ({ visitor, page, remote: _remote }) => {
  await visitor.openPath('/');
  await visitor.submitEmail(EMAIL);

  await page.reload();
  await visitor.submitCode(EMAIL);

  await expect(visitor.storyLinks).toHaveText(ALL_TITLES);
});

test('Settings counts the synced stories against the free limit', async ({ library }) => {
  await library.openPage('Settings');

  await expect(library.getText('3 / 100')).toBeVisible();
});

test('Export downloads every story', async ({ library, page }) => {
  await library.openPage('Settings');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    library.getButton('Export').click(),
  ]);

  const { stories } = JSON.parse(await fs.readFile(await download.path(), 'utf8'));
  expect(stories.map((story) => story.title).sort()).toEqual(ALL_TITLES.toSorted());
});

test('Stats states the values of its chart as text', async ({ library, page, server }) => {
  await server.setTier(EMAIL, 'unlimited');
  await library.syncNow();
  await library.openPage('Stats');

  await expect(page.getByRole('img', { name: /^Minutes per day.*: 42 minutes/ })).toBeVisible();
  await library.getText('Show as a table').click();
  await expect(page.getByRole('cell', { name: '42 min' })).toBeVisible();
});

test('Sign out removes the account from every tab and from storage', async ({
  library,
  page,
  openTab,
}) => {
  const secondTab = await openTab(`/story/${SALT_ROAD.id}`);
  await typeDraft(secondTab);
  await library.openPage('Settings');
  await expect(async () => expect(await findStoredTexts(page)).toEqual(ACCOUNT_TEXTS)).toPass();

  await library.getButton('Sign out').click();
  await library.confirmDialog('Discard and sign out');

  await expect(library.getHeading('Sign in')).toBeVisible();
  await expect(secondTab.getHeading('Sign in')).toBeVisible();
  await expect(async () => expect(await findStoredTexts(page)).toEqual([])).toPass();
});

test('Sign out removes the address from a tab that had requested a code', async ({
  visitor,
  openTab,
}) => {
  const secondTab = await openTab('/');
  await secondTab.submitEmail(EMAIL);
  await visitor.signIn(EMAIL, '/settings');

  await visitor.getButton('Sign out').click();
  await visitor.confirmDialog('Sign out');

  await expect(secondTab.getField('Email')).toBeEmpty();
});

test('a page that returns from the back-forward cache reloads', async ({ library, page }) => {
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true }))),
  ]);

  await expect(library.storyLinks).toHaveText(ALL_TITLES);
});

test('Settings leads to an unsaved note', async ({ library, page }) => {
  await library.openStory(SALT_ROAD.title);
  await typeDraft(library);
  await library.openPage('Settings');

  await page.getByRole('link', { name: 'Continue writing' }).click();

  await expect(library.getField('Story note')).toHaveValue('Private draft');
});

test('Sign out warns about unsent edits and unsaved notes', async ({ library, context }) => {
  await context.setOffline(true);
  await library.openStory(SALT_ROAD.title);
  await library.setStatus('Paused');
  await typeDraft(library);
  await library.openPage('Settings');

  await library.getButton('Sign out').click();

  await expect(library.dialog).toContainText("You'll lose 1 unsent change and 1 unsaved note");
});

test('Sign out counts a deletion that still offers Undo as unsent', async ({
  library,
  context,
}) => {
  await context.setOffline(true);
  await library.openStory(SALT_ROAD.title);
  await library.getButton('Delete story').click();
  await library.confirmDialog('Delete');
  await expect(library.getText('Story deleted')).toBeVisible();
  await library.openPage('Settings');

  await library.getButton('Sign out').click();

  await expect(library.getButton('Undo')).toBeHidden();
  await expect(library.dialog).toContainText("You'll lose 1 unsent change");
});

test('Delete account removes it from the server and the browser', async ({
  library,
  page,
  remote,
}) => {
  await library.openPage('Settings');

  await library.getButton('Delete account').click();
  await library.confirmDialog('Delete account');

  await expect(page).toHaveURL('/');
  await expect(library.getHeading('Sign in')).toBeVisible();
  await expect(remote.api.getAccount()).rejects.toMatchObject({ code: 'signed_out' });
  expect(await findStoredTexts(page)).toEqual([]);
});

test('Delete account without a connection says so and removes nothing', async ({
  library,
  context,
}) => {
  await library.openPage('Settings');
  await context.setOffline(true);

  await library.getButton('Delete account').click();
  await library.confirmDialog('Delete account');

  await expect(library.dialog.getByRole('alert')).toContainText("Couldn't reach the server");
  await library.confirmDialog('Cancel');
  await expect(library.getText('3 / 100')).toBeVisible();
});

test.describe('after the session expires with an unsent edit', () => {
  test.beforeEach(async ({ library, context, serverClock }) => {
    await context.setOffline(true);
    await library.openStory(SALT_ROAD.title);
    await library.setStatus('Finished');
    await typeDraft(library);
    serverClock.offsetMs += 400 * DAY_MS;
    await context.setOffline(false);
    await expect(library.getText(/This browser has kept 1 unsent change/)).toBeVisible();
  });

  test("the form starts with the account's email", async ({ library }) => {
    await expect(library.getField('Email')).toHaveValue(EMAIL);
  });

  test('the same account sends the edit', async ({ library, remote, server }) => {
    await library.expectAccessible();
    await library.submitEmail(EMAIL);
    await library.submitCode(EMAIL);
    await library.waitUntilSynced();

    await remote.api.requestCode(EMAIL);
    await remote.api.verifyCode(EMAIL, server.getSignInCode(EMAIL));
    const pullStatus = async () =>
      (await remote.pullRecords('story')).find(({ id }) => id === SALT_ROAD.id).status.value.status;
    await expect.poll(pullStatus).toBe('Finished');
    await expect(library.getField('Story note')).toHaveValue('Private draft');
  });

  test('another account is warned, and then gets none of the data', async ({ library, page }) => {
    await library.submitEmail(OTHER_EMAIL);
    await expect(library.getText(/removes the library of .* with 1 unsent change/)).toBeVisible();

    await library.submitCode(OTHER_EMAIL);

    await expect(library.getHeading('No synced stories yet')).toBeVisible();
    await expect(async () => expect(await findStoredTexts(page)).toEqual([])).toPass();
  });
});

test('a browser that refuses storage is told why the library cannot open', async ({
  visitor,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () =>
      Promise.reject(new DOMException('Denied', 'SecurityError'));
  });

  await visitor.openPath('/');

  await expect(visitor.getHeading("This browser can't store your library")).toBeVisible();
  await visitor.expectAccessible();
});

test('a damaged database can be reset and fetched again', async ({ library, page }) => {
  await library.openPath('/health');
  await expect(() =>
    page.evaluate(async () => {
      const entries = [await navigator.storage.getDirectory()];
      for (const entry of entries) {
        if (entry.kind === 'directory') {
          for await (const child of entry.values()) entries.push(child);
        } else if ((await entry.getFile()).size > 4_096) {
          const stream = await entry.createWritable({ keepExistingData: true });
          await stream.write({ type: 'write', position: 4_096, data: 'damaged'.repeat(100) });
          await stream.close();
        }
      }
    }),
  ).toPass();
  await library.openPath('/');

  await library.getButton("Reset this browser's copy").click();
  await library.confirmDialog('Reset');
  await expect(library.getHeading('Sign in')).toBeVisible();
  expect(await findStoredTexts(page)).toEqual([]);
  await library.submitEmail(EMAIL);
  await library.submitCode(EMAIL);

  await expect(library.storyLinks).toHaveText(ALL_TITLES);
});
