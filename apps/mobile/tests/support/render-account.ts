import { screen, waitFor } from '@testing-library/react-native';
import { createApiClient } from '@tuckleaf/api-client';
import { createFakeServer } from '@tuckleaf/api-client/dev/fake-server';
import { answerSyncOffer, createSyncEngine, linkAccount } from '@tuckleaf/core/sync';

import { connectRemoteDevice } from './remote-device';
import { renderApp } from './render-app';
import { createTestDevice } from './test-device';

export const EMAIL = 'reader@example.com';

/** Launches the app with one story and a fake server. Signed in, it has finished its first sync. */
export async function renderAccount({
  isSignedIn = true,
  isStorySynced = true,
  tier = 'free',
  ports = {},
  serverOptions = {},
} = {}) {
  const server = createFakeServer(serverOptions);
  const remote = await connectRemoteDevice(server, EMAIL);
  await server.setTier(EMAIL, tier);
  const fetch = jest.fn(server.fetch);
  const device = createTestDevice({
    server: { defaultUrl: server.url, allowsLocalHttp: false, fetch },
    ...ports,
  });

  async function signIn(context) {
    const api = createApiClient({
      serverUrl: server.url,
      fetch: server.fetch,
      tokenStore: device.platform.tokenStore,
    });
    await api.requestCode(EMAIL);
    await linkAccount(
      context,
      server.url,
      await api.verifyCode(EMAIL, server.getSignInCode(EMAIL)),
    );
    await answerSyncOffer(context, {
      includesRecentStories: isStorySynced,
      includesNewImports: false,
    });
    await createSyncEngine(context, { api }).synchronize();
  }

  const app = await renderApp({
    device,
    files: ['wip-5-chapters.epub'],
    seed: isSignedIn ? signIn : undefined,
  });
  if (isSignedIn) {
    await waitFor(() =>
      expect(fetch).toHaveBeenCalledWith(expect.stringContaining('/sync?'), expect.anything()),
    );
  }
  const pressControl = async (name, role = 'button') =>
    app.user.press((await screen.findAllByRole(role, { name })).at(-1));

  return {
    ...app,
    storyId: app.storyIds[0],
    server,
    remote,
    fetch,
    pressControl,
    async openAccount() {
      await pressControl('Settings', 'tab');
      await pressControl(/^Account & Sync/);
    },
    async submitField(label, text) {
      const field = await screen.findByLabelText(label);
      await app.user.clear(field);
      await app.user.type(field, text, { submitEditing: true });
    },
    expectSyncedCount: (syncedStoryCount) =>
      waitFor(async () =>
        expect(await remote.api.getAccount()).toMatchObject({ syncedStoryCount }),
      ),
  };
}
