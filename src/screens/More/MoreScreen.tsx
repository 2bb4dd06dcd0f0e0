import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumStatusRow } from '@/components/account/PremiumStatusRow';
import { ExportRow } from '@/components/data/ExportRow';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useRequirePremium } from '@/hooks/usePremium';

import { RecipesRow } from '../Recipes/RecipesRow';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  return (
    <Screen title={t('shell.tabs.More')}>
      <ListGroup title={t('recipes.section')}>
        <RecipesRow />
        <ListRow
          icon="calendar-week-outline"
          title={t('planner.title')}
          subtitle={t('planner.summary')}
          onPress={() => requirePremium(() => navigation.navigate('MealPlanner'))}
        />
        <ListRow
          icon="cart-outline"
          title={t('shopping.title')}
          subtitle={t('shopping.summary')}
          onPress={() => requirePremium(() => navigation.navigate('ShoppingList'))}
        />
      </ListGroup>
      <ListGroup title={t('friends.section')}>
        <ListRow
          icon="account-multiple-outline"
          title={t('friends.title')}
          subtitle={t('friends.summary')}
          onPress={() => navigation.navigate('Friends')}
        />
        <ListRow
          icon="file-document-outline"
          title={t('report.title')}
          subtitle={t('report.summary')}
          onPress={() => requirePremium(() => navigation.navigate('Report'))}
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
    </Screen>
  );
}
