import { readDeviceState, writeDeviceState } from '@/db/deviceState';
import type { UserDatabase } from '@/db/userDatabase';
import type { Account } from '@/domain/api/account';
import type { SignInReply } from '@/domain/api/auth';
import { ApiError, hasErrorCode, type Api, type SendRequest } from '@/services/api/api';
import type { TokenStore } from '@/services/session/tokenStore';

import { createObservable, type Observable } from '../observable';

export interface Session {
  /** null while signed out. */
  account: Observable<Account | null>;
  /** Whether the server, rather than the user, ended the last session. */
  hasExpired: Observable<boolean>;
  /** Like `Api.sendRequest`, but signs out on a 401 and discards a reply that outlives its session. */
  sendRequest: SendRequest;
  start(reply: SignInReply): Promise<void>;
  /** Stores the server's newer description of the signed-in account. */
  updateAccount(account: Account): Promise<void>;
  /** Forgets the account and its token. The records stay. */
  end(reason: 'signedOut' | 'expired'): Promise<void>;
}

export async function openSession(
  database: UserDatabase,
  { api, tokenStore }: { api: Api; tokenStore: TokenStore },
): Promise<Session> {
  const account = createObservable(await readDeviceState(database, 'account'));
  const hasExpired = createObservable(false);
  /** Increments whenever a session starts or ends. */
  let generation = 0;

  async function storeAccount(value: Account | null): Promise<void> {
    const writeGeneration = generation;
    await database.runTransaction((transaction) => writeDeviceState(transaction, 'account', value));
    if (writeGeneration === generation) account.setValue(value);
  }

  const session: Session = {
    account,
    hasExpired,
    async sendRequest(name, ...args) {
      const requestGeneration = generation;
      try {
        const reply = await api.sendRequest(name, ...args);
        if (requestGeneration === generation) return reply;
      } catch (error) {
        if (requestGeneration === generation) {
          if (hasErrorCode(error, 'unauthorized', 'wrongAccount')) await session.end('expired');
          throw error;
        }
      }
      throw new ApiError('sessionEnded', `The session changed during ${name}`);
    },
    async start(reply) {
      generation += 1;
      await tokenStore.saveToken(reply.token);
      await storeAccount(reply.account);
      hasExpired.setValue(false);
    },
    async updateAccount(value) {
      const current = account.getValue();
      const hasChanged = JSON.stringify(value) !== JSON.stringify(current);
      if (value.userId === current?.userId && hasChanged) await storeAccount(value);
    },
    async end(reason) {
      generation += 1;
      hasExpired.setValue(reason === 'expired' && account.getValue() !== null);
      account.setValue(null);
      await Promise.all([storeAccount(null), tokenStore.saveToken(null)]);
    },
  };
  return session;
}
