import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  codeField,
  createAddressField,
  newPasswordField,
} from '@/components/account/credentialFields';
import { AddressInput, CodeInput, PasswordInput } from '@/components/account/CredentialInputs';
import { SubmitButton } from '@/components/account/SubmitButton';
import { Button } from '@/components/Button';
import { CODE_LIFETIME_MINUTES } from '@/domain/api/credentials';
import { useCodeChannels } from '@/hooks/account/useAccount';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { useServerForm } from '@/hooks/account/useServerForm';

import { SignInFrame, type SignInFormProps } from './SignInFrame';

interface CodeFormsProps extends SignInFormProps {
  /** Also sets a new password. */
  isRecovery: boolean;
}

interface CodeRequest {
  address: string;
  isSent: boolean;
}

interface StepProps extends CodeFormsProps {
  title: string;
  address: string;
  onRequestChange(request: CodeRequest): void;
}

const verificationSchema = z.object({ code: codeField, newPassword: newPasswordField.optional() });

function RequestStep({ title, address, onRequestChange, onModeChange }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { requestCode } = useAccountActions();
  const [firstChannel, secondChannel] = useCodeChannels() ?? [];
  const kind = firstChannel && !secondChannel ? firstChannel : 'any';
  const form = useServerForm({
    schema: z.object({ address: createAddressField(kind) }),
    defaultValues: { address },
    async onSubmit(values) {
      await requestCode(values);
      onRequestChange({ address: values.address, isSent: true });
    },
  });
  return (
    <SignInFrame
      title={title}
      introduction={t('account.signIn.codeIntroduction')}
      submitButton={<SubmitButton label={t('account.code.send')} form={form} />}
      alternatives={
        <Button
          variant="text"
          label={t('account.signIn.usePassword')}
          onPress={() => onModeChange('password')}
        />
      }
    >
      <AddressInput
        kind={kind}
        control={form.control}
        name="address"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </SignInFrame>
  );
}

function VerificationStep({ title, address, isRecovery, onRequestChange }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { verifyCode } = useAccountActions();
  const form = useServerForm({
    schema: verificationSchema,
    defaultValues: { code: '', newPassword: isRecovery ? '' : undefined },
    onSubmit: (values) => verifyCode({ address, ...values }),
    fieldErrors: { invalidCode: { name: 'code' } },
  });
  return (
    <SignInFrame
      title={title}
      introduction={t('account.signIn.codeSent', { address, minutes: CODE_LIFETIME_MINUTES })}
      submitButton={
        <SubmitButton label={isRecovery ? title : t('account.signIn.title')} form={form} />
      }
      alternatives={
        <Button
          variant="text"
          label={t('account.code.restart')}
          onPress={() => onRequestChange({ address, isSent: false })}
        />
      }
    >
      <CodeInput control={form.control} name="code" onSubmitEditing={form.submit} />
      {isRecovery && (
        <PasswordInput
          isNew
          control={form.control}
          name="newPassword"
          onSubmitEditing={form.submit}
        />
      )}
    </SignInFrame>
  );
}

export function CodeForms(props: CodeFormsProps): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<CodeRequest>({ address: '', isSent: false });
  const title = t(props.isRecovery ? 'account.signIn.recoverTitle' : 'account.signIn.codeTitle');
  const Step = request.isSent ? VerificationStep : RequestStep;
  return <Step {...props} title={title} address={request.address} onRequestChange={setRequest} />;
}
