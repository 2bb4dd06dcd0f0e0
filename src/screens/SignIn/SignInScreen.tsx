import { useState, type ReactNode } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useCloseScreenWhen } from '@/hooks/useCloseScreenWhen';

import { CodeForms } from './CodeForms';
import { PasswordForm } from './PasswordForm';
import { RegisterForm } from './RegisterForm';
import type { SignInMode } from './SignInFrame';

function SignInForms({ initialMode }: { initialMode: SignInMode }): ReactNode {
  const [mode, setMode] = useState(initialMode);
  if (mode === 'register') return <RegisterForm onModeChange={setMode} />;
  if (mode === 'password') return <PasswordForm onModeChange={setMode} />;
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

/** The first screen of web access. The navigator replaces it once there is an account. */
export function WebSignInScreen(): ReactNode {
  return <SignInForms initialMode="password" />;
}
