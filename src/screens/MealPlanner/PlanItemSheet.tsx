import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FoodEntryForm } from '@/components/diary/FoodEntryForm';
import { Sheet } from '@/components/layout/Sheet';
import { Notice } from '@/components/Notice';
import { PremiumGate } from '@/components/PremiumGate';
import { RecordLoader } from '@/components/RecordLoader';
import { getLoggedEntryId } from '@/domain/planning/planItem';
import { useRecord } from '@/hooks/database/useRecords';
import { useDeletePlanItem, useSavePlanItems } from '@/hooks/planning/usePlan';

function LoggedNotice({ planItemId }: { planItemId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: entry } = useRecord('logEntries', getLoggedEntryId(planItemId));
  if (!entry) return null;
  return (
    <Notice icon="check-circle" message={t('planner.item.alreadyLogged')}>
      <Button
        variant="text"
        label={t('planner.item.editEntry')}
        onPress={() => navigation.navigate('EntryEdit', { id: entry.id })}
      />
    </Notice>
  );
}

/** Changes a plan item's amount, moves it to another meal or day, or deletes it. */
export function PlanItemSheet({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const savePlanItems = useSavePlanItems();
  const deletePlanItem = useDeletePlanItem();
  const { id } = route.params;
  const title = t('planner.item.title');
  return (
    <PremiumGate frame={Sheet} title={title}>
      <RecordLoader key={id} table="planItems" id={id} frame={Sheet} title={title}>
        {(item) =>
          item && (
            <FoodEntryForm
              entry={item}
              onSave={(editedItem, message) => savePlanItems([editedItem], message)}
              onDelete={deletePlanItem}
            >
              <LoggedNotice planItemId={id} />
            </FoodEntryForm>
          )
        }
      </RecordLoader>
    </PremiumGate>
  );
}
