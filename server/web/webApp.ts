import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ENDPOINTS } from '@/domain/api/endpoints';

/** Expo names bundles and assets by an MD5 hash of their content. */
const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

/** A path without a file extension, with any query. */
const PAGE_URL_PATTERN = /^[^.?]*(\?|$)/;

function getCacheControl(filePath: string): string {
  const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
  return isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache';
}

function isPageRequest({ method, headers, url }: FastifyRequest): boolean {
  // An uptime monitor may accept HTML too, and the page's 200 would hide a database outage.
  if (url === ENDPOINTS.checkHealth.path && headers['sec-fetch-mode'] !== 'navigate') return false;
  const acceptsHtml = headers.accept?.includes('text/html') ?? false;
  return method === 'GET' && acceptsHtml && PAGE_URL_PATTERN.test(url);
}

/** Serves the Expo web export in `directory`. */
export async function registerWebApp(app: FastifyInstance, directory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: path.resolve(directory),
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, filePath) {
      response.setHeader('cache-control', getCacheControl(filePath));
      response.setHeader('vary', 'accept, accept-encoding');
    },
  });

  // A hook rather than a 404 handler, because screens share paths such as /friends with the API.
  app.addHook('onRequest', async (request, reply) => {
    if (isPageRequest(request)) await reply.sendFile('index.html');
  });
}
