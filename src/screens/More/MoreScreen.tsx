import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumStatusRow } from '@/components/account/PremiumStatusRow';
import { ExportRow } from '@/components/data/ExportRow';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PremiumRow } from '@/components/PremiumRow';
import { useBaseTargets } from '@/hooks/diary/useGoals';
import { useProfile } from '@/hooks/health/useProfile';
import { usePrefetchCurrentWeekPlan } from '@/hooks/planning/usePlan';
import { usePrefetchShoppingList } from '@/hooks/planning/useShoppingList';

import { RecipesRow } from '../Recipes/RecipesRow';

/** Keeps the values that Settings shows loaded, so that its first frame is complete. */
function SettingsPrefetch(): ReactNode {
  useBaseTargets();
  useProfile();
  return null;
}

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prefetchWeekPlan = usePrefetchCurrentWeekPlan();
  const prefetchShoppingList = usePrefetchShoppingList();
  return (
    <Screen title={t('shell.tabs.More')}>
      <ListGroup title={t('recipes.section')}>
        <RecipesRow />
        <PremiumRow
          icon="calendar-week-outline"
          title={t('planner.title')}
          subtitle={t('planner.summary')}
          onPrefetch={prefetchWeekPlan}
          onPress={() => navigation.navigate('MealPlanner')}
        />
        <PremiumRow
          icon="cart-outline"
          title={t('shopping.title')}
          subtitle={t('shopping.summary')}
          onPrefetch={prefetchShoppingList}
          onPress={() => navigation.navigate('ShoppingList')}
        />
      </ListGroup>
      <ListGroup title={t('friends.section')}>
        <ListRow
          icon="account-multiple-outline"
          title={t('friends.title')}
          subtitle={t('friends.summary')}
          onPress={() => navigation.navigate('Friends')}
        />
        <PremiumRow
          icon="file-document-outline"
          title={t('report.title')}
          subtitle={t('report.summary')}
          onPress={() => navigation.navigate('Report')}
        />
        <ExportRow />
      </ListGroup>
      <ListGroup title={t('settings.appSection')}>
        <ListRow
          icon="cog-outline"
          title={t('settings.title')}
          subtitle={t('settings.summary')}
          onPress={() => navigation.navigate('Settings')}
        />
        <PremiumStatusRow />
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('about.summary')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <SettingsPrefetch />
    </Screen>
  );
}
