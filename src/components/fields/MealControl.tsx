import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MEALS, type Meal } from '@/domain/diary/meals';

import { SegmentedControl } from './SegmentedControl';

export function MealControl(props: { value: Meal; onChange(meal: Meal): void }): ReactNode {
  const { t } = useTranslation();
  const choices = MEALS.map((meal) => ({ value: meal, label: t(`common.meals.${meal}`) }));
  return <SegmentedControl label={t('common.meal')} choices={choices} {...props} />;
}
