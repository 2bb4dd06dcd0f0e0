import { randomBytes } from 'node:crypto';

import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';

import type { SignInReply } from '@/domain/api/auth';
import { BROWSER_HEADER } from '@/domain/api/endpoint';

import { formatAccount } from '../account/users';
import type { ServerContext } from '../context';
import { DAY_MS, SECOND_MS } from '../durations';
import { ApiError } from '../http/errors';
import type { RequestScope } from '../http/route';
import type { Session, Tables, UserRow } from '../store/store';
import { hashText } from './hashing';

export const SESSION_COOKIE = '__Host-lipidary-session';

const TOKEN_BYTES = 32;
export const IDLE_LIFETIME_MS = 90 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

const COOKIE_OPTIONS: CookieSerializeOptions = {
  path: '/',
  httpOnly: true,
  secure: true,
  sameSite: 'strict',
  // The maximum that browsers allow. The session row determines the actual expiry.
  maxAge: (400 * DAY_MS) / SECOND_MS,
};

function isBrowserRequest(request: FastifyRequest): boolean {
  return request.headers[BROWSER_HEADER] !== undefined;
}

function readToken(request: FastifyRequest): string | undefined {
  if (isBrowserRequest(request)) return request.cookies[SESSION_COOKIE];
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Returns the request's session and extends its expiry, or throws `unauthorized`. */
export async function authenticateRequest(
  { store, getCurrentTime }: ServerContext,
  request: FastifyRequest,
): Promise<Session> {
  const token = readToken(request);
  const session = token ? await store.sessions.findWithUser(hashText(token)) : undefined;
  const nowMs = getCurrentTime().getTime();
  if (!session || session.expiresAt.getTime() <= nowMs) {
    throw new ApiError('unauthorized', 'The session token is missing, expired or revoked');
  }

  const renewedExpiryMs = nowMs + IDLE_LIFETIME_MS;
  if (renewedExpiryMs - session.expiresAt.getTime() >= RENEWAL_INTERVAL_MS) {
    await store.sessions.setExpiry(session.tokenHash, new Date(renewedExpiryMs));
  }
  return session;
}

export async function startSession(
  { context, request, reply }: RequestScope,
  tables: Tables,
  user: UserRow,
): Promise<SignInReply> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const isBrowser = isBrowserRequest(request);
  await tables.sessions.insert({
    tokenHash: hashText(token),
    userId: user.id,
    isBrowser,
    expiresAt: new Date(context.getCurrentTime().getTime() + IDLE_LIFETIME_MS),
  });
  if (isBrowser) reply.setCookie(SESSION_COOKIE, token, COOKIE_OPTIONS);
  return { token: isBrowser ? null : token, account: formatAccount(user) };
}

export function clearSessionCookie({ request, reply }: RequestScope): void {
  if (isBrowserRequest(request)) reply.clearCookie(SESSION_COOKIE, COOKIE_OPTIONS);
}
