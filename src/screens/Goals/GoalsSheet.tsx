import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { BaseGoalFields } from '@/components/fields/BaseGoalFields';
import { Sheet } from '@/components/layout/Sheet';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { baseGoalsFormSchema, type BaseTargets } from '@/domain/diary/goals';
import { useBaseTargets, useSaveBaseGoals } from '@/hooks/diary/useGoals';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';

function GoalsForm({ targets }: { targets: BaseTargets }): ReactNode {
  const { t } = useTranslation();
  const saveBaseGoals = useSaveBaseGoals();
  const closeScreen = useCloseScreen();
  const { control, formState, handleSubmit } = useSchemaForm(baseGoalsFormSchema, {
    cholesterolMg: String(targets.cholesterolMg),
    kcal: String(targets.kcal),
  });

  const submitGoals = handleSubmit(async (values) => {
    if (await saveBaseGoals(values)) closeScreen();
  });

  return (
    <Sheet
      title={t('goals.title')}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={submitGoals} />}
    >
      <BaseGoalFields control={control} onSubmit={submitGoals} />
      <Text color="textSecondary">
        {t('goals.appliesFromToday')} {t('goals.disclaimer')}
      </Text>
    </Sheet>
  );
}

export function GoalsSheet(): ReactNode {
  return (
    <QueryView query={useBaseTargets()}>{(targets) => <GoalsForm targets={targets} />}</QueryView>
  );
}
