import { randomUUID } from 'node:crypto';

export const createEmail = () => `${randomUUID()}@example.test`;

export async function sendRequest(server, method, path, { body, token, headers } = {}) {
  const response = await server.fetch(server.url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json') && text !== '';
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

/** Signs in to the account of `email`, as a client with its own session and `clientId`. */
export async function signInDevice(server, email = createEmail()) {
  const { accessToken, refreshToken, account } = await server.signIn(email);
  const clientId = randomUUID();
  const send = (method, path, body) =>
    sendRequest(server, method, path, { body, token: accessToken });
  const pullPage = async (query = '') => (await send('GET', `/sync?${query}`)).body;

  async function pullRecords(since = 0) {
    const page = await pullPage(`since=${since}`);
    return page.hasMore ? [...page.records, ...(await pullRecords(page.cursor))] : page.records;
  }

  return {
    email,
    userId: account.userId,
    accessToken,
    refreshToken,
    send,
    pullPage,
    pullRecords,
    push: (...changes) => send('POST', '/sync', { clientId, changes }),
    pullType: async (type) => (await pullRecords()).filter((record) => record.type === type),
    deleteStory: (id, updatedAt) =>
      send('DELETE', `/stories/${id}?clientId=${clientId}&updatedAt=${updatedAt}`),
    getAccount: async () => (await send('GET', '/account')).body,
  };
}

export async function signInTwoDevices(server) {
  const phone = await signInDevice(server);
  return [phone, await signInDevice(server, phone.email)];
}
