import type { UseQueryResult } from '@tanstack/react-query';

import {
  addOwnShoppingItem,
  clearShoppingChecks,
  deleteOwnShoppingItem,
  readShoppingList,
  saveShoppingRange,
  toggleShoppingRow,
  type ShoppingList,
} from '@/db/shoppingList';
import type { DayRange } from '@/domain/days';
import type { ShoppingRow } from '@/domain/planning/shoppingList';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useDatabaseWrite, type DatabaseWrite } from './useDatabaseWrite';

export function useShoppingList(): UseQueryResult<ShoppingList> {
  return useDatabaseQuery({
    key: ['shoppingList'],
    tables: ['shoppingRanges', 'shoppingItems', 'shoppingChecks', 'planItems', 'recipes'],
    load: readShoppingList,
  });
}

export function useSaveShoppingRange(): DatabaseWrite<DayRange> {
  return useDatabaseWrite(saveShoppingRange);
}

export function useToggleShoppingRow(): DatabaseWrite<ShoppingRow> {
  return useDatabaseWrite(toggleShoppingRow);
}

export function useClearShoppingChecks(): DatabaseWrite<void> {
  return useDatabaseWrite(clearShoppingChecks);
}

export function useAddOwnShoppingItem(): DatabaseWrite<string> {
  return useDatabaseWrite(addOwnShoppingItem);
}

export function useDeleteOwnShoppingItem(): DatabaseWrite<string> {
  return useDatabaseWrite(deleteOwnShoppingItem);
}
