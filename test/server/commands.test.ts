import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { signInBrowser } from '../support/backend';
import { createDeployment } from '../support/serverDeployment';
import { writeBrandedArchive } from '../support/sourceFiles';

function runBundle({ bundlePath, databaseUrl }, commandArguments, environment = {}) {
  return promisify(execFile)(process.execPath, [bundlePath, ...commandArguments], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
}

async function writeProvidersModule({ bundlePath }, source) {
  const modulePath = path.join(path.dirname(bundlePath), 'providers.mjs');
  await writeFile(modulePath, source);
  return { PROVIDERS_MODULE: modulePath };
}

test('without DATABASE_URL the server exits and names the variable', async (t) => {
  const run = runBundle(await createDeployment(t), [], { DATABASE_URL: undefined });
  await assert.rejects(run, { code: 1, stderr: /^DATABASE_URL is missing/ });
});

test('with a database that does not exist the server exits and gives the cause', async (t) => {
  const deployment = await createDeployment(t);
  const run = runBundle(deployment, [], {
    DATABASE_URL: deployment.databaseUrl.replace('_test_', '_missing_'),
  });
  await assert.rejects(run, { code: 1, stderr: /^Cannot open the PostgreSQL database.*_missing_/ });
});

test('the production server has no code channels and no test logins', async (t) => {
  const { guest } = await (await createDeployment(t)).startInstance();
  assert.deepEqual(await guest.call('getSignInMethods'), { codeChannels: [] });
  assert.equal((await guest.registerUser('premium')).account.premiumUntil, null);
});

test('the production server requires Premium for a browser session', async (t) => {
  const { guest } = await (await createDeployment(t)).startInstance();
  await guest.registerUser('ann');
  const browser = await signInBrowser(guest, 'ann');
  assert.equal(await browser.getErrorCode('pullRecords'), 'premiumRequired');
});

test('PROVIDERS_MODULE supplies the senders', async (t) => {
  const deployment = await createDeployment(t);
  const environment = await writeProvidersModule(deployment, 'export async function sendMail() {}');
  const { guest } = await deployment.startInstance(environment);
  assert.deepEqual(await guest.call('getSignInMethods'), { codeChannels: ['email'] });
});

test('a PROVIDERS_MODULE without a known export stops the server', async (t) => {
  const deployment = await createDeployment(t);
  const environment = await writeProvidersModule(deployment, 'export function sendEmail() {}');
  await assert.rejects(runBundle(deployment, [], environment), { stderr: /named export sendMail/ });
});

test('grant-premium sets premiumUntil to the end of the given day', async (t) => {
  const deployment = await createDeployment(t);
  const ann = await (await deployment.startInstance()).guest.registerUser('ann');
  await runBundle(deployment, ['grant-premium', 'Ann', '2030-06-30']);
  assert.equal((await ann.call('getAccount')).premiumUntil, '2030-06-30T23:59:59.999Z');
});

test('rotate-epoch changes the epoch that a running server reports', async (t) => {
  const deployment = await createDeployment(t);
  const ann = await (await deployment.startInstance()).guest.registerUser('ann');
  const { epoch } = await ann.pullRecords();
  await runBundle(deployment, ['rotate-epoch']);
  assert.notEqual((await ann.pullRecords()).epoch, epoch);
});

test('npm run barcodes makes a USDA Branded product available to guests', async (t) => {
  const deployment = await createDeployment(t);
  const { guest } = await deployment.startInstance();
  const archivePath = await writeBrandedArchive([{ gtin_upc: '036000291452' }]);

  await promisify(execFile)('npm', ['run', 'barcodes', '--', '--from', path.dirname(archivePath)], {
    env: { ...process.env, DATABASE_URL: deployment.databaseUrl },
  });

  const { name, nutrients } = await guest.call('findProduct', { code: '036000291452' });
  assert.deepEqual([name, nutrients.cholesterolMg], ['Sharp Cheddar Cheese', 100]);
});

const INVALID_COMMANDS = [
  [['grant-premium', 'nobody', '2030-06-30'], /No user has username "nobody"/],
  [['grant-premium', 'ann', '2030-02-30'], /Expected a date/],
  [['unknown'], /^Usage/],
];
for (const [commandArguments, stderr] of INVALID_COMMANDS) {
  test(`the command "${commandArguments.join(' ')}" fails with its cause`, async (t) => {
    await assert.rejects(runBundle(await createDeployment(t), commandArguments), {
      code: 1,
      stderr,
    });
  });
}
