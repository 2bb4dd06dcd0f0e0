import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasAccounts } from '@/hooks/account/useAccount';

import { Button } from '../Button';
import { Notice } from '../Notice';

/** What a guest can do where a feature needs an account. */
export function GuestActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useHasAccounts()) return <Notice message={t('apiErrors.noServer')} />;
  return (
    <>
      <Button label={t('account.register.title')} onPress={() => navigation.navigate('Register')} />
      <Button
        variant="text"
        label={t('account.signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
}
