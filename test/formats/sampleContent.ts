import { recordFoodView } from '@/db/recentViews';
import { createRecipeChanges } from '@/db/recipes';
import { getTextItemId } from '@/domain/planning/shoppingItem';
import { openSession } from '@/workflows/account/session';
import { createSyncEngine } from '@/workflows/sync/syncEngine';

import { createDevReceipt } from '../../dev/backend/receipts';
import { createFriendship, createVersion, START_TIME } from '../support/backend';
import { commitChanges, openTestDatabase } from '../support/database';
import { readSample, restoreText } from '../support/dataFiles';
import { createQuickEntry, EGG } from '../support/foods';
import { createEggItem, createPlanRecords, createShoppingRangeRecord } from '../support/plans';
import { createRecipe } from '../support/recipes';

const date = '2026-06-01';
const shoppingItemId = getTextItemId('own', 'Oats');

/** Records of the tables that `backup-v1.jsonl` lacks. */
const OTHER_RECORDS = [
  ...createRecipeChanges('recipes-0', createRecipe()),
  ...createPlanRecords([createEggItem(1, { date })]),
  createShoppingRangeRecord(date),
  { table: 'exercises', id: 'exercises-0', data: { name: 'Allotment', met: 4 } },
  { table: 'healthTargets', id: 'ldlMgDl', data: { value: 100 } },
  { table: 'lineCorrections', id: 'egg', data: { food: EGG, unitAmounts: [] } },
  { table: 'profileFields', id: 'name', data: { value: 'Zoë' } },
  { table: 'shoppingItems', id: shoppingItemId, data: { text: 'Oats' } },
  { table: 'shoppingChecks', id: shoppingItemId, data: { quantity: 1 } },
  {
    table: 'vitalTargets',
    id: 'bloodPressure',
    data: { vital: 'bloodPressure', unit: 'mmHg', value: 120, diastolic: 80 },
  },
];

/** Returns the user `zoe`, who has Premium and the friend `ben`. */
export async function populateServer({ guest }) {
  const user = await guest.registerUser('zoe');
  await user.call('redeemReceipt', { receipt: createDevReceipt('sample') });
  await createFriendship(user, await guest.registerUser('ben'));
  return user;
}

/** Returns the database of a device that has synced as `user`, and has two changes still to send. */
export async function populateDevice(user) {
  const database = await openTestDatabase({ getCurrentTime: () => new Date(START_TIME) });
  await restoreText({ database }, readSample('backup-v1.jsonl'));
  await commitChanges(database, OTHER_RECORDS);
  await database.runTransaction((transaction) => recordFoodView(transaction, EGG));

  // Another device's newer note replaces the restored one.
  await user.pushRecords([createVersion(date, { data: { date, text: 'Rest day' } })]);
  const session = await openSession(database, {
    api: { sendRequest: (name, input) => user.call(name, JSON.parse(JSON.stringify(input))) },
    tokenStore: { saveToken: async () => undefined },
  });
  await session.start(user);
  await createSyncEngine(database, session).syncRecords();

  await commitChanges(database, [
    { table: 'logEntries', id: 'logEntries-1', data: null },
    { table: 'logEntries', id: 'logEntries-3', data: createQuickEntry(28, { date }) },
  ]);
  return database;
}
