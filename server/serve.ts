import type { FastifyInstance } from 'fastify';

import { createApp } from './app';
import type { Config } from './config';
import { MINUTE_MS, SECOND_MS } from './durations';
import { createBufferedLogStream } from './http/logging';
import { DEFAULT_RATE_LIMITS } from './http/rateLimits';
import { loadProviders } from './providers';
import { openPostgresStore } from './store/postgres/postgresStore';
import type { Store } from './store/store';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 15 * SECOND_MS;

function scheduleCleanup(app: FastifyInstance, store: Store): void {
  const timer = setInterval(() => {
    store
      .deleteExpiredRows(new Date())
      .catch((error: unknown) => app.log.error({ err: error }, 'deleting expired rows failed'));
  }, CLEANUP_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}

/** On a signal, finishes the requests and code deliveries in flight and lets the process exit. */
function handleShutdownSignals(app: FastifyInstance): void {
  let isClosing = false;
  // Otherwise the keep-alive connection of a request in flight would delay the shutdown.
  app.addHook('onResponse', async () => {
    if (isClosing) app.server.closeIdleConnections();
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (isClosing) return;
      isClosing = true;
      app.log.info({ signal }, 'shutting down');
      setTimeout(() => {
        app.log.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
        process.exit(1);
      }, SHUTDOWN_TIMEOUT_MS).unref();
      void app.close();
    });
  }
}

export async function startServer(config: Config, webDirectory: string): Promise<void> {
  const providers = config.PROVIDERS_MODULE ? await loadProviders(config.PROVIDERS_MODULE) : {};
  const store = await openPostgresStore(config.DATABASE_URL);
  const app = await createApp(
    {
      store,
      providers,
      rateLimits: DEFAULT_RATE_LIMITS,
      requiresPremiumForWeb: true,
      getCurrentTime: () => new Date(),
    },
    {
      log: { level: config.LOG_LEVEL, stream: createBufferedLogStream() },
      trustedProxies: config.TRUSTED_PROXIES,
      webDirectory,
    },
  );
  scheduleCleanup(app, store);
  handleShutdownSignals(app);
  await app.listen({ host: config.HOST, port: config.PORT });
}
