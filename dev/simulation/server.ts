import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';
import type { InjectOptions } from 'fastify';

import type { SignInReply } from '@/domain/api/auth';

import { createUserRow, formatAccount } from '../../server/account/users';
import { hashText } from '../../server/auth/hashing';
import { rotateEpoch } from '../../server/sync/epoch';
import { createDevBackend } from '../backend/createDevBackend';
import { createMemoryStore, type MemoryStore } from '../backend/memoryStore/memoryStore';
import type { MemoryRows } from '../backend/memoryStore/rows';

export const START_TIME_MS = Date.parse('2026-03-02T08:00:00.000Z');
const SESSION_EXPIRY = new Date('2099-01-01T00:00:00.000Z');

/** The real routes over the in-memory store, on a clock that the caller advances. */
export interface SimulatedServer {
  store: MemoryStore;
  clock: { nowMs: number };
  adapter: AxiosAdapter;
  /** Creates `username` if needed, and a session for it, without the cost of hashing a password. */
  createSession(username: string): Promise<SignInReply>;
  /** Restores `snapshot` as the operator would, with a new epoch. */
  restoreBackup(snapshot: MemoryRows): Promise<void>;
  close(): Promise<void>;
}

export async function startSimulatedServer(): Promise<SimulatedServer> {
  const store = createMemoryStore();
  const clock = { nowMs: START_TIME_MS };
  const { app } = await createDevBackend({ store, getCurrentTime: () => new Date(clock.nowMs) });

  return {
    store,
    clock,
    async adapter(config) {
      const query = Object.entries<string>(config.params ?? {}).filter(([, value]) => value);
      const { statusCode, statusMessage, body } = await app.inject({
        method: config.method as InjectOptions['method'],
        url: config.url,
        query: Object.fromEntries(query),
        headers: config.headers.toJSON(true),
        payload: config.data,
      });
      return { status: statusCode, statusText: statusMessage, data: body, headers: {}, config };
    },
    async createSession(username) {
      const user = (await store.users.findBy('username', username)) ?? createUserRow(username, '');
      await store.users.insert(user);
      const token = randomUUID();
      await store.sessions.insert({
        tokenHash: hashText(token),
        userId: user.id,
        isBrowser: false,
        expiresAt: SESSION_EXPIRY,
      });
      return { token, account: formatAccount(user) };
    },
    async restoreBackup(snapshot) {
      store.restoreSnapshot(snapshot);
      await rotateEpoch(store);
    },
    close: () => app.close(),
  };
}
