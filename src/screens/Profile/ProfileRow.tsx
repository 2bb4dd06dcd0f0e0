import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/diary/useDays';
import { useProfile } from '@/hooks/health/useProfile';
import { formatProfile } from '@/locales/formatProfile';

export function ProfileRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data: profile } = useProfile();
  return (
    <ListRow
      icon="account-outline"
      title={t('settings.profile.title')}
      subtitle={profile && (formatProfile(profile, today) || t('settings.profile.empty'))}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
