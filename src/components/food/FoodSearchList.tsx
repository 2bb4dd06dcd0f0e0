import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { MIN_QUERY_LENGTH, useFoodSearch } from '@/hooks/foods/useFoodSearch';

import { EmptyState } from '../EmptyState';
import { CatalogStatus } from './CatalogStatus';
import { FoodList, type FoodActions, type FoodListItem } from './FoodList';

interface FoodSearchListProps extends FoodActions {
  /** The search field's text. */
  text: string;
  /** Whether the caller also reads `text` as a whole meal, which the prompt then suggests. */
  acceptsMeal?: boolean;
  /** Shown above the results. It replaces the message for a query without matches. */
  header?: ReactElement | null;
  /** The buttons offered when nothing matches. */
  noMatchActions?: ReactNode;
}

function createSection(heading: string, foods: readonly FoodListItem[]): FoodListItem[] {
  return foods.length > 0 ? [{ heading }, ...foods] : [];
}

/** The user's matching foods followed by the catalogue's; often-logged foods if `text` is empty. */
export function FoodSearchList({
  text,
  acceptsMeal,
  header,
  noMatchActions,
  ...actions
}: FoodSearchListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<FoodListItem>>(null);
  const { query, libraryFoods, catalogFoods, ...search } = useFoodSearch(text);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function listItems(): FoodListItem[] {
    if (libraryFoods.length === 0 && !header) return catalogFoods;
    const libraryHeading = t(query ? 'addFood.search.yourFoods' : 'addFood.search.oftenLogged');
    return [
      ...createSection(libraryHeading, libraryFoods),
      ...createSection(t('addFood.search.allFoods'), catalogFoods),
    ];
  }

  const items = listItems();
  const promptKey = acceptsMeal ? 'mealPrompt' : 'foodPrompt';
  const emptyState = query ? (
    <EmptyState
      icon="magnify-close"
      title={t('addFood.search.noMatches.title')}
      message={t('addFood.search.noMatches.message')}
    >
      {noMatchActions}
    </EmptyState>
  ) : (
    <EmptyState
      icon="magnify"
      title={t(`addFood.search.${promptKey}.title`)}
      message={t(`addFood.search.${promptKey}.message`, { minLength: MIN_QUERY_LENGTH })}
    />
  );

  return (
    <FoodList
      ref={listRef}
      items={items}
      header={
        <>
          <CatalogStatus hasQueryError={search.hasCatalogError} />
          {header}
        </>
      }
      footer={search.isComplete && items.length === 0 && !header ? emptyState : null}
      onEndReached={search.loadNextPage}
      {...actions}
    />
  );
}
