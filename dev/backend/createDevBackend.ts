import fastifyCors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

import { createApp, type AppOptions } from '../../server/app';
import type { ServerContext } from '../../server/context';
import { openPostgresStore } from '../../server/store/postgres/postgresStore';
import type { Store } from '../../server/store/store';
import { createMailbox, type Mailbox } from './mailbox';
import { createMemoryStore } from './memoryStore/memoryStore';
import { checkDevReceipt } from './receipts';
import { seedStore } from './seedStore';

/** Metro serves the app from another localhost port. */
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** By default there are no rate limits, and a browser needs no Premium. */
export interface DevBackendOptions extends AppOptions, Partial<ServerContext> {
  /** Selects PostgreSQL instead of a new in-memory store. Ignored if `store` is given. */
  databaseUrl?: string;
  /** Prints each message that the mailbox receives. Defaults to `console.log`. */
  printLine?: (line: string) => void;
}

interface DevBackend {
  /** Not yet listening. Closing it also closes `store`. */
  app: FastifyInstance;
  store: Store;
  mailbox: Mailbox;
}

/** Creates the real server with stand-in providers, the test logins and the sample products. */
export async function createDevBackend(options: DevBackendOptions = {}): Promise<DevBackend> {
  const mailbox = createMailbox(options.printLine ?? console.log);
  const {
    databaseUrl,
    store = databaseUrl ? await openPostgresStore(databaseUrl) : createMemoryStore(),
    providers = {
      sendMail: mailbox.receiveMessage,
      sendSms: mailbox.receiveMessage,
      checkReceipt: checkDevReceipt,
    },
    rateLimits = {},
    requiresPremiumForWeb = false,
    getCurrentTime = () => new Date(),
  } = options;
  await seedStore(store);

  const app = await createApp(
    { store, providers, rateLimits, requiresPremiumForWeb, getCurrentTime },
    { log: { level: 'error' }, ...options },
  );
  await app.register(fastifyCors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    credentials: true,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  app.get<{ Querystring: { address?: string } }>(
    '/dev/mailbox.json',
    { schema: { hide: true } },
    async (request) => mailbox.listMessages(request.query.address),
  );
  return { app, store, mailbox };
}
