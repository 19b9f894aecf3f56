import fastifyPlugin from 'fastify-plugin';

import { deleteExpiredCredentials } from '../auth/repository';
import { checkDueSubscriptions } from '../billing/service';
import type { AppContext } from '../context';
import { MINUTE_MS } from '../limits';
import { deleteExpiredCounters } from '../rate-limits/repository';

const MAINTENANCE_INTERVAL_MS = 5 * MINUTE_MS;

declare module 'fastify' {
  interface FastifyInstance {
    runMaintenance: () => Promise<void>;
  }
}

/** Periodically deletes expired rows and checks subscriptions. Every instance may run it. */
export const maintenancePlugin = fastifyPlugin<AppContext>((app, context, done) => {
  const shutdown = new AbortController();
  let currentRun: Promise<void> | undefined;

  function logError(error: unknown): void {
    app.log.error({ err: error }, 'maintenance failed');
  }

  async function runTasks(): Promise<void> {
    await deleteExpiredCredentials(context.database, context.getTime());
    await deleteExpiredCounters(context.database, context.getTime());
    await checkDueSubscriptions(context, shutdown.signal, logError);
  }

  app.decorate('runMaintenance', async () => {
    currentRun ??= runTasks().catch(logError);
    await currentRun;
    currentRun = undefined;
  });
  const timer = setInterval(() => void app.runMaintenance(), MAINTENANCE_INTERVAL_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    shutdown.abort();
    await currentRun;
  });
  done();
});
