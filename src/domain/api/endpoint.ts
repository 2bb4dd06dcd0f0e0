import type { z } from 'zod';

/**
 * A browser sends this header, with any value, on every request. Its session is then held in an
 * HttpOnly cookie, which the server ignores without the header: a cross-site page cannot set one.
 * A phone omits the header and sends `Authorization: Bearer <token>`.
 */
export const BROWSER_HEADER = 'x-lipidary-browser';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** `:name` marks a path parameter. */
  path: string;
  summary: string;
  /** `account` requires a session. `data` also requires Premium if that is a browser session. */
  access: 'guest' | 'account' | 'data';
  input?: { location: 'params' | 'query' | 'body'; schema: z.ZodType };
  /** The body of the 200 reply. Without it, success is a 204 reply. */
  reply?: z.ZodType;
}
