/** A network that loses requests and replies, repeats requests later, and uses any instance. */
export function createUnreliableNetwork(server, random) {
  const delayedRequests = [];
  const send = (url, { method, headers, body }) =>
    server.fetch(url.replace(server.url, random.pickItem(server.urls)), { method, headers, body });

  return {
    send,

    async sendUnreliably(url, init) {
      if (init.method !== 'GET' && random.nextBoolean(0.2)) delayedRequests.push([url, init]);
      if (random.nextBoolean(0.08)) throw new TypeError('The request was lost');
      const response = await send(url, init);
      if (random.nextBoolean(0.88)) return response;
      await response.text();
      throw new TypeError('The reply was lost');
    },

    async deliverDelayedRequest() {
      if (delayedRequests.length === 0) return;
      const [[url, init]] = delayedRequests.splice(
        random.nextInteger(0, delayedRequests.length - 1),
        1,
      );
      await (await send(url, init)).text();
    },
  };
}
