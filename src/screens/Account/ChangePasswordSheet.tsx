import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { currentPasswordField, newPasswordField } from '@/components/account/credentialFields';
import { PasswordInput } from '@/components/account/CredentialInputs';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Sheet } from '@/components/layout/Sheet';
import { useAccount } from '@/hooks/account/useAccount';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useServerForm } from '@/hooks/account/useServerForm';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useCloseScreenWhen } from '@/hooks/ui/useCloseScreenWhen';
import { showToast } from '@/hooks/ui/useToast';

const schema = z.object({ password: currentPasswordField, newPassword: newPasswordField });

export function ChangePasswordSheet(): ReactNode {
  const { t } = useTranslation();
  const { changePassword } = useAccountActions();
  const closeScreen = useCloseScreen();
  useCloseScreenWhen(useAccount() === null);
  const form = useServerForm({
    schema,
    defaultValues: { password: '', newPassword: '' },
    async onSubmit(values) {
      await changePassword(values);
      showToast({ message: t('account.security.passwordChanged') });
      closeScreen();
    },
    fieldErrors: { wrongPassword: { name: 'password' } },
  });
  return (
    <Sheet
      title={t('account.security.changePassword')}
      subtitle={t('account.security.changePasswordNote')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<SubmitButton label={t('common.save')} form={form} />}
    >
      <PasswordInput
        control={form.control}
        name="password"
        label={t('account.fields.currentPassword')}
        autoFocus
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordInput
        isNew
        control={form.control}
        name="newPassword"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
