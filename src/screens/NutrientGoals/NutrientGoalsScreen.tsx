import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PremiumRequired } from '@/components/PremiumRequired';
import { QueryView } from '@/components/QueryView';
import {
  listPremiumGoals,
  PREMIUM_GOAL_KEYS,
  type NutrientGoal,
} from '@/domain/intake/nutrientGoals';
import { NUTRIENT_GROUPS, NUTRIENTS, type NutrientKey } from '@/domain/nutrients';
import { useIsPremium } from '@/hooks/account/usePremium';
import { useRecords } from '@/hooks/database/useRecords';
import { useToday } from '@/hooks/diary/useDays';
import { formatGoal } from '@/locales/formatIntake';
import { getNutrientName } from '@/locales/formatNutrient';

function GoalRow({
  nutrientKey,
  goal,
}: {
  nutrientKey: NutrientKey;
  goal?: NutrientGoal;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={getNutrientName(nutrientKey)}
      subtitle={goal && formatGoal(nutrientKey, goal)}
      onPress={() => navigation.navigate('NutrientGoal', { nutrientKey })}
    />
  );
}

function GoalList({ goals }: { goals: NutrientGoal[] }): ReactNode {
  const { t } = useTranslation();
  const unsetKeys = PREMIUM_GOAL_KEYS.filter(
    (key) => !goals.some((goal) => goal.nutrientKey === key),
  );
  return (
    <>
      {goals.length > 0 && (
        <ListGroup title={t('nutrientGoals.current')}>
          {goals.map((goal) => (
            <GoalRow key={goal.nutrientKey} nutrientKey={goal.nutrientKey} goal={goal} />
          ))}
        </ListGroup>
      )}
      {NUTRIENT_GROUPS.map((group) => {
        const keys = unsetKeys.filter((key) => NUTRIENTS[key].group === group);
        return (
          keys.length > 0 && (
            <ListGroup key={group} title={t(`nutrients.groups.${group}`)}>
              {keys.map((key) => (
                <GoalRow key={key} nutrientKey={key} />
              ))}
            </ListGroup>
          )
        );
      })}
    </>
  );
}

export function NutrientGoalsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isPremium = useIsPremium();
  const query = useRecords('goals');
  return (
    <Screen title={t('nutrientGoals.title')} subtitle={t('nutrientGoals.summary')}>
      {isPremium ? (
        <QueryView query={query}>
          {(goals) => <GoalList goals={listPremiumGoals(goals, today)} />}
        </QueryView>
      ) : (
        <PremiumRequired />
      )}
    </Screen>
  );
}
