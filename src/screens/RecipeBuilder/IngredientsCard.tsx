import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FoodLineRow } from '@/components/food/FoodLineRow';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { FoodLine } from '@/domain/recipes/foodLine';
import { formatLineFlag } from '@/locales/formatLines';

import type { IngredientActions } from './useIngredients';

interface IngredientsCardProps {
  lines: readonly FoodLine[];
  /** Omit it for a read-only recipe. */
  actions?: IngredientActions;
}

export function IngredientsCard({ lines, actions }: IngredientsCardProps): ReactNode {
  const { t } = useTranslation();
  const flaggedCount = lines.filter(formatLineFlag).length;
  const flagSummary = flaggedCount > 0 && (
    <Text color="textSecondary">
      {t('recipes.ingredients.flaggedCount', { count: flaggedCount })}
    </Text>
  );
  return (
    <Card title={t('recipes.ingredients.title')} action={flagSummary}>
      {actions && (
        <Text color="textMuted" className="-mt-2">
          {t('recipes.ingredients.editHint')}
        </Text>
      )}
      <View className="-mb-2">
        {lines.map((line, index) => (
          <FoodLineRow
            key={index}
            line={line}
            onPress={actions && (() => actions.editLine(line))}
            trailing={
              actions && (
                <View className="-mr-3">
                  <IconButton
                    icon="close"
                    color="textMuted"
                    label={t('recipes.ingredients.remove', { text: line.text })}
                    onPress={() => actions.removeLine(line)}
                  />
                </View>
              )
            }
          />
        ))}
      </View>
    </Card>
  );
}
