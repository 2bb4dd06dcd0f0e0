import assert from 'node:assert/strict';
import { test } from 'node:test';

import { commitChanges, openTestDatabase } from '../../test/support/database';
import { EGG } from '../../test/support/foods';
import { commitWrite, createEggItem, createPlanRecords } from '../../test/support/plans';
import {
  addOwnShoppingItem,
  clearShoppingChecks,
  deleteOwnShoppingItem,
  readShoppingList,
  saveShoppingRange,
  toggleShoppingRow,
} from './shoppingList';

const WEEK = { start: '2027-01-04', end: '2027-01-10' };

/** Opens a list for `WEEK` with a planned egg and the own item `Kitchen foil`, both checked. */
async function openCheckedList() {
  const database = await openTestDatabase();
  const items = [createEggItem(1), createEggItem(2, { date: '2027-01-11' })];
  await commitChanges(database, createPlanRecords(items));
  await commitWrite(database, saveShoppingRange, WEEK);
  await commitWrite(database, addOwnShoppingItem, 'Kitchen foil');
  const { rows } = await readShoppingList(database);
  for (const row of rows) await commitWrite(database, toggleShoppingRow, row);
  return database;
}

async function readChecksByName(database) {
  const { rows } = await readShoppingList(database);
  return Object.fromEntries(rows.map(({ name, isChecked }) => [name, isChecked]));
}

test('the list excludes items planned outside its range', async () => {
  const { rows } = await readShoppingList(await openCheckedList());
  assert.equal(rows[0].quantity, 50);
});

test('making the list again keeps check marks and own items', async () => {
  const database = await openCheckedList();
  await commitWrite(database, saveShoppingRange, { ...WEEK, end: '2027-01-17' });
  assert.deepEqual(await readChecksByName(database), { [EGG.name]: true, 'Kitchen foil': true });
});

test('an item that left the list is unchecked when it returns', async () => {
  const database = await openCheckedList();
  await commitWrite(database, saveShoppingRange, { start: '2027-02-01', end: '2027-02-07' });
  await commitWrite(database, saveShoppingRange, WEEK);
  assert.deepEqual(await readChecksByName(database), { [EGG.name]: false, 'Kitchen foil': true });
});

test('adding an existing own item unchecks it without a duplicate', async () => {
  const database = await openCheckedList();
  await commitWrite(database, addOwnShoppingItem, 'kitchen  FOIL');
  assert.deepEqual(await readChecksByName(database), { [EGG.name]: true, 'kitchen  FOIL': false });
});

test('clearing the check marks keeps every item', async () => {
  const database = await openCheckedList();
  await commitWrite(database, clearShoppingChecks);
  assert.deepEqual(await readChecksByName(database), { [EGG.name]: false, 'Kitchen foil': false });
});

test('undoing the deletion of an own item restores its check mark', async () => {
  const database = await openCheckedList();
  const undoChanges = await commitWrite(database, deleteOwnShoppingItem, 'own:kitchen foil');
  assert.deepEqual(await readChecksByName(database), { [EGG.name]: true });
  await commitChanges(database, undoChanges);
  assert.deepEqual(await readChecksByName(database), { [EGG.name]: true, 'Kitchen foil': true });
});
