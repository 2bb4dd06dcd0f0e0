import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '../fields/SearchField';
import type { FoodActions } from './FoodList';
import { FoodSearchList } from './FoodSearchList';

/** A search field and its results. It fills a `Sheet` with `isTall` and `isScrollable={false}`. */
export function FoodPicker({
  initialQuery = '',
  ...actions
}: FoodActions & { initialQuery?: string }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialQuery);
  return (
    <>
      <View className="px-5 pb-3">
        <SearchField
          autoFocus
          label={t('addFood.search.label')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <FoodSearchList text={text} {...actions} />
    </>
  );
}
