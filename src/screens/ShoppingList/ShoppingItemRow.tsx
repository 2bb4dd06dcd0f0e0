import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '@/components/CheckRow';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { ShoppingRow } from '@/domain/planning/shoppingList';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { useDeleteOwnShoppingItem, useToggleShoppingRow } from '@/hooks/planning/useShoppingList';
import { formatShoppingName, formatShoppingQuantity } from '@/locales/formatShopping';

function DeleteButton({ row: { id, name } }: { row: ShoppingRow }): ReactNode {
  const { t } = useTranslation();
  const deleteOwnItem = useDeleteOwnShoppingItem();
  return (
    <IconButton
      icon="close"
      color="textMuted"
      label={t('shopping.own.delete', { name })}
      onPress={() => deleteOwnItem(id, t('shopping.own.deleted', { name }))}
    />
  );
}

export const ShoppingItemRow = memo(function ShoppingItemRow({
  row,
}: {
  row: ShoppingRow;
}): ReactNode {
  const { t } = useTranslation();
  const toggleRow = useToggleShoppingRow();
  const quantity = formatShoppingQuantity(row, useUnitSystem());
  const isBought = row.isChecked && !row.hasIncreased;
  return (
    <CheckRow
      isChecked={row.isChecked}
      onToggle={() => toggleRow(row)}
      trailing={row.kind === 'own' && <DeleteButton row={row} />}
    >
      <Text
        variant="item"
        color={isBought ? 'textMuted' : 'text'}
        className={isBought ? 'line-through' : 'no-underline'}
      >
        {formatShoppingName(row)}
      </Text>
      {quantity && (
        <Text variant="strong" color={isBought ? 'textMuted' : 'textSecondary'}>
          {quantity}
        </Text>
      )}
      {row.recipeNames.length > 0 && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {t('shopping.item.recipes', { names: row.recipeNames.join(', ') })}
        </Text>
      )}
      {row.kind === 'food' && row.isDeletedRecipe && (
        <Text variant="label">{t('shopping.item.deletedRecipe')}</Text>
      )}
      {row.hasIncreased && <Text variant="label">{t('shopping.item.increased')}</Text>}
    </CheckRow>
  );
});
