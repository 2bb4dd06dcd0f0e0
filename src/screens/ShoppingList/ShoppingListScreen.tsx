import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { PremiumGate } from '@/components/PremiumGate';
import { QueryView } from '@/components/QueryView';
import type { ShoppingList } from '@/db/shoppingList';
import { groupBySection } from '@/domain/planning/shoppingList';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useShareText } from '@/hooks/planning/useShareText';
import { useShoppingList } from '@/hooks/planning/useShoppingList';
import { formatShoppingList, getSectionName } from '@/locales/formatShopping';

import { OwnItemField } from './OwnItemField';
import { ShoppingItemRow } from './ShoppingItemRow';
import { ShoppingSummary } from './ShoppingSummary';

/** Enough rows to fill a phone's screen. */
const INITIAL_ROW_COUNT = 8;

function ShareButton({ list }: { list: ShoppingList }): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const shareText = useShareText();
  if (list.rows.length === 0) return null;
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('shopping.share.action')}
      onPress={() =>
        shareText({ title: t('shopping.title'), text: formatShoppingList(list, unitSystem) })
      }
    />
  );
}

function ShoppingSections({ list }: { list: ShoppingList }): ReactNode {
  const sections = groupBySection(list.rows);
  const initialRows = sections.flatMap(({ rows }) => rows).slice(0, INITIAL_ROW_COUNT);
  return (
    <FlatList
      data={sections}
      initialNumToRender={Math.max(groupBySection(initialRows).length, 1)}
      maxToRenderPerBatch={2}
      renderItem={({ item: section }) => (
        <ListGroup title={getSectionName(section.key)}>
          {section.rows.map((row) => (
            <ShoppingItemRow key={row.id} row={row} />
          ))}
        </ListGroup>
      )}
      ListHeaderComponent={<ShoppingSummary list={list} />}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 pb-20"
    />
  );
}

export function ShoppingListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useShoppingList();
  const title = t('shopping.title');
  return (
    <PremiumGate frame={Screen} title={title}>
      <Screen
        title={title}
        isScrollable={false}
        actions={query.data && <ShareButton list={query.data} />}
        footer={<OwnItemField />}
      >
        <QueryView query={query}>{(list) => <ShoppingSections list={list} />}</QueryView>
      </Screen>
    </PremiumGate>
  );
}
