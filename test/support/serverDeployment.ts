import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { Client } from 'pg';

import { buildServer } from '../../scripts/build/buildServer';
import { startServerProcess } from '../../scripts/server/serverProcess';
import { createTemporaryDatabase, runQuery } from '../../scripts/server/temporaryDatabase';
import { createHttpCaller } from './backend';

const POLL_INTERVAL_MS = 20;
const POLL_TIMEOUT_MS = 30_000;

export async function waitUntil(checkCondition) {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadlineMs) throw new Error(`Condition not met in ${POLL_TIMEOUT_MS} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Builds the production bundle and creates a database, both removed when the test `t` ends. */
export async function createDeployment(t) {
  const database = await createTemporaryDatabase();
  const bundlePath = await buildServer(`.cache/server-test-${process.pid}`);
  const instances = [];
  t.after(async () => {
    await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
    await database.drop();
    await rm(path.dirname(bundlePath), { recursive: true });
  });

  return {
    bundlePath,
    databaseUrl: database.url,

    async startInstance(environment = {}) {
      const instance = await startServerProcess(bundlePath, {
        DATABASE_URL: database.url,
        ...environment,
      });
      instances.push(instance);
      return { ...instance, guest: createHttpCaller(instance.url) };
    },

    /** Suspends each push in its write statement, holding the user's lock, until resumed. */
    async suspendPushes() {
      const client = new Client({ connectionString: database.url });
      await client.connect();
      await client.query('BEGIN; LOCK TABLE users IN SHARE MODE');
      return () => client.end();
    },

    waitForSuspendedPush() {
      const query = `SELECT 1 FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event = 'relation'`;
      return waitUntil(async () => (await runQuery(database.url, query)).length);
    },
  };
}
