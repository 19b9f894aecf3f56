import { screen } from '@testing-library/react-native';
import { DARK_PALETTE } from '@tuckleaf/theme';

import { renderApp } from '../support/render-app';

async function openSettings(app) {
  await app.user.press(await screen.findByRole('tab', { name: 'Settings' }));
  return app;
}

it('says that the app is unofficial', async () => {
  await openSettings(await renderApp());

  expect(screen.getByText(/unofficial reader\. It is not affiliated/)).toBeOnTheScreen();
});

it('shows the version of the app', async () => {
  await openSettings(await renderApp());

  expect(screen.getByText('Tuckleaf 1.2.3')).toBeOnTheScreen();
});

it('is offered by the empty Library to someone who has records elsewhere', async () => {
  const { user } = await renderApp();

  await user.press(await screen.findByLabelText('Restore a backup or sign in'));

  expect(await screen.findByLabelText(/^Restore library/)).toBeOnTheScreen();
});

it('keeps the dark override after a restart', async () => {
  const app = await openSettings(await renderApp());
  await app.user.press(screen.getByRole('radio', { name: 'Dark' }));

  await app.restart();
  await openSettings(app);

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: DARK_PALETTE.text,
  });
});

it('shows the licence text of a font', async () => {
  const { user } = await openSettings(await renderApp());

  await user.press(screen.getByRole('button', { name: 'Licences' }));
  await user.press(await screen.findByRole('button', { name: /^Geist font/ }));

  expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
});
