import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { newPasswordField, usernameField } from '@/components/account/credentialFields';
import { PasswordInput, UsernameInput } from '@/components/account/CredentialInputs';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Button } from '@/components/Button';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useServerForm } from '@/hooks/account/useServerForm';

import { SignInFrame, type SignInFormProps } from './SignInFrame';

const schema = z.object({ username: usernameField, password: newPasswordField });

export function RegisterForm({ onModeChange }: SignInFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useServerForm({
    schema,
    defaultValues: { username: '', password: '' },
    onSubmit: useAccountActions().register,
    fieldErrors: { usernameTaken: { name: 'username' } },
  });
  return (
    <SignInFrame
      title={t('account.register.title')}
      introduction={t('account.register.introduction')}
      submitButton={<SubmitButton label={t('account.register.title')} form={form} />}
      alternatives={
        <Button
          variant="text"
          label={t('account.register.hasAccount')}
          onPress={() => onModeChange('password')}
        />
      }
    >
      <UsernameInput
        control={form.control}
        name="username"
        hint={t('account.fields.usernameHint')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordInput
        isNew
        label={t('account.fields.password')}
        control={form.control}
        name="password"
        onSubmitEditing={form.submit}
      />
    </SignInFrame>
  );
}
