import { startTestServer } from '@tuckleaf/api-client/dev/test-server';

import { createWork } from './support/archive-pages';
import { expectAccessible } from './support/extension';
import { expect, test } from './support/fixtures';

test('a build without a server asks for one, and refuses plain HTTP', async ({
  signedOutExtension,
}) => {
  const popup = await signedOutExtension.openPopup();
  await popup.getByLabel('Server address').fill('http://sync.example.com');
  await popup.getByRole('button', { name: 'Use this server' }).click();
  await expect(popup.getByRole('alert')).toContainText('must start with https://');
  await expectAccessible(popup);
});

test('sign-in survives the popup closing and the service worker stopping', async ({
  signedOutExtension: extension,
  server,
  email,
}) => {
  await (await extension.requestCode(server.url, email)).close();
  await extension.stopServiceWorker();

  const popup = await extension.openPopup();
  await expect(popup.getByLabel('Code')).toBeFocused();
  await popup.getByLabel('Code').fill(server.getSignInCode(email));
  await popup.keyboard.press('Enter');
  await expect(popup.getByRole('contentinfo')).toContainText(email);
});

test('a wrong code is explained beside the field', async ({
  signedOutExtension,
  server,
  email,
}) => {
  const popup = await signedOutExtension.requestCode(server.url, email);
  await popup
    .getByLabel('Code')
    .fill(server.getSignInCode(email) === '000000' ? '111111' : '000000');
  await popup.getByRole('button', { name: 'Sign in' }).click();
  await expect(popup.getByLabel('Code')).toHaveAccessibleDescription(/wrong or has expired/);
  await expectAccessible(popup);
});

test('Sign out asks first, and returns to the sign-in form', async ({ extension }) => {
  const popup = await extension.openPopup();
  await popup.getByRole('button', { name: 'Sign out' }).click();
  await expectAccessible(popup);
  await popup.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(popup.getByLabel('Email')).toBeVisible();
  await expectAccessible(popup);
});

test.describe('after the server ends a session with unsent changes', () => {
  test.beforeEach(async ({ context, extension, tab, server, otherDevice }) => {
    await tab.openChapter(createWork(), 0);
    await context.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
    await (await extension.trackWork()).close();
    await otherDevice.deleteAccount();
    await context.unroute(`${server.url}/**`);
  });

  test('signing in as another account warns about them', async ({ extension }) => {
    const popup = await extension.openPopup();
    await expect(popup.getByText('sync your changes to 1 story')).toBeVisible();
    await popup.getByLabel('Email').fill('someone-else@example.com');
    await popup.getByRole('button', { name: 'Send code' }).click();

    await expect(popup.getByText('discards the unsynced changes')).toBeVisible();
    await expectAccessible(popup);
  });

  test('the same email on another server warns about them', async ({ extension, email }) => {
    const otherServer = await startTestServer();
    try {
      const popup = await extension.openPopup();
      await popup.getByRole('button', { name: 'Change server' }).press('Enter');
      await extension.requestCode(otherServer.url, email, popup);

      await expect(popup.getByText('discards the unsynced changes')).toBeVisible();
    } finally {
      await otherServer.close();
    }
  });

  test('Sign out removes the account from the extension', async ({ extension, email }) => {
    const popup = await extension.openPopup();
    await expect(popup.getByText('Your session has ended')).toBeVisible();
    await popup.getByRole('button', { name: 'Sign out' }).press('Enter');
    await popup.getByRole('dialog').getByRole('button', { name: 'Sign out' }).press('Enter');

    await expect(popup.getByText(email)).toBeHidden();
    await expect(popup.getByLabel('Email')).toBeEmpty();
  });
});

test("a content script can use neither the popup's requests nor the extension's storage", async ({
  extension,
  tab,
}) => {
  await tab.openChapter(createWork(), 0);
  expect(
    await extension.evaluateInContentScript("chrome.runtime.sendMessage({ type: 'getOverview' })"),
  ).toMatchObject({ type: 'failure' });
  expect(await extension.evaluateInContentScript('typeof chrome.storage')).toBe('undefined');
  expect(await extension.evaluateInContentScript('indexedDB.databases()')).toEqual([]);
});

test('a malformed request is refused', async ({ extension, tab }) => {
  await tab.openChapter(createWork(), 0);
  const request = JSON.stringify({ type: 'openWork', metadata: { title: '' } });
  expect(
    await extension.evaluateInContentScript(`chrome.runtime.sendMessage(${request})`),
  ).toMatchObject({ type: 'failure' });
});
