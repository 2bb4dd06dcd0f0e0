import fastifySwagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { BROWSER_HEADER } from '@/domain/api/endpoint';

import { SESSION_COOKIE } from '../auth/sessions';

export const SESSION_SECURITY: Record<string, string[]>[] = [
  { bearerToken: [] },
  { sessionCookie: [], browserHeader: [] },
];

/** Serves `/openapi.json`, which describes the routes that are registered after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lipidary API', version: '1' },
      components: {
        securitySchemes: {
          bearerToken: { type: 'http', scheme: 'bearer' },
          sessionCookie: { type: 'apiKey', in: 'cookie', name: SESSION_COOKIE },
          browserHeader: { type: 'apiKey', in: 'header', name: BROWSER_HEADER },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
