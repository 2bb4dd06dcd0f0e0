import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { currentPasswordField } from '@/components/account/credentialFields';
import { PasswordInput } from '@/components/account/CredentialInputs';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Sheet } from '@/components/layout/Sheet';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useServerForm } from '@/hooks/account/useServerForm';
import { useCloseScreenWhen } from '@/hooks/ui/useCloseScreenWhen';

const schema = z.object({ password: currentPasswordField });

/** A sheet rather than a dialog, because its button must stay above the keyboard. */
export function DeleteAccountSheet(): ReactNode {
  const { t } = useTranslation();
  useCloseScreenWhen(useAccount() === null);
  const form = useServerForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: useAccountActions().deleteAccount,
    fieldErrors: { wrongPassword: { name: 'password' } },
  });
  return (
    <Sheet
      title={t('account.deletion.question')}
      footer={<SubmitButton isDestructive label={t('account.deletion.title')} form={form} />}
    >
      <Text color="textSecondary">{t('account.deletion.message')}</Text>
      <PasswordInput control={form.control} name="password" />
    </Sheet>
  );
}
