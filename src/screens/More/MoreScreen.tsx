import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumStatusRow } from '@/components/account/PremiumStatusRow';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('shell.tabs.More')}>
      <ListGroup title={t('friends.section')}>
        <ListRow
          icon="account-multiple-outline"
          title={t('friends.title')}
          subtitle={t('friends.summary')}
          onPress={() => navigation.navigate('Friends')}
        />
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
