import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FoodEntry, LogEntry } from '@/domain/diary/logEntry';
import { sumNutrient } from '@/domain/diary/totals';
import type { NutrientKey } from '@/domain/nutrients';
import { useLayout } from '@/hooks/ui/useLayout';
import { formatFoodAmount, getEntryName } from '@/locales/formatAmount';
import { formatNutrientTotal } from '@/locales/formatNutrient';

import { CATEGORY_ICONS } from '../food/categoryIcons';
import { IconDisc } from '../Icon';
import { SwipeToDelete } from '../SwipeToDelete';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function formatPortionAndBrand(entry: FoodEntry): string {
  return [formatFoodAmount(entry), entry.food.brand].filter(Boolean).join(' · ');
}

function formatEntryNutrient(entry: LogEntry, key: NutrientKey): string {
  return formatNutrientTotal(key, sumNutrient([entry], key));
}

interface EntryRowProps {
  entry: LogEntry;
  onPress(): void;
  /** Resolves to whether the entry was deleted. */
  onDelete(): Promise<boolean>;
  /** Shown beneath the portion. */
  children?: ReactNode;
}

export function EntryRow({ entry, onPress, onDelete, children }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const isFood = entry.kind === 'food';
  const icon = isFood ? CATEGORY_ICONS[entry.food.category] : 'lightning-bolt';

  const content = (
    <View
      className={`min-h-16 border-t border-hairline px-4 py-2.5 ${isCompact ? '' : 'flex-row items-center gap-3'}`}
    >
      {!isCompact && <IconDisc name={icon} />}
      <View className={isCompact ? '' : 'flex-1'}>
        <Text variant="item" numberOfLines={isCompact ? 4 : 2}>
          {getEntryName(entry)}
        </Text>
        {isFood && (
          <Text color="textMuted" numberOfLines={2}>
            {formatPortionAndBrand(entry)}
          </Text>
        )}
        {children}
      </View>
      <View className={isCompact ? '' : 'min-w-20 max-w-[40%] items-end'}>
        <Text variant="title">{formatEntryNutrient(entry, 'cholesterolMg')}</Text>
        {isFood && (
          <Text variant="caption" color="satFat">
            {t('diary.saturatedFatAmount', { amount: formatEntryNutrient(entry, 'satFatG') })}
          </Text>
        )}
      </View>
    </View>
  );

  return (
    <SwipeToDelete recordId={entry.id} onDelete={onDelete}>
      {(isSwiping) => (
        <Touchable
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && onDelete()
          }
          onPress={() => isSwiping || onPress()}
          className="web:-outline-offset-2"
        >
          {content}
        </Touchable>
      )}
    </SwipeToDelete>
  );
}
