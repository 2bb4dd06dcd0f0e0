import { useState, type ReactNode } from 'react';

import { useAccount } from '@/hooks/account/useAccount';
import { useCloseScreenWhen } from '@/hooks/ui/useCloseScreenWhen';

import { CodeForms } from './CodeForms';
import { PasswordForm } from './PasswordForm';
import { RegisterForm } from './RegisterForm';
import type { SignInMode } from './SignInFrame';

interface SignInFormsProps {
  initialMode: SignInMode;
  canRegister?: boolean;
}

function SignInForms({ initialMode, canRegister = true }: SignInFormsProps): ReactNode {
  const [mode, setMode] = useState(initialMode);
  if (mode === 'register') return <RegisterForm onModeChange={setMode} />;
  if (mode === 'password') return <PasswordForm canRegister={canRegister} onModeChange={setMode} />;
  return <CodeForms isRecovery={mode === 'recovery'} onModeChange={setMode} />;
}

export function SignInScreen(): ReactNode {
  useCloseScreenWhen(useAccount() !== null);
  return <SignInForms initialMode="password" />;
}

export function RegisterScreen(): ReactNode {
  useCloseScreenWhen(useAccount() !== null);
  return <SignInForms initialMode="register" />;
}

/** Sign-in from onboarding or for web access. The navigator replaces it once there is an account. */
export function InitialSignInScreen(): ReactNode {
  return <SignInForms initialMode="password" canRegister={false} />;
}
