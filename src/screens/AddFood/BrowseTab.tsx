import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Subcategory } from '@/catalog/catalog';
import { CatalogStatus } from '@/components/food/CatalogStatus';
import { CATEGORY_ICONS } from '@/components/food/categoryIcons';
import { FoodList, type FoodActions } from '@/components/food/FoodList';
import { IconButton } from '@/components/IconButton';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Heading } from '@/components/Text';
import { FOOD_CATEGORIES, type FoodCategory } from '@/domain/food/categories';
import { formatNumber } from '@/domain/text/formatNumber';
import {
  loadNextPage,
  useSubcategories,
  useSubcategoryFoods,
} from '@/hooks/foods/useCatalogQueries';
import { useHardwareBack } from '@/hooks/ui/useHardwareBack';
import { i18n } from '@/locales/i18n';

function formatFoodCount(subcategories: readonly Subcategory[]): string {
  const count = subcategories.reduce((sum, { foodCount }) => sum + foodCount, 0);
  return i18n.t('addFood.browse.foodCount', { count, formattedCount: formatNumber(count) });
}

function LevelHeader({ title, onBack }: { title: string; onBack(): void }): ReactNode {
  const { t } = useTranslation();
  useHardwareBack(onBack);
  return (
    <View className="flex-row items-center gap-1 py-1 pl-2 pr-5">
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      <Heading className="flex-1">{title}</Heading>
    </View>
  );
}

function RowList({ rows }: { rows: ListRowProps[] }): ReactNode {
  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.title}
      renderItem={({ item }) => <ListRow {...item} />}
      contentContainerClassName="px-1 pb-4"
    />
  );
}

function SubcategoryFoodList({
  subcategory,
  ...actions
}: FoodActions & { subcategory: Subcategory }): ReactNode {
  const query = useSubcategoryFoods(subcategory);
  return (
    <FoodList
      items={query.data ?? []}
      footer={<CatalogStatus hasQueryError={query.isError} />}
      onEndReached={() => loadNextPage(query)}
      {...actions}
    />
  );
}

/** Three levels: categories, their subcategories or restaurant chains, and foods. */
export function BrowseTab(actions: FoodActions): ReactNode {
  const { t } = useTranslation();
  const { data: subcategories, isError } = useSubcategories();
  const [openCategory, setOpenCategory] = useState<FoodCategory | null>(null);
  const [openSubcategory, setOpenSubcategory] = useState<Subcategory | null>(null);

  if (!subcategories) {
    return (
      <View className="px-5">
        <CatalogStatus hasQueryError={isError} />
      </View>
    );
  }

  if (openSubcategory) {
    return (
      <>
        <LevelHeader title={openSubcategory.name} onBack={() => setOpenSubcategory(null)} />
        <SubcategoryFoodList subcategory={openSubcategory} {...actions} />
      </>
    );
  }

  if (openCategory) {
    const subcategoryRows = subcategories
      .filter(({ category }) => category === openCategory)
      .map((subcategory) => ({
        title: subcategory.name,
        subtitle: formatFoodCount([subcategory]),
        onPress: () => setOpenSubcategory(subcategory),
      }));
    return (
      <>
        <LevelHeader
          title={t(`food.categories.${openCategory}`)}
          onBack={() => setOpenCategory(null)}
        />
        <RowList rows={subcategoryRows} />
      </>
    );
  }

  const categoryRows = FOOD_CATEGORIES.flatMap((category) => {
    const members = subcategories.filter((subcategory) => subcategory.category === category);
    if (members.length === 0) return [];
    return {
      title: t(`food.categories.${category}`),
      subtitle: formatFoodCount(members),
      icon: CATEGORY_ICONS[category],
      onPress: () => setOpenCategory(category),
    };
  });
  return <RowList rows={categoryRows} />;
}
