import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { BaseTargets } from '@/domain/diary/goals';
import { useBaseTargets } from '@/hooks/diary/useGoals';
import { formatNutrient } from '@/locales/formatNutrient';

import { NutrientGoalsRow } from '../NutrientGoals/NutrientGoalsRow';
import { ProfileRow } from '../Profile/ProfileRow';

export function PersonalSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: targets } = useBaseTargets();

  function formatTargets({ cholesterolMg, kcal }: BaseTargets): string {
    return t('goals.summary', {
      cholesterol: formatNutrient('cholesterolMg', cholesterolMg),
      calories: formatNutrient('kcal', kcal),
    });
  }

  return (
    <ListGroup title={t('settings.youSection')}>
      <ListRow
        icon="flag-outline"
        title={t('goals.title')}
        subtitle={targets && formatTargets(targets)}
        onPress={() => navigation.navigate('Goals')}
      />
      <NutrientGoalsRow />
      <ProfileRow />
    </ListGroup>
  );
}
