import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';

import { readRecordVersions } from '@/db/recordVersions';
import { openUserDatabase, type UserDatabase } from '@/db/userDatabase';
import type { RecordKey, RecordVersion } from '@/domain/records/recordVersion';
import { createApi } from '@/services/api/createApi';
import type { TokenStore } from '@/services/session/tokenStore';
import { openSession, type Session } from '@/workflows/account/session';
import { createSyncEngine, type SyncEngine } from '@/workflows/sync/syncEngine';

import { openNodeConnection } from '../../scripts/sqlite/nodeConnection';
import type { SimulatedServer } from './server';

interface RunningApp {
  database: UserDatabase;
  session: Session;
  sync: SyncEngine;
}

/** The app's real client and sync engine on a real SQLite database. */
export interface SimulatedDevice extends RunningApp {
  /** Assign to these to skew the device's clock or to intercept its requests. */
  faults: { clockErrorMs: number; adapter: AxiosAdapter | null };
  tokenStore: TokenStore;
  /** Discards everything held in memory, keeping the database and the token. */
  restart(): Promise<void>;
  /** Returns every stored version, tombstones included, ordered by key. */
  listVersions(filter?: { isRemoteOnly: boolean }): Promise<RecordVersion[]>;
  close(): Promise<void>;
}

function createMemoryTokenStore(): TokenStore {
  let headers = {};
  return {
    getRequestHeaders: async () => headers,
    async saveToken(token) {
      headers = token === null ? {} : { authorization: `Bearer ${token}` };
    },
  };
}

export async function openSimulatedDevice(server: SimulatedServer): Promise<SimulatedDevice> {
  const connection = openNodeConnection(':memory:');
  const faults: SimulatedDevice['faults'] = { clockErrorMs: 0, adapter: null };
  const tokenStore = createMemoryTokenStore();
  const adapter: AxiosAdapter = (config) => (faults.adapter ?? server.adapter)(config);
  const api = createApi({ baseUrl: '', tokenStore, adapter });

  async function launchApp(): Promise<RunningApp> {
    const database = await openUserDatabase(connection, {
      createId: randomUUID,
      getCurrentTime: () => new Date(server.clock.nowMs + faults.clockErrorMs),
    });
    const session = await openSession(database, { api, tokenStore });
    return { database, session, sync: createSyncEngine(database, session) };
  }

  const device: SimulatedDevice = {
    ...(await launchApp()),
    faults,
    tokenStore,
    async restart() {
      Object.assign(device, await launchApp());
    },
    async listVersions(filter) {
      const keys = await device.database.selectRows<RecordKey>(
        'SELECT table_name AS "table", id FROM records WHERE is_remote >= ? ORDER BY table_name, id',
        [filter?.isRemoteOnly ? 1 : 0],
      );
      return [...(await readRecordVersions(device.database, keys)).values()];
    },
    close: () => connection.close(),
  };
  return device;
}
