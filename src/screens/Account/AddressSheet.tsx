import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  codeField,
  createAddressField,
  currentPasswordField,
} from '@/components/account/credentialFields';
import { AddressInput, CodeInput, PasswordInput } from '@/components/account/CredentialInputs';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/layout/Sheet';
import { Notice } from '@/components/Notice';
import {
  CODE_LIFETIME_MINUTES,
  codeChannelSchema,
  type CodeChannel,
} from '@/domain/api/credentials';
import { useAccount } from '@/hooks/account/useAccount';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useServerAction } from '@/hooks/account/useServerAction';
import { useServerForm } from '@/hooks/account/useServerForm';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useCloseScreenWhen } from '@/hooks/ui/useCloseScreenWhen';
import { showToast } from '@/hooks/ui/useToast';

export function AddressSheet({ route }: StaticScreenProps<{ channel: CodeChannel }>): ReactNode {
  const { t } = useTranslation();
  const channel = codeChannelSchema.catch('email').parse(route.params.channel);
  const account = useAccount();
  const currentAddress = account?.addresses[channel] ?? '';
  const { addAddress, verifyAddress, removeAddress } = useAccountActions();
  const closeScreen = useCloseScreen();
  /** The address that a code was sent to; empty until then. */
  const [address, setAddress] = useState('');
  useCloseScreenWhen(account === null);

  function closeWithToast(message: string): void {
    showToast({ message });
    closeScreen();
  }

  const addressForm = useServerForm({
    schema: z.object({ address: createAddressField(channel), password: currentPasswordField }),
    defaultValues: { address: '', password: '' },
    onSubmit: (values) => addAddress(values).then(() => setAddress(values.address)),
    fieldErrors: { wrongPassword: { name: 'password' } },
  });
  const codeForm = useServerForm({
    schema: z.object({ code: codeField }),
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      await verifyAddress({ address, code });
      closeWithToast(t('account.security.verified', { address }));
    },
    fieldErrors: { invalidCode: { name: 'code' } },
  });
  const removal = useServerAction(async () => {
    await removeAddress({ channel });
    closeWithToast(t('account.security.removed', { address: currentAddress }));
  });

  return (
    <Sheet
      title={t(`account.addresses.${channel}.label`)}
      subtitle={t('account.security.addressPurpose')}
      hasUnsavedChanges={addressForm.formState.isDirty}
      footer={
        <SubmitButton
          label={t(address ? 'account.security.verify' : 'account.code.send')}
          form={address ? codeForm : addressForm}
        />
      }
    >
      {address ? (
        <>
          <Notice message={t('account.code.sent', { address, minutes: CODE_LIFETIME_MINUTES })}>
            <Button
              variant="text"
              label={t('account.code.restart')}
              onPress={() => setAddress('')}
            />
          </Notice>
          <CodeInput control={codeForm.control} name="code" onSubmitEditing={codeForm.submit} />
        </>
      ) : (
        <>
          {currentAddress ? (
            <Notice message={t('account.security.currentAddress', { address: currentAddress })}>
              <Button
                variant="text"
                label={t('account.security.remove')}
                isBusy={removal.isRunning}
                onPress={removal.run}
              />
            </Notice>
          ) : null}
          <AddressInput
            kind={channel}
            control={addressForm.control}
            name="address"
            onSubmitEditing={() => addressForm.setFocus('password')}
          />
          <PasswordInput
            control={addressForm.control}
            name="password"
            onSubmitEditing={addressForm.submit}
          />
        </>
      )}
    </Sheet>
  );
}
