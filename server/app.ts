import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import * as accountHandlers from './account/handlers';
import * as authHandlers from './auth/handlers';
import { findProduct } from './barcodes/handlers';
import type { ServerContext } from './context';
import { SECOND_MS } from './durations';
import * as friendHandlers from './friends/handlers';
import { inviteFriend, respondToInvite } from './friends/invite';
import { ApiError, handleError } from './http/errors';
import { checkHealth } from './http/health';
import { createLoggerOptions, SingleLineLogController, type LogOptions } from './http/logging';
import { registerOpenApi } from './http/openApi';
import { registerRoutes, type RouteHandlers } from './http/route';
import { redeemReceipt } from './premium/handlers';
import { pullRecords } from './sync/pull';
import { pushRecords } from './sync/push';
import { registerSecurityHeaders } from './web/securityHeaders';
import { registerWebApp } from './web/webApp';

/** The time that a client has to send its whole request. */
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** A smaller reply fits in TCP's initial window, so compressing it would save no round trip. */
const MIN_COMPRESSED_BYTES = 8192;

const HANDLERS: RouteHandlers = {
  ...authHandlers,
  ...accountHandlers,
  ...friendHandlers,
  inviteFriend,
  respondToInvite,
  pushRecords,
  pullRecords,
  redeemReceipt,
  findProduct,
  checkHealth,
};

export interface AppOptions {
  /** Omit to disable logging. */
  log?: LogOptions;
  /** Comma-separated IP addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string;
  /** The web export to serve. Omit to serve only the API. */
  webDirectory?: string;
}

/** Creates the server without listening. Closing it also closes `context.store`. */
export async function createApp(
  context: ServerContext,
  { log, trustedProxies, webDirectory }: AppOptions,
): Promise<FastifyInstance> {
  const app = fastify({
    logger: log && createLoggerOptions(log),
    logController: new SingleLineLogController(),
    trustProxy: trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // The default rejects the whole body, so one such record would block a device's sync.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.addHook('onClose', () => context.store.close());

  registerSecurityHeaders(app);
  await app.register(fastifyCookie);
  await app.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    globalDecompression: false,
  });
  await registerOpenApi(app);
  if (webDirectory !== undefined) await registerWebApp(app, webDirectory);

  registerRoutes(app, context, HANDLERS);
  app.setNotFoundHandler(async ({ method, url }) => {
    throw new ApiError('notFound', `No route matches ${method} ${url}`);
  });
  return app;
}
