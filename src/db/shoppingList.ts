import type { DayRange } from '@/domain/days';
import { getTextItemId, SHOPPING_RANGE_ID } from '@/domain/planning/shoppingItem';
import { buildShoppingRows, type ShoppingRow } from '@/domain/planning/shoppingList';
import type { RecordChange } from '@/domain/records/tables';
import type { SqlReader } from '@/sql/connection';

import { listPlanItems } from './planItems';
import { findRecord, listRecords } from './recordQueries';
import type { Transaction } from './userDatabase';

export interface ShoppingList {
  /** null until a list has been made from the plan. */
  range: DayRange | null;
  rows: ShoppingRow[];
}

async function listShoppingRows(reader: SqlReader, range: DayRange | null): Promise<ShoppingRow[]> {
  const [plannedFoods, recipes, ownItems, checks] = await Promise.all([
    range ? listPlanItems(reader, range) : [],
    listRecords(reader, 'recipes'),
    listRecords(reader, 'shoppingItems'),
    listRecords(reader, 'shoppingChecks'),
  ]);
  return buildShoppingRows({ plannedFoods, recipes, ownItems, checks });
}

export async function readShoppingList(reader: SqlReader): Promise<ShoppingList> {
  const record = await findRecord(reader, 'shoppingRanges', SHOPPING_RANGE_ID);
  const range = record && { start: record.start, end: record.end };
  return { range, rows: await listShoppingRows(reader, range) };
}

function createUncheckChange({ id }: { id: string }): RecordChange {
  return { table: 'shoppingChecks', id, data: null };
}

/**
 * Makes the list cover `range`. Items that remain keep their check marks. The others are unchecked,
 * so that they do not appear as bought in a later list.
 */
export async function saveShoppingRange(
  transaction: Transaction,
  range: DayRange,
): Promise<RecordChange[]> {
  const rowIds = new Set((await listShoppingRows(transaction, range)).map(({ id }) => id));
  const checks = await listRecords(transaction, 'shoppingChecks');
  return transaction.applyChanges([
    { table: 'shoppingRanges', id: SHOPPING_RANGE_ID, data: range },
    ...checks.filter(({ id }) => !rowIds.has(id)).map(createUncheckChange),
  ]);
}

export function toggleShoppingRow(
  transaction: Transaction,
  { id, quantity, isChecked }: ShoppingRow,
): Promise<RecordChange[]> {
  return transaction.applyChanges([
    { table: 'shoppingChecks', id, data: isChecked ? null : { quantity } },
  ]);
}

export async function clearShoppingChecks(transaction: Transaction): Promise<RecordChange[]> {
  const checks = await listRecords(transaction, 'shoppingChecks');
  return transaction.applyChanges(checks.map(createUncheckChange));
}

/** If the list already has an own item with this text, that item is unchecked instead. */
export function addOwnShoppingItem(
  transaction: Transaction,
  text: string,
): Promise<RecordChange[]> {
  const id = getTextItemId('own', text);
  return transaction.applyChanges([
    { table: 'shoppingItems', id, data: { text } },
    createUncheckChange({ id }),
  ]);
}

export function deleteOwnShoppingItem(
  transaction: Transaction,
  id: string,
): Promise<RecordChange[]> {
  return transaction.applyChanges([
    { table: 'shoppingItems', id, data: null },
    createUncheckChange({ id }),
  ]);
}
