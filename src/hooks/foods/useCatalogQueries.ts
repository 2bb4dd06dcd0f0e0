import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Catalog, FoodPage, Subcategory } from '@/catalog/catalog';
import type { Food } from '@/domain/food/food';

import { LOCAL_QUERY_OPTIONS } from '../database/queryClient';
import { useCatalog } from './useCatalog';

type PageLoader = (catalog: Catalog, cursor: string | undefined) => Promise<FoodPage>;

function flattenPages({ pages }: { pages: FoodPage[] }): Food[] {
  return pages.flatMap((page) => page.foods);
}

/** Results are cached by `key`, so a late answer can never replace that of a newer key. */
function useFoodPages(key: QueryKey, loadPage: PageLoader): UseInfiniteQueryResult<Food[]> {
  const { data: catalog } = useCatalog();
  return useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...key, catalog?.info.version],
    queryFn: catalog ? ({ pageParam }) => loadPage(catalog, pageParam) : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: FoodPage) => page.nextCursor,
    placeholderData: catalog ? keepPreviousData : undefined,
    select: flattenPages,
  });
}

/** Does nothing before the first page has loaded, as while the catalogue installs. */
export function loadNextPage(query: UseInfiniteQueryResult<Food[]>): void {
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
}

/** While `query` loads, the data is that of the previous query. */
export function useCatalogSearch(query: string): UseInfiniteQueryResult<Food[]> {
  return useFoodPages(['catalogSearch', query], (catalog, cursor) =>
    catalog.searchFoods(query, cursor),
  );
}

export function useSubcategoryFoods({
  category,
  name,
}: Subcategory): UseInfiniteQueryResult<Food[]> {
  return useFoodPages(['subcategoryFoods', category, name], (catalog, cursor) =>
    catalog.browseFoods(category, name, cursor),
  );
}

export function useSubcategories(): UseQueryResult<Subcategory[]> {
  const { data: catalog } = useCatalog();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['subcategories', catalog?.info.version],
    queryFn: catalog ? () => catalog.listSubcategories() : skipToken,
  });
}
