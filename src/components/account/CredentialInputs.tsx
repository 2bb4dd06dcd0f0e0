import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PASSWORD_LENGTH } from '@/domain/api/credentials';

import { FormTextField } from '../fields/FormFields';
import { IconButton } from '../IconButton';
import type { AddressKind } from './credentialFields';

/** `FormTextField`'s props, with an optional label. */
type InputProps<Values extends FieldValues> = Omit<
  Parameters<typeof FormTextField<Values>>[0],
  'label'
> & { label?: string };

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function UsernameInput<Values extends FieldValues>(props: InputProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.username')}
      autoComplete="username"
      {...VERBATIM_PROPS}
      {...props}
    />
  );
}

export function PasswordInput<Values extends FieldValues>({
  isNew,
  ...props
}: InputProps<Values> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t(isNew ? 'account.fields.newPassword' : 'account.fields.password')}
      hint={isNew ? t('account.fields.passwordHint', PASSWORD_LENGTH) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          label={t(isVisible ? 'account.fields.hidePassword' : 'account.fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...VERBATIM_PROPS}
      {...props}
    />
  );
}

export function AddressInput<Values extends FieldValues>({
  kind,
  ...props
}: InputProps<Values> & { kind: AddressKind }): ReactNode {
  const { t } = useTranslation();
  const inputMode = kind === 'sms' ? 'tel' : 'email';
  return (
    <FormTextField
      label={t(`account.addresses.${kind}.label`)}
      inputMode={inputMode}
      autoComplete={inputMode}
      {...VERBATIM_PROPS}
      {...props}
    />
  );
}

export function CodeInput<Values extends FieldValues>(props: InputProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('account.fields.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}
