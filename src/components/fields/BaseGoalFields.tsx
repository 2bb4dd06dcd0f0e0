import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BASE_GOAL_KEYS, type BaseGoalKey, type BaseTargets } from '@/domain/diary/goals';
import { NUTRIENTS } from '@/domain/nutrients';

import { FormTextField } from './FormFields';

interface BaseGoalFieldsProps {
  control: Control<Record<BaseGoalKey, string>, unknown, BaseTargets>;
  onSubmit(): void;
}

/** The fields of `baseGoalsFormSchema`. */
export function BaseGoalFields({ control, onSubmit }: BaseGoalFieldsProps): ReactNode {
  const { t } = useTranslation();
  return BASE_GOAL_KEYS.map((key) => (
    <FormTextField
      key={key}
      control={control}
      name={key}
      label={t(`goals.${key}.label`)}
      hint={t(`goals.${key}.hint`)}
      unit={NUTRIENTS[key].unit}
      numeric="decimal"
      onSubmitEditing={() => onSubmit()}
    />
  ));
}
