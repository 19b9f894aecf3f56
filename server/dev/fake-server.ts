import { ZodError } from 'zod';

import { createValidationError, HttpError } from '../src/errors';
import { DEFAULT_RECORD_LIMIT, MAX_BODY_BYTES, MAX_PUSH_BODY_BYTES } from '../src/limits';
import { FakeAuth } from './fake/fake-auth';
import { FAKE_ROUTES, type FakeReply } from './fake/fake-routes';
import { createSignInControls, type FetchFunction, type ServerControls } from './server-controls';

const FAKE_SERVER_URL = 'https://sync.tuckleaf.test';

function parseBody(text: string | undefined, maxBytes: number): unknown {
  if (text === undefined) return undefined;
  if (new TextEncoder().encode(text).length > maxBytes) {
    throw new HttpError('payload_too_large', `The request body exceeds ${maxBytes} bytes`);
  }
  return JSON.parse(text);
}

function toErrorReply(error: unknown): FakeReply {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) return createValidationError(error);
  if (error instanceof SyntaxError) return new HttpError('invalid_request', 'The body is not JSON');
  throw error;
}

/** The whole API in memory, without rate limits. It runs in Node and in a browser. */
export function createFakeServer({
  getTime = () => Date.now(),
  recordLimit = DEFAULT_RECORD_LIMIT,
} = {}): ServerControls {
  const auth = new FakeAuth(getTime, recordLimit);

  async function routeRequest(...[url, init = {}]: Parameters<FetchFunction>): Promise<FakeReply> {
    const { pathname, searchParams } = new URL(url);
    const routeName = `${init.method ?? 'GET'} ${pathname.replace(/^\/stories\/[^/]+$/, '/stories/:id')}`;
    const handleRequest = FAKE_ROUTES[routeName];
    if (!handleRequest) throw new HttpError('not_found', `No route matches ${routeName}`);
    return handleRequest({
      auth,
      getAccount: () => auth.authenticateRequest(new Headers(init.headers).get('authorization')),
      path: pathname,
      query: Object.fromEntries(searchParams),
      body: parseBody(init.body, routeName === 'POST /sync' ? MAX_PUSH_BODY_BYTES : MAX_BODY_BYTES),
      now: getTime(),
    });
  }

  const fetch: FetchFunction = async (url, init) => {
    const { statusCode: status = 200, body } = await routeRequest(url, init).catch(toErrorReply);
    return body === undefined ? new Response(null, { status }) : Response.json(body, { status });
  };

  return {
    ...createSignInControls(FAKE_SERVER_URL, fetch, auth.sentCodes),
    setTier(email, tier) {
      const account = auth.accounts.get(email);
      if (!account) return Promise.reject(new Error(`No account has the address ${email}`));
      account.setTier(tier, getTime());
      return Promise.resolve();
    },
  };
}
