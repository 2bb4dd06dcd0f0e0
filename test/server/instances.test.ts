import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runQuery } from '../../scripts/server/temporaryDatabase';
import { DEFAULT_RATE_LIMITS } from '../../server/http/rateLimits';
import { createVersion } from '../support/backend';
import { createDeployment, waitUntil } from '../support/serverDeployment';

const WRITER_COUNT = 8;
const PUSHES_PER_WRITER = 30;
const RECORD_COUNT_BEFORE_KILL = 200;

test('killing one of two instances during concurrent pushes loses, doubles and skips nothing', async (t) => {
  const deployment = await createDeployment(t);
  const [killed, survivor] = await Promise.all([
    deployment.startInstance(),
    deployment.startInstance(),
  ]);
  const survivorClient = await survivor.guest.registerUser('ann');
  const killedClient = killed.guest.withSession(survivorClient);
  const pushedIds = [];
  let retryCount = 0;
  let isWriting = true;

  async function pushBatch(client, batchId) {
    const records = ['a', 'b', 'c'].map((suffix) => createVersion(batchId + suffix));
    await client.pushRecords(records).catch(() => {
      retryCount += 1;
      return survivorClient.pushRecords(records);
    });
    pushedIds.push(...records.map(({ id }) => id));
  }

  async function runWriter(_, writerIndex) {
    for (let index = 0; index < PUSHES_PER_WRITER; index += 1) {
      await pushBatch(index % 2 ? survivorClient : killedClient, `${writerIndex}-${index}`);
    }
  }

  async function killDuringPushes() {
    await waitUntil(() => pushedIds.length >= RECORD_COUNT_BEFORE_KILL);
    await killed.stop('SIGKILL');
  }

  async function runReader() {
    const pulledIds = [];
    let query = { limit: 50 };
    await waitUntil(async () => {
      const wasWriting = isWriting;
      const page = await survivorClient.pullRecords(query);
      pulledIds.push(...page.records.map(({ id }) => id));
      query = { ...query, since: page.nextSince };
      return !wasWriting && page.remainingCount === 0;
    });
    return pulledIds;
  }

  const reader = runReader();
  await Promise.all([killDuringPushes(), ...Array.from({ length: WRITER_COUNT }, runWriter)]);
  isWriting = false;

  assert.ok(retryCount > 0, 'No push was interrupted');
  assert.deepEqual((await reader).sort(), pushedIds.sort());
});

test('a push whose instance is killed before the commit stores nothing and releases its lock', async (t) => {
  const deployment = await createDeployment(t);
  const [killed, survivor] = [await deployment.startInstance(), await deployment.startInstance()];
  const ann = await survivor.guest.registerUser('ann');

  const resumePushes = await deployment.suspendPushes();
  const interruptedPush = assert.rejects(
    killed.guest.withSession(ann).pushRecords([createVersion('a')]),
  );
  await deployment.waitForSuspendedPush();
  await killed.stop('SIGKILL');
  await resumePushes();
  await interruptedPush;

  await ann.pushRecords([createVersion('b')]);
  assert.deepEqual((await ann.pullRecords()).records, [createVersion('b')]);
});

test('a rate limit counts the requests to all instances', async (t) => {
  const deployment = await createDeployment(t);
  const instances = [await deployment.startInstance(), await deployment.startInstance()];
  for (let index = 0; index < DEFAULT_RATE_LIMITS.signInsPerUsernameAndIp.maxCount; index += 1) {
    await assert.rejects(instances[index % 2].guest.signInUser('nobody'), /invalidCredentials/);
  }
  await assert.rejects(instances[0].guest.signInUser('nobody'), /rateLimited/);
});

test('the server recovers after losing its idle and active database connections', async (t) => {
  const deployment = await createDeployment(t);
  const { guest } = await deployment.startInstance();
  const ann = await guest.registerUser('ann');
  const databaseName = new URL(deployment.databaseUrl).pathname.slice(1);
  const runAdminQuery = (text) => runQuery(process.env.DATABASE_URL, text);

  const resumePushes = await deployment.suspendPushes();
  const interruptedPush = assert.rejects(ann.pushRecords([createVersion('a')]), /500/);
  await deployment.waitForSuspendedPush();
  await guest.call('checkHealth'); // Opens a second connection and leaves it idle.
  await runAdminQuery(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await runAdminQuery(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = '${databaseName}' AND usename = current_user AND state <> 'idle in transaction'`);
  await interruptedPush;
  await resumePushes();
  assert.equal((await guest.send('checkHealth')).status, 503);
  assert.equal(await ann.getErrorCode('pullRecords'), 'internal');

  await runAdminQuery(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
  await ann.pushRecords([createVersion('a')]);
  assert.deepEqual((await ann.pullRecords()).records, [createVersion('a')]);
});

test('on SIGTERM the server finishes the push in flight and exits with code 0', async (t) => {
  const deployment = await createDeployment(t);
  const instance = await deployment.startInstance();
  const ann = await instance.guest.registerUser('ann');

  const resumePushes = await deployment.suspendPushes();
  const push = ann.pushRecords([createVersion('a')]);
  await deployment.waitForSuspendedPush();
  const exitCode = instance.stop('SIGTERM');
  await waitUntil(() =>
    instance.guest.call('checkHealth').then(
      () => false,
      () => true,
    ),
  );
  await resumePushes();

  assert.deepEqual((await push).refusals, []);
  assert.equal(await exitCode, 0);
});
