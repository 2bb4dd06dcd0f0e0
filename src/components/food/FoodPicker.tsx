import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { FoodActions } from './FoodList';
import { FoodSearchField } from './FoodSearchField';
import { FoodSearchList } from './FoodSearchList';

/** A search field and its results. It fills a `Sheet` with `isTall` and `isScrollable={false}`. */
export function FoodPicker({
  initialQuery = '',
  ...actions
}: FoodActions & { initialQuery?: string }): ReactNode {
  const [text, setText] = useState(initialQuery);
  return (
    <>
      <View className="px-5 pb-3">
        <FoodSearchField value={text} onChangeText={setText} />
      </View>
      <FoodSearchList text={text} {...actions} />
    </>
  );
}
