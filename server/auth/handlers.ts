import { getAddressChannel } from '@/domain/api/credentials';

import { createUserRow, withLockedUser } from '../account/users';
import { ApiError } from '../http/errors';
import { enforceRateLimit, getClientNetwork } from '../http/rateLimits';
import type { RouteCall, RouteResult } from '../http/route';
import { deliverCode, listCodeChannels } from './codeDelivery';
import { createInvalidCodeError, issueCode, redeemCode, type CodeTarget } from './codes';
import { hashPassword, verifyPassword } from './hashing';
import { clearSessionCookie, startSession } from './sessions';

export async function getSignInMethods({
  context,
}: RouteCall<'getSignInMethods'>): RouteResult<'getSignInMethods'> {
  return { codeChannels: listCodeChannels(context.providers) };
}

export async function register(call: RouteCall<'register'>): RouteResult<'register'> {
  const { context, request, input } = call;
  await enforceRateLimit(context, 'registrationsPerIp', getClientNetwork(request));

  const user = createUserRow(input.username, await hashPassword(input.password));
  if (!(await context.store.users.insert(user))) {
    throw new ApiError('usernameTaken', `Username "${input.username}" is taken`);
  }
  return startSession(call, context.store, user);
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalidCredentials', 'The username or password is wrong');
}

export async function signIn(call: RouteCall<'signIn'>): RouteResult<'signIn'> {
  const { context, request, input } = call;
  const network = getClientNetwork(request);
  await enforceRateLimit(context, 'signInsPerIp', network);
  await enforceRateLimit(context, 'signInsPerUsernameAndIp', `${input.username}:${network}`);
  await enforceRateLimit(context, 'signInsPerUsername', input.username);

  const user = await context.store.users.findBy('username', input.username);
  const isValid = await verifyPassword(user?.passwordHash, input.password);
  if (!user || !isValid) throw createInvalidCredentialsError();

  return context.store.withUserLock(user.id, async (tables, lockedUser) => {
    // A password change during verification revoked all sessions; this one must not outlive it.
    if (lockedUser?.passwordHash !== user.passwordHash) throw createInvalidCredentialsError();
    return startSession(call, tables, lockedUser);
  });
}

/** Runs the same queries for an unknown address, so neither reply nor timing reveals an account. */
export async function requestCode(call: RouteCall<'requestCode'>): RouteResult<'requestCode'> {
  const { address } = call.input;
  const target: CodeTarget = { purpose: 'signIn', address };
  const user = await call.context.store.users.findBy(getAddressChannel(address), address);
  const code = await issueCode(call, target, user?.id ?? null);
  // Not awaited: the provider's latency would reveal that a message was sent.
  if (user) void deliverCode(call, target, code);
}

export async function verifyCode(call: RouteCall<'verifyCode'>): RouteResult<'verifyCode'> {
  const { address, code, newPassword } = call.input;
  const userId = await redeemCode(call, { purpose: 'signIn', address }, code);
  const passwordHash = newPassword === undefined ? null : await hashPassword(newPassword);

  return withLockedUser(call.context.store, userId, async (tables, user) => {
    // The user may have removed the address since the code was sent.
    if (user[getAddressChannel(address)] !== address) throw createInvalidCodeError();
    if (passwordHash !== null) {
      await tables.users.update(userId, { passwordHash });
      await tables.sessions.deleteByUser(userId);
    }
    return startSession(call, tables, user);
  });
}

export async function signOut(call: RouteCall<'signOut'>): RouteResult<'signOut'> {
  await call.context.store.sessions.delete(call.session.tokenHash);
  clearSessionCookie(call);
}
