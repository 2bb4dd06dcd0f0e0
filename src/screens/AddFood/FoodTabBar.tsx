import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const FOOD_TABS = ['search', 'browse', 'recent', 'favorites', 'custom'] as const;

export type FoodTab = (typeof FOOD_TABS)[number];

export function FoodTabBar(props: { value: FoodTab; onChange(tab: FoodTab): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="-mb-px mt-1 flex-row flex-wrap border-b border-hairline px-1">
      {FOOD_TABS.map((tab) => {
        const isSelected = tab === props.value;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => props.onChange(tab)}
            className={`min-h-12 grow items-center justify-center border-b-2 px-0.5 ${isSelected ? 'border-action' : 'border-transparent'}`}
          >
            <Text variant="strong" color={isSelected ? 'text' : 'textMuted'}>
              {t(`addFood.tabs.${tab}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
