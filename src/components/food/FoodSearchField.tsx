import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../fields/SearchField';

export function FoodSearchField(props: {
  value: string;
  onChangeText(text: string): void;
}): ReactNode {
  const { t } = useTranslation();
  return <SearchField autoFocus label={t('addFood.search.label')} {...props} />;
}
