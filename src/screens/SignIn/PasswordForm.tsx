import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { currentPasswordField, usernameField } from '@/components/account/credentialFields';
import { PasswordInput, UsernameInput } from '@/components/account/CredentialInputs';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Button } from '@/components/Button';
import { useCodeChannels, useIsWebAccess } from '@/hooks/account/useAccount';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useServerForm } from '@/hooks/account/useServerForm';

import { SignInFrame, type SignInFormProps } from './SignInFrame';

const schema = z.object({ username: usernameField, password: currentPasswordField });

interface PasswordFormProps extends SignInFormProps {
  canRegister: boolean;
}

function Alternatives({ canRegister, onModeChange }: PasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const hasCodes = Boolean(useCodeChannels()?.length);
  const alternatives = [
    { mode: 'recovery', label: t('account.signIn.forgotPassword'), isOffered: hasCodes },
    { mode: 'code', label: t('account.signIn.useCode'), isOffered: hasCodes },
    { mode: 'register', label: t('account.register.title'), isOffered: canRegister },
  ] as const;
  return alternatives
    .filter(({ isOffered }) => isOffered)
    .map(({ mode, label }) => (
      <Button key={mode} variant="text" label={label} onPress={() => onModeChange(mode)} />
    ));
}

export function PasswordForm(props: PasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const isWebAccess = useIsWebAccess();
  const form = useServerForm({
    schema,
    defaultValues: { username: '', password: '' },
    onSubmit: useAccountActions().signIn,
  });
  return (
    <SignInFrame
      title={t('account.signIn.title')}
      introduction={t(isWebAccess ? 'account.web.introduction' : 'account.signIn.introduction')}
      submitButton={<SubmitButton label={t('account.signIn.title')} form={form} />}
      alternatives={<Alternatives {...props} />}
    >
      <UsernameInput
        control={form.control}
        name="username"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordInput control={form.control} name="password" onSubmitEditing={form.submit} />
    </SignInFrame>
  );
}
