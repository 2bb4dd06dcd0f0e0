import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { Food } from '@/domain/food/food';
import { excludeListedFoods, searchLibrary } from '@/domain/food/library';

import { loadNextPage, useCatalogSearch } from './useCatalogQueries';
import { useFoodLibrary } from './useFoods';

export const MIN_QUERY_LENGTH = 2;

/** With `leading`, ordinary typing searches at once. Only bursts, such as a held key, are merged. */
const DEBOUNCE_MS = 60;
const DEBOUNCE_OPTIONS = { leading: true, maxWait: 2 * DEBOUNCE_MS };

/** Within the first page, so that loading another page never moves rows that are in view. */
const PROMOTABLE_MATCH_COUNT = 20;

interface FoodSearch {
  /** The query that the foods answer; empty if the text is shorter than `MIN_QUERY_LENGTH`. */
  query: string;
  /** The user's matching foods, or the most often logged foods if `query` is empty. */
  libraryFoods: Food[];
  catalogFoods: Food[];
  /** Whether both sources have answered, so that no foods means no matches. */
  isComplete: boolean;
  hasCatalogError: boolean;
  loadNextPage(): void;
}

export function useFoodSearch(text: string): FoodSearch {
  const trimmedText = text.trim();
  const typedQuery = trimmedText.length >= MIN_QUERY_LENGTH ? trimmedText : '';
  const [requestedQuery] = useDebounce(typedQuery, DEBOUNCE_MS, DEBOUNCE_OPTIONS);
  const library = useFoodLibrary();
  const search = useCatalogSearch(requestedQuery);

  // Trails `requestedQuery` until the catalogue answers, so that the list changes in one render.
  const [query, setQuery] = useState(requestedQuery);
  if (!search.isPlaceholderData && query !== requestedQuery) setQuery(requestedQuery);

  const libraryFoods = useMemo(() => {
    if (!library) return [];
    if (query === '') return library.history.map((item) => item.food);
    return searchLibrary(library, query, search.data?.slice(0, PROMOTABLE_MATCH_COUNT));
  }, [library, query, search.data]);
  const catalogFoods = useMemo(
    () => excludeListedFoods(search.data ?? [], libraryFoods),
    [search.data, libraryFoods],
  );

  return {
    query,
    libraryFoods,
    catalogFoods,
    isComplete: library !== undefined && search.data !== undefined,
    hasCatalogError: search.isError,
    loadNextPage: () => loadNextPage(search),
  };
}
