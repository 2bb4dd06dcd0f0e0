import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import {
  createFriendship,
  createTestBackend,
  createVersion,
  START_TIME,
} from '../../test/support/backend';
import { createFoodEntry, createQuickEntry, EGG } from '../../test/support/foods';

let guest, ann, bob;

beforeEach(async () => {
  ({ guest } = await createTestBackend());
  [ann, bob] = await Promise.all(['ann', 'bob'].map(guest.registerUser));
  await createFriendship(ann, bob);
  await bob.call('updateAccount', { shareWithFriends: true });
});

function createEntryVersion(date, cholesterolMg) {
  return createVersion(date, {
    table: 'logEntries',
    data: createQuickEntry(cholesterolMg, { date }),
  });
}

function createWeighInVersion(date, kg) {
  return createVersion(date, { table: 'weightEntries', data: { date, kg, createdAt: START_TIME } });
}

async function readBobsFigures() {
  return (await ann.call('compareFriends')).friends[0].figures;
}

test('a friend sees the average and the weight change, and nothing else', async () => {
  const data = createFoodEntry({ food: EGG, amount: { quantity: 50, unit: 'g' } });
  await bob.pushRecords([
    createVersion('egg', { table: 'logEntries', data }),
    createEntryVersion('2027-01-10', 214),
    createWeighInVersion('2027-01-03', 80),
    createWeighInVersion('2027-01-10', 79.5),
  ]);
  const [{ id, ...comparison }] = (await ann.call('compareFriends')).friends;
  assert.deepEqual(comparison, {
    friendUserId: bob.userId,
    friendUsername: 'bob',
    figures: {
      cholesterol: { amount: 200, dayCount: 2, isPartial: false },
      weightChange: { kg: -0.5, dayCount: 7 },
    },
  });
});

test('turning sharing off hides the figures', async () => {
  await bob.call('updateAccount', { shareWithFriends: false });
  assert.equal(await readBobsFigures(), null);
});

test('users see their own figures with sharing off', async () => {
  await ann.pushRecords([createEntryVersion('2027-01-10', 150)]);
  assert.equal((await ann.call('compareFriends')).own.cholesterol.amount, 150);
});

test('a pending request shows no figures in either direction', async () => {
  const [carl, dana] = await Promise.all(['carl', 'dana'].map(guest.registerUser));
  await carl.call('inviteFriend', { username: 'bob' });
  await bob.call('inviteFriend', { username: 'dana' });
  assert.deepEqual((await carl.call('compareFriends')).friends, []);
  assert.deepEqual((await dana.call('compareFriends')).friends, []);
});

test("the week is in the sharer's time zone, not the viewer's or the server's", async () => {
  // At START_TIME it is 11 January at UTC+14 and 10 January at UTC-11.
  const records = [createEntryVersion('2027-01-04', 900), createEntryVersion('2027-01-11', 100)];
  await bob.pushRecords(records, 'Pacific/Kiritimati');
  await ann.pushRecords([], 'Pacific/Pago_Pago');
  assert.equal((await readBobsFigures()).cholesterol.amount, 100);
});

test('a week whose only entry was deleted has no average', async () => {
  const entry = createEntryVersion('2027-01-10', 100);
  await bob.pushRecords([entry]);
  await bob.pushRecords([{ ...entry, updatedAt: '2027-01-10T13:00:00.000Z', data: null }]);
  const { cholesterol } = await readBobsFigures();
  assert.deepEqual(cholesterol, { amount: null, dayCount: 0, isPartial: false });
});

test('malformed records are skipped and mark the average as partial', async () => {
  await bob.pushRecords([
    createEntryVersion('2027-01-10', 100),
    createEntryVersion('2027-01-09', 'a lot'),
    createWeighInVersion('2027-01-09', 80),
    createWeighInVersion('2027-01-10', null),
  ]);
  assert.deepEqual(await readBobsFigures(), {
    cholesterol: { amount: 100, dayCount: 1, isPartial: true },
    weightChange: null,
  });
});
