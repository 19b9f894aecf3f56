import fastifyPlugin from 'fastify-plugin';

/** A request that ends during shutdown would otherwise leave its keep-alive connection open. */
export const connectionDrainingPlugin = fastifyPlugin((app, _options, done) => {
  let isClosing = false;
  app.addHook('preClose', (next) => {
    isClosing = true;
    next();
  });
  app.addHook('onSend', (_request, reply, _payload, next) => {
    if (isClosing) reply.header('connection', 'close');
    next();
  });
  done();
});
