import { getAddressChannel } from '@/domain/api/credentials';

import { deliverCode } from '../auth/codeDelivery';
import { issueCode, redeemCode, type CodeTarget } from '../auth/codes';
import { hashPassword, verifyPassword } from '../auth/hashing';
import { clearSessionCookie } from '../auth/sessions';
import { ApiError } from '../http/errors';
import { enforceRateLimit } from '../http/rateLimits';
import type { RouteCall, RouteResult } from '../http/route';
import { formatAccount, withLockedUser } from './users';

/** Keeps the holder of a stolen token or an unlocked phone from taking over or deleting the account. */
async function confirmPassword({
  context,
  session: { user },
  input,
}:
  | RouteCall<'deleteAccount'>
  | RouteCall<'changePassword'>
  | RouteCall<'addAddress'>): Promise<void> {
  await enforceRateLimit(context, 'passwordChecksPerUser', user.id);
  if (!(await verifyPassword(user.passwordHash, input.password))) {
    throw new ApiError('wrongPassword', 'The password is wrong');
  }
}

export async function getAccount({ session }: RouteCall<'getAccount'>): RouteResult<'getAccount'> {
  return formatAccount(session.user);
}

export async function updateAccount(
  call: RouteCall<'updateAccount'>,
): RouteResult<'updateAccount'> {
  const { user } = call.session;
  const { shareWithFriends } = call.input;
  await call.context.store.users.update(user.id, { shareWithFriends });
  return formatAccount({ ...user, shareWithFriends });
}

export async function deleteAccount(
  call: RouteCall<'deleteAccount'>,
): RouteResult<'deleteAccount'> {
  await confirmPassword(call);
  await call.context.store.deleteUser(call.session.user.id);
  clearSessionCookie(call);
}

export async function changePassword(
  call: RouteCall<'changePassword'>,
): RouteResult<'changePassword'> {
  const { context, session, input } = call;
  await confirmPassword(call);
  const passwordHash = await hashPassword(input.newPassword);
  await withLockedUser(context.store, session.user.id, async (tables, user) => {
    if (user.passwordHash !== session.user.passwordHash) {
      throw new ApiError('wrongPassword', 'The password was changed by a concurrent request');
    }
    await tables.users.update(user.id, { passwordHash });
    await tables.sessions.deleteByUser(user.id, session.tokenHash);
  });
}

export async function addAddress(call: RouteCall<'addAddress'>): RouteResult<'addAddress'> {
  await confirmPassword(call);
  const userId = call.session.user.id;
  const target: CodeTarget = { purpose: 'verifyAddress', address: call.input.address, userId };
  const code = await issueCode(call, target, userId);
  if (!(await deliverCode(call, target, code))) {
    throw new ApiError('unavailable', 'The provider failed to send the code');
  }
}

export async function verifyAddress(
  call: RouteCall<'verifyAddress'>,
): RouteResult<'verifyAddress'> {
  const { user } = call.session;
  const { address, code } = call.input;
  await redeemCode(call, { purpose: 'verifyAddress', address, userId: user.id }, code);

  // Reported only now, to a caller who has proved that they receive the address's messages.
  const channel = getAddressChannel(address);
  if (!(await call.context.store.users.setAddress(user.id, channel, address))) {
    throw new ApiError('addressTaken', 'Another account has verified the address');
  }
  return formatAccount({ ...user, [channel]: address });
}

export async function removeAddress(
  call: RouteCall<'removeAddress'>,
): RouteResult<'removeAddress'> {
  const { user } = call.session;
  const { channel } = call.input;
  await call.context.store.users.setAddress(user.id, channel, null);
  return formatAccount({ ...user, [channel]: null });
}
