import { createApiClient, type ApiClient, type FetchFunction } from '@tuckleaf/api-client';

import { CURRENT, loadSettings, type Database } from './database';
import { createTokenStore } from './token-store';

/** Starts the background script periodically while it is set, so that the outbox is retried. */
export interface RetryAlarm {
  schedule(): Promise<unknown>;
  cancel(): Promise<unknown>;
}

export interface BackgroundContext {
  database: Database;
  fetch: FetchFunction;
  retryAlarm: RetryAlarm;
  defaultServerUrl: string | null;
}

/** A signed-in account keeps its server, even if an update changes the default. */
export async function getServerUrl({
  database,
  defaultServerUrl,
}: BackgroundContext): Promise<string | null> {
  const session = await database.get('session', CURRENT);
  return session?.serverUrl ?? (await loadSettings(database)).serverUrl ?? defaultServerUrl;
}

export async function createApi(context: BackgroundContext): Promise<ApiClient> {
  const { database, fetch } = context;
  const serverUrl = await getServerUrl(context);
  if (serverUrl === null) throw new Error('serverUrl is not set');
  return createApiClient({ serverUrl, fetch, tokenStore: createTokenStore(database) });
}
