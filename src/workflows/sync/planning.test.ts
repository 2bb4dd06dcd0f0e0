import assert from 'node:assert/strict';
import { test } from 'node:test';

import { logPlannedMeal } from '@/db/planItems';
import { listRecords } from '@/db/recordQueries';
import {
  addOwnShoppingItem,
  readShoppingList,
  saveShoppingRange,
  toggleShoppingRow,
} from '@/db/shoppingList';

import {
  commitWrite,
  createEggItem,
  createPlanRecords,
  createShoppingRangeRecord,
} from '../../../test/support/plans';
import { editRecords, openSyncedDevice, syncInOrder } from '../../../test/support/sync';

const DATE = '2026-03-02';

/** Opens two synced devices whose plan and shopping list hold one egg. */
async function openDevices() {
  const phone = await openSyncedDevice();
  const planRecords = createPlanRecords([createEggItem(1, { date: DATE })]);
  await editRecords(phone, ...planRecords, createShoppingRangeRecord(DATE));
  await syncInOrder(phone);
  return [phone, await openSyncedDevice()];
}

test('a planned meal logged on two devices gives one entry', async () => {
  const devices = await openDevices();
  for (const { database } of devices) {
    await commitWrite(database, logPlannedMeal, { date: DATE, meal: 'breakfast' });
  }
  await syncInOrder(...devices, ...devices);
  for (const { database } of devices) {
    assert.equal((await listRecords(database, 'logEntries')).length, 1);
  }
});

test('an own item added on two devices gives one item', async () => {
  const devices = await openDevices();
  for (const { database } of devices) await commitWrite(database, addOwnShoppingItem, 'Foil');
  await syncInOrder(...devices, ...devices);
  for (const { database } of devices) {
    assert.equal((await listRecords(database, 'shoppingItems')).length, 1);
  }
});

test('a check mark is kept when another device makes the list again', async () => {
  const [phone, tablet] = await openDevices();
  const [eggRow] = (await readShoppingList(phone.database)).rows;
  const range = { start: DATE, end: '2026-03-08' };
  await commitWrite(phone.database, toggleShoppingRow, eggRow);
  await commitWrite(tablet.database, saveShoppingRange, range);
  await syncInOrder(phone, tablet, phone);

  const expected = { range, rows: [{ ...eggRow, isChecked: true }] };
  assert.deepEqual(await readShoppingList(phone.database), expected);
  assert.deepEqual(await readShoppingList(tablet.database), expected);
});
