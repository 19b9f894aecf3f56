import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '../../src/native/billing';
import { EMAIL, renderAccount } from '../support/render-account';

async function renderUpgrade(options = {}) {
  const app = await renderAccount(options);
  await app.pressControl('Stats', 'tab');
  await app.pressControl('See Unlimited');
  return app;
}

test('a month has a chart per day and per week, each with a text alternative', async () => {
  const app = await renderAccount({ tier: 'unlimited' });
  await app.remote.pushSession(app.storyId, { minutes: 42, wordsRead: 9_000 });

  await app.pressControl('Stats', 'tab');
  await app.pressControl('Month', 'radio');

  expect(
    await screen.findByRole('img', { name: /^Minutes per week\. Week of .+ minute/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Minutes per day\. .+ minute/ })).toBeOnTheScreen();
  expect(screen.getByText('9,000')).toBeOnTheScreen();
});

test('Stats explains the upgrade when the server says that the subscription has ended', async () => {
  const app = await renderAccount({ tier: 'unlimited' });
  await app.server.setTier(EMAIL, 'free');

  await app.pressControl('Stats', 'tab');

  expect(await screen.findByText('Stats come with Unlimited')).toBeOnTheScreen();
});

test('Stats says when the device is offline', async () => {
  const app = await renderAccount({ tier: 'unlimited' });
  await app.setSystem({ isOnline: false });

  await app.pressControl('Stats', 'tab');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('a build without billing says so, and offers no purchase', async () => {
  await renderUpgrade({ ports: { billing: unavailableBilling } });

  expect(await screen.findByText('Purchases are not available in this build')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /purchase/i })).not.toBeOnTheScreen();
});

test('Restore unlocks an earlier purchase', async () => {
  const app = await renderUpgrade();
  await app.device.platform.billing.purchase();

  await app.pressControl('Restore purchase');

  expect(await screen.findByText('You have Unlimited')).toBeOnTheScreen();
});

test('Restore says when there is no purchase', async () => {
  const app = await renderUpgrade();

  await app.pressControl('Restore purchase');

  expect(await screen.findByRole('alert')).toHaveTextContent(/no purchase to restore/);
});

test('a purchase that did not reach the server is redeemed at the next launch', async () => {
  const app = await renderAccount();
  await app.device.platform.billing.purchase();

  await app.restart();
  await app.openAccount();

  expect(await screen.findByText('Signed in · Unlimited')).toBeOnTheScreen();
});
