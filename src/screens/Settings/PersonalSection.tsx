import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { BaseTargets } from '@/domain/diary/goals';
import { useToday } from '@/hooks/useDays';
import { useBaseTargets } from '@/hooks/useGoals';
import { useProfile } from '@/hooks/useProfile';
import { formatNutrient } from '@/locales/formatNutrient';
import { formatProfile } from '@/locales/formatProfile';

import { NutrientGoalsRow } from '../NutrientGoals/NutrientGoalsRow';

export function PersonalSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data: targets } = useBaseTargets();
  const { data: profile } = useProfile();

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
      <ListRow
        icon="account-outline"
        title={t('settings.profile.title')}
        subtitle={profile && (formatProfile(profile, today) || t('settings.profile.empty'))}
        onPress={() => navigation.navigate('Profile')}
      />
    </ListGroup>
  );
}
