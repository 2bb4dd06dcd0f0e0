import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FormChoiceField, FormTextField } from '@/components/fields/FormFields';
import { Sheet } from '@/components/layout/Sheet';
import { SheetQueryView } from '@/components/layout/SheetQueryView';
import { Notice } from '@/components/Notice';
import { PremiumRequired } from '@/components/PremiumRequired';
import { Text } from '@/components/Text';
import { PREMIUM_GOAL_KEYS, PREMIUM_GOAL_RANGE } from '@/domain/intake/nutrientGoals';
import { GOAL_DIRECTIONS, NUTRIENTS, type NutrientKey } from '@/domain/nutrients';
import { createNumberField } from '@/domain/text/fieldSchemas';
import { formatFieldNumber } from '@/domain/text/formatNumber';
import { useIsPremium } from '@/hooks/account/usePremium';
import {
  useNutrientGoal,
  useSaveNutrientGoal,
  type NutrientGoalDetails,
} from '@/hooks/diary/useNutrientGoal';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { formatNutrient, getNutrientName } from '@/locales/formatNutrient';

const formSchema = z.object({
  dailyTarget: createNumberField(PREMIUM_GOAL_RANGE),
  direction: z.enum(GOAL_DIRECTIONS),
});

function CoverageNotice({ coverage }: Pick<NutrientGoalDetails, 'coverage'>): ReactNode {
  const { t } = useTranslation();
  if (coverage.foodCount === 0) return <Notice message={t('nutrientGoals.coverage.none')} />;
  const level = coverage.knownCount === coverage.foodCount ? 'complete' : 'partial';
  return <Notice message={t(`nutrientGoals.coverage.${level}`, coverage)} />;
}

function GoalForm({
  nutrientKey,
  goal,
  reference,
  coverage,
}: NutrientGoalDetails & { nutrientKey: NutrientKey }): ReactNode {
  const { t } = useTranslation();
  const saveGoal = useSaveNutrientGoal();
  const closeScreen = useCloseScreen();
  const name = getNutrientName(nutrientKey);
  const { unit, direction } = NUTRIENTS[nutrientKey];
  const { control, formState, handleSubmit } = useSchemaForm(formSchema, {
    dailyTarget: formatFieldNumber(goal?.dailyTarget),
    direction: goal?.direction ?? direction,
  });
  const referenceHint =
    reference &&
    t('nutrientGoals.referenceHint', {
      kind: t(`trends.referenceKinds.${reference.kind}`),
      amount: formatNutrient(nutrientKey, reference.amount),
    });

  const submitGoal = handleSubmit(async (values) => {
    if (await saveGoal({ nutrientKey, ...values })) closeScreen();
  });

  async function removeGoal(): Promise<void> {
    const message = t('nutrientGoals.removed', { name });
    if (await saveGoal({ nutrientKey, direction, dailyTarget: null }, message)) closeScreen();
  }

  return (
    <Sheet
      title={t('nutrientGoals.formTitle', { name })}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={submitGoal} />}
    >
      <FormChoiceField
        control={control}
        name="direction"
        label={t('nutrientGoals.direction')}
        choices={GOAL_DIRECTIONS.map((value) => ({
          value,
          label: t(`nutrientGoals.directions.${value}`),
        }))}
      />
      <FormTextField
        control={control}
        name="dailyTarget"
        label={t('nutrientGoals.amount')}
        hint={referenceHint ?? undefined}
        unit={unit}
        numeric="decimal"
        autoFocus
        onSubmitEditing={() => submitGoal()}
      />
      <CoverageNotice coverage={coverage} />
      {goal && (
        <>
          <Text color="textMuted">{t('goals.appliesFromToday')}</Text>
          <Button variant="tonal" label={t('nutrientGoals.remove')} onPress={removeGoal} />
        </>
      )}
    </Sheet>
  );
}

function GoalEditor({ nutrientKey }: { nutrientKey: NutrientKey }): ReactNode {
  return (
    <SheetQueryView title={getNutrientName(nutrientKey)} query={useNutrientGoal(nutrientKey)}>
      {(details) => <GoalForm nutrientKey={nutrientKey} {...details} />}
    </SheetQueryView>
  );
}

export function NutrientGoalSheet({
  route,
}: StaticScreenProps<{ nutrientKey: string }>): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const nutrientKey = PREMIUM_GOAL_KEYS.find((key) => key === route.params.nutrientKey);
  if (isPremium && nutrientKey) return <GoalEditor nutrientKey={nutrientKey} />;
  return (
    <Sheet title={t('nutrientGoals.title')}>
      {isPremium ? (
        <EmptyState icon="alert-circle-outline" title={t('common.loadFailed')} />
      ) : (
        <PremiumRequired />
      )}
    </Sheet>
  );
}
