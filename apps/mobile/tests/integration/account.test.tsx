import { act, screen, waitFor } from '@testing-library/react-native';
import { findStory } from '@tuckleaf/core/stories';
import { includeStories } from '@tuckleaf/core/sync';

import { renderAccount } from '../support/render-account';

test('Sync now pulls the changes of another device', async () => {
  const app = await renderAccount();
  await app.openAccount();
  await app.remote.pushStories(2);

  await app.pressControl('Sync now');

  expect(await screen.findByText('3 / 100')).toBeOnTheScreen();
});

test('an unreachable server shows Offline, and the sync is retried', async () => {
  const app = await renderAccount();
  await app.openAccount();
  app.fetch.mockRejectedValue(new TypeError('Network request failed'));
  await app.pressControl('Sync now');
  await screen.findByText('Offline');

  app.fetch.mockImplementation(app.server.fetch);

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a change that a full account refuses is explained', async () => {
  const app = await renderAccount({ isStorySynced: false, serverOptions: { recordLimit: 0 } });
  await app.openAccount();

  await act(() => includeStories(app.context, [app.storyId]));

  expect(await screen.findByText(/didn't accept 1 change/)).toBeOnTheScreen();
});

test('an edit made offline is sent on reconnect', async () => {
  const app = await renderAccount({ isStorySynced: false });
  await app.setSystem({ isOnline: false });
  await app.pressControl(/^The Distant Harbour, by/);
  await app.pressControl('Your record', 'tab');
  await app.pressControl(/^Include in sync/, 'switch');
  await screen.findByRole('switch', { checked: true });

  await app.setSystem({ isOnline: true });

  await app.expectSyncedCount(1);
});

test('a story found by search can be turned off', async () => {
  const app = await renderAccount();
  await app.remote.pushStories(2);
  await app.openAccount();
  await app.pressControl('Sync now');
  await app.pressControl(/^Choose stories/);
  await screen.findByRole('switch', { name: /^Synced story 1/ });

  await app.submitField('Search stories', 'harbour');
  await waitFor(() => expect(screen.queryAllByText(/^Synced story \d/)).toHaveLength(0));
  await app.pressControl(/^The Distant Harbour/, 'switch');

  await app.expectSyncedCount(2);
});

test('selected stories can be included in sync', async () => {
  const app = await renderAccount({ isStorySynced: false });
  await app.pressControl('Select stories');
  await app.pressControl(/^The Distant Harbour/, 'checkbox');

  await app.pressControl('Sync');
  await app.pressControl('Include in sync');

  await app.expectSyncedCount(1);
});

test.each(['Sign out', 'Delete account'])(
  '%s removes the tokens and keeps the library',
  async (action) => {
    const app = await renderAccount();
    await app.openAccount();

    await app.pressControl(action);
    await screen.findByRole('button', { name: 'Cancel' });
    await app.pressControl(action);

    await screen.findByText(/An account is optional/);
    expect(await app.device.platform.tokenStore.loadSession()).toBeNull();
    expect(await findStory(app.context.database, app.storyId)).toMatchObject({
      syncEnabled: false,
    });
  },
);

test('Story Details links to the work when more chapters are out than the file holds', async () => {
  const app = await renderAccount();
  await app.remote.pushMetadata(app.storyId, { chaptersPublished: 7 });
  await app.setSystem({ isForeground: false });
  await app.setSystem({ isForeground: true });
  await app.pressControl(/^The Distant Harbour, by/);

  await app.pressControl(/^2 more chapters are out/, 'link');

  expect(app.device.systemLog.openedUrls).toEqual([expect.stringMatching(/\/works\/\d+$/)]);
});
