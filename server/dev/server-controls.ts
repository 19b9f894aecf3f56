import type { Tier } from '../src/account/schemas';
import { EmailSchema, type TokenReply } from '../src/auth/schemas';

export type FetchFunction = (
  url: string,
  init?: { method?: string; headers?: Record<string, string>; body?: string },
) => Promise<Response>;

/** What the in-memory fake and the real test server have in common. */
export interface ServerControls {
  url: string;
  fetch: FetchFunction;
  /** Returns the latest sign-in code that was sent to `email`. */
  getSignInCode: (email: string) => string;
  /** Starts a session through the sign-in routes. */
  signIn: (email: string) => Promise<TokenReply>;
  setTier: (email: string, tier: Tier) => Promise<void>;
}

export function createSignInControls(
  url: string,
  fetch: FetchFunction,
  sentCodes: Map<string, string>,
): Omit<ServerControls, 'setTier'> {
  function getSignInCode(email: string): string {
    const code = sentCodes.get(EmailSchema.parse(email));
    if (!code) throw new Error(`No sign-in code was sent to ${email}`);
    return code;
  }

  async function postJson(path: string, body: object): Promise<Response> {
    const headers = { 'content-type': 'application/json' };
    const response = await fetch(url + path, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`POST ${path} answered with status ${response.status}`);
    return response;
  }

  async function signIn(email: string): Promise<TokenReply> {
    await postJson('/auth/code', { email });
    const response = await postJson('/auth/verify', { email, code: getSignInCode(email) });
    return (await response.json()) as TokenReply;
  }

  return { url, fetch, getSignInCode, signIn };
}
