import type { paths } from '../generated/openapi';
import { ApiError } from './api-error';
import type { ErrorReply } from './types';

const REQUEST_TIMEOUT_MS = 10_000;
const ERROR_CODE_PATTERN = /^[a-z_]+$/;

/** The part of the standard `fetch` that the client uses. */
export type FetchFunction = (
  url: string,
  init: {
    method: string;
    headers: Record<string, string>;
    body?: string;
    redirect: 'error';
    signal: AbortSignal;
  },
) => Promise<{ ok: boolean; status: number; text(): Promise<string> }>;

type JsonOf<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

/** A request for one operation of `openapi.json`, typed by its path and method. */
export interface ApiRequest<Path extends keyof paths, Method extends HttpMethod> {
  method: Method;
  path: Path;
  /** Replaces `{id}` in `path`. */
  id?: string;
  query?: paths[Path][Method] extends { parameters: { query?: infer Query } } ? Query : never;
  body?: paths[Path][Method] extends { requestBody?: infer Message } ? JsonOf<Message> : never;
}

export type HttpMethod = 'get' | 'post' | 'delete';
export type ApiPath = keyof paths;
export type ApiReply<
  Path extends ApiPath,
  Method extends HttpMethod,
> = paths[Path][Method] extends { responses: { 200: infer Message } } ? JsonOf<Message> : undefined;

export type SendRequest = <Path extends ApiPath, Method extends HttpMethod>(
  request: ApiRequest<Path, Method>,
  accessToken?: string,
) => Promise<ApiReply<Path, Method>>;

/** Hermes has no complete `URLSearchParams`. */
function encodeQuery(query: object): string {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** A gateway, or Fastify during a shutdown, has a status text such as "Bad Gateway" in `error`. */
function isErrorReply(body: unknown): body is ErrorReply {
  if (typeof body !== 'object' || body === null) return false;
  return 'message' in body && 'error' in body && ERROR_CODE_PATTERN.test(String(body.error));
}

export function createTransport(serverUrl: string, fetch: FetchFunction): SendRequest {
  /** The timeout covers the reply's body too. */
  async function fetchJson(
    url: string,
    init: Pick<Parameters<FetchFunction>[1], 'method' | 'headers' | 'body'>,
  ) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(url, { ...init, redirect: 'error', signal: controller.signal });
      const text = await response.text();
      const body: unknown = response.status === 204 ? undefined : JSON.parse(text);
      return { response, body };
    } catch (cause) {
      throw new ApiError('offline', `No JSON reply from ${serverUrl}`, { cause });
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return async <Path extends ApiPath, Method extends HttpMethod>(
    request: ApiRequest<Path, Method>,
    accessToken?: string,
  ) => {
    const path = request.path.replace('{id}', encodeURIComponent(request.id ?? ''));
    const headers: Record<string, string> = {};
    if (accessToken) headers.authorization = `Bearer ${accessToken}`;
    if (request.body) headers['content-type'] = 'application/json';

    const { response, body } = await fetchJson(
      serverUrl + path + encodeQuery(request.query ?? {}),
      {
        method: request.method.toUpperCase(),
        headers,
        body: request.body ? JSON.stringify(request.body) : undefined,
      },
    );
    if (response.ok) return body as ApiReply<Path, Method>;
    if (isErrorReply(body)) throw new ApiError(body.error, body.message, { reply: body });
    throw new ApiError(
      'offline',
      `Status ${response.status} from ${serverUrl} is not an API reply`,
    );
  };
}
