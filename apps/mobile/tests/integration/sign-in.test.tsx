import { screen } from '@testing-library/react-native';

import { EMAIL, renderAccount } from '../support/render-account';

async function renderSignIn(options = {}) {
  const app = await renderAccount({ isSignedIn: false, ...options });
  await app.openAccount();
  await app.pressControl('Sign in');
  return app;
}

async function submitCredentials(app) {
  await app.submitField('Email address', EMAIL);
  await screen.findByLabelText('6-digit code');
  await app.submitField('6-digit code', app.server.getSignInCode(EMAIL));
}

test('signed out, the app makes no request', async () => {
  const app = await renderAccount({ isSignedIn: false });

  await app.pressControl('Stats', 'tab');
  await app.openAccount();
  await app.setSystem({ isOnline: false, isForeground: false });
  await app.setSystem({ isOnline: true, isForeground: true });

  expect(app.fetch).not.toHaveBeenCalled();
});

test('sign-in says that it is not an archive login', async () => {
  await renderSignIn();

  expect(await screen.findByText(/not your archive login/)).toBeOnTheScreen();
});

test('an invalid email address is refused beside its field', async () => {
  const app = await renderSignIn();

  await app.submitField('Email address', 'reader');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test('a wrong code is refused beside its field', async () => {
  const app = await renderSignIn();
  await app.submitField('Email address', EMAIL);
  await screen.findByLabelText('6-digit code');

  await app.submitField(
    '6-digit code',
    app.server.getSignInCode(EMAIL) === '000000' ? '111111' : '000000',
  );

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong/);
});

test('stories are uploaded once the offer is accepted, and not before', async () => {
  const app = await renderSignIn();
  await submitCredentials(app);
  await screen.findByRole('switch', { name: /^Include 1 story/ });
  await app.expectSyncedCount(0);

  await app.pressControl('Start syncing');

  await app.expectSyncedCount(1);
  expect(await screen.findByText('1 / 100')).toBeOnTheScreen();
});

test('a release without a server asks for an HTTPS address first', async () => {
  const server = { defaultUrl: null, allowsLocalHttp: false, fetch: jest.fn() };
  const app = await renderSignIn({ ports: { server } });

  await app.submitField('Server address', 'http://localhost');

  expect(await screen.findByRole('alert')).toHaveTextContent(/must start with https/);
});

async function renderEndedSession() {
  const app = await renderAccount();
  await app.openAccount();
  app.fetch.mockImplementation(async () =>
    Response.json({ error: 'unauthorized', message: '' }, { status: 401 }),
  );
  await app.pressControl('Sync now');
  await screen.findByText(/to carry on syncing/);
  return app;
}

test('after the server has ended the session, the app makes no request', async () => {
  const app = await renderEndedSession();
  app.fetch.mockClear();

  await app.setSystem({ isOnline: false, isForeground: false });
  await app.setSystem({ isOnline: true, isForeground: true });
  await app.pressControl('Sign in');
  await screen.findByLabelText('Email address');

  expect(app.fetch).not.toHaveBeenCalled();
});

test('staying signed out ends the prompt to sign in again', async () => {
  const app = await renderEndedSession();

  await app.pressControl('Stay signed out');
  await app.pressControl('Sign out');

  expect(await screen.findByText(/An account is optional/)).toBeOnTheScreen();
});

test('a session that the server has ended resumes on sign-in', async () => {
  const app = await renderEndedSession();

  app.fetch.mockImplementation(app.server.fetch);
  await app.pressControl('Sign in');
  await submitCredentials(app);

  expect(await screen.findByText('1 / 100')).toBeOnTheScreen();
});
