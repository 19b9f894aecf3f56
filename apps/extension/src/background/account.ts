import type { Overview } from '../messages/replies';
import { createApi, getServerUrl, type BackgroundContext } from './context';
import { CURRENT, loadOutbox, loadSettings, updateSettings } from './database';

/** After this long the code has expired, so the popup starts again from the email address. */
const PENDING_SIGN_IN_TIMEOUT_MS = 15 * 60_000;

export async function getOverview(context: BackgroundContext): Promise<Overview> {
  const { database } = context;
  const { isPaused = false, pendingSignIn } = await loadSettings(database);
  const session = await database.get('session', CURRENT);
  const { account, entries } = await loadOutbox(database);
  const refusedStoryCount = entries.filter((entry) => entry.refusalReason).length;
  const isAwaitingCode =
    pendingSignIn && Date.now() - pendingSignIn.requestedAt < PENDING_SIGN_IN_TIMEOUT_MS;
  return {
    serverUrl: await getServerUrl(context),
    email: session?.email ?? null,
    pendingEmail: isAwaitingCode ? pendingSignIn.email : null,
    expiredAccount:
      account && !session ? { email: account.email, serverUrl: account.serverUrl } : null,
    isPaused,
    hasSyncFailed: account?.hasSyncFailed ?? false,
    queuedStoryCount: entries.length - refusedStoryCount,
    refusedStoryCount,
  };
}

export async function requestCode(context: BackgroundContext, email: string): Promise<void> {
  const api = await createApi(context);
  await api.requestCode(email);
  await updateSettings(context.database, { pendingSignIn: { email, requestedAt: Date.now() } });
}

export async function verifyCode(
  context: BackgroundContext,
  email: string,
  code: string,
): Promise<void> {
  const api = await createApi(context);
  await api.verifyCode(email, code);
  await updateSettings(context.database, { pendingSignIn: undefined });
}

/** Removes the account's data from this browser, including changes that are still unsent. */
export async function signOut(context: BackgroundContext): Promise<void> {
  const transaction = context.database.transaction(['account', 'entries'], 'readwrite');
  await Promise.all([
    transaction.objectStore('account').clear(),
    transaction.objectStore('entries').clear(),
    transaction.done,
  ]);
  const api = await createApi(context);
  await api.signOut();
}
