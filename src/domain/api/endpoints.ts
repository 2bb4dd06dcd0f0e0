import { z } from 'zod';

import { foodSchema } from '../food/food';
import { ACCOUNT_ENDPOINTS } from './account';
import { AUTH_ENDPOINTS } from './auth';
import type { Endpoint } from './endpoint';
import { FRIEND_ENDPOINTS } from './friends';
import { SYNC_ENDPOINTS } from './sync';

/** The whole API. The server's routes, its OpenAPI description and the client derive from it. */
export const ENDPOINTS = {
  ...AUTH_ENDPOINTS,
  ...ACCOUNT_ENDPOINTS,
  ...SYNC_ENDPOINTS,
  ...FRIEND_ENDPOINTS,
  findProduct: {
    method: 'GET',
    path: '/barcode/:code',
    summary: 'Get the product with an EAN, UPC or GTIN-14 barcode',
    access: 'guest',
    input: { location: 'params', schema: z.object({ code: z.string().regex(/^\d{8,14}$/) }) },
    reply: foodSchema,
  },
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server can reach its database',
    access: 'guest',
    reply: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Record<string, Endpoint>;

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;

export type EndpointInput<Name extends EndpointName> = Endpoints[Name] extends {
  input: { schema: infer Schema };
}
  ? z.infer<Schema>
  : undefined;

export type EndpointReply<Name extends EndpointName> = Endpoints[Name] extends {
  reply: infer Schema;
}
  ? z.infer<Schema>
  : undefined;
