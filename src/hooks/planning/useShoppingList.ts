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

import {
  useDatabasePrefetch,
  useDatabaseQuery,
  type DatabaseQuery,
} from '../database/useDatabaseQuery';
import { useDatabaseWrite, type DatabaseWrite } from '../database/useDatabaseWrite';

const SHOPPING_LIST_QUERY: DatabaseQuery<ShoppingList> = {
  key: ['shoppingList'],
  tables: ['shoppingRanges', 'shoppingItems', 'shoppingChecks', 'planItems', 'recipes'],
  load: readShoppingList,
};

export function useShoppingList(): UseQueryResult<ShoppingList> {
  return useDatabaseQuery(SHOPPING_LIST_QUERY);
}

export function usePrefetchShoppingList(): () => Promise<void> {
  const prefetchQuery = useDatabasePrefetch();
  return () => prefetchQuery(SHOPPING_LIST_QUERY);
}

/** Resolves once the list has reloaded, so that the next screen does not show the previous list. */
export function useSaveShoppingRange(): DatabaseWrite<DayRange> {
  const prefetchList = usePrefetchShoppingList();
  const saveRange = useDatabaseWrite(saveShoppingRange);
  return async (range, successMessage) => {
    const isSaved = await saveRange(range, successMessage);
    await prefetchList();
    return isSaved;
  };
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
