import type { UseQueryResult } from '@tanstack/react-query';

import { saveFavorite, type FavoriteChange } from '@/db/favorites';
import type { Food } from '@/domain/food/food';
import { listFavoriteFoods } from '@/workflows/foods/foodLibrary';

import { useDatabaseWrite, type DatabaseWrite } from '../database/useDatabaseWrite';
import { useFoodQuery } from './useFoodQuery';

export function useFavoriteFoods(): UseQueryResult<Food[]> {
  return useFoodQuery(['favoriteFoods'], ['favorites', 'foods'], listFavoriteFoods);
}

export function useSaveFavorite(): DatabaseWrite<FavoriteChange> {
  return useDatabaseWrite(saveFavorite);
}
