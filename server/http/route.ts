import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

import type { Endpoint } from '@/domain/api/endpoint';
import {
  ENDPOINTS,
  type EndpointInput,
  type EndpointName,
  type EndpointReply,
  type Endpoints,
} from '@/domain/api/endpoints';
import { errorReplySchema } from '@/domain/api/errors';
import { MAX_BODY_BYTES, MAX_PUSH_BODY_BYTES } from '@/domain/api/limits';

import { authenticateRequest } from '../auth/sessions';
import type { ServerContext } from '../context';
import { enforceWebAccess } from '../premium/entitlement';
import type { Session } from '../store/store';
import { SESSION_SECURITY } from './openApi';
import { enforceRateLimit } from './rateLimits';

export interface RequestScope {
  context: ServerContext;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface RouteCall<Name extends EndpointName> extends RequestScope {
  input: EndpointInput<Name>;
  session: Endpoints[Name]['access'] extends 'guest' ? null : Session;
}

/** A `Buffer` is a reply that is already serialized as JSON. */
export type RouteResult<Name extends EndpointName> = Endpoints[Name] extends { reply: unknown }
  ? Promise<EndpointReply<Name> | Buffer>
  : Promise<void>;

export type RouteHandlers = {
  [Name in EndpointName]: (call: RouteCall<Name>) => RouteResult<Name>;
};

function createRouteSchema(
  name: string,
  { summary, access, input, reply }: Endpoint,
): FastifySchema {
  return {
    operationId: name,
    summary,
    security: access === 'guest' ? [] : SESSION_SECURITY,
    ...(input && { [input.location === 'query' ? 'querystring' : input.location]: input.schema }),
    response: { ...(reply ? { 200: reply } : { 204: z.undefined() }), default: errorReplySchema },
  };
}

function registerRoute<Name extends EndpointName>(
  app: FastifyInstance,
  context: ServerContext,
  handlers: RouteHandlers,
  name: Name,
): void {
  const endpoint: Endpoint = ENDPOINTS[name];
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: createRouteSchema(name, endpoint),
    bodyLimit: name === 'pushRecords' ? MAX_PUSH_BODY_BYTES : MAX_BODY_BYTES,

    // Runs before the body is read, so a refused request costs no parsing.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      if (endpoint.access === 'guest') return;
      const session = await authenticateRequest(context, request);
      // A pull applies this limit itself, once it has records to read.
      if (name !== 'pullRecords') {
        await enforceRateLimit(context, 'requestsPerUser', session.user.id);
      }
      if (endpoint.access === 'data') enforceWebAccess(context, session);
      request.setDecorator('session', session);
    },

    async handler(request, reply) {
      const input = (endpoint.input && request[endpoint.input.location]) as EndpointInput<Name>;
      const session = request.getDecorator<RouteCall<Name>['session']>('session');
      const body = await handlers[name]({ context, request, reply, input, session });
      return endpoint.reply ? reply.type('application/json').send(body) : reply.code(204).send();
    },
  });
}

/** Registers a route for each entry of `ENDPOINTS`, with that entry's validation and access rule. */
export function registerRoutes(
  app: FastifyInstance,
  context: ServerContext,
  handlers: RouteHandlers,
): void {
  app.decorateRequest('session', null);
  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) {
    registerRoute(app, context, handlers, name);
  }
}
