import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIntroduction } from '@/components/AppIntroduction';
import { Card } from '@/components/Card';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { useHasAccounts } from '@/hooks/account/useAccount';
import { useLayout } from '@/hooks/ui/useLayout';

export type SignInMode = 'register' | 'password' | 'code' | 'recovery';

export interface SignInFormProps {
  onModeChange(mode: SignInMode): void;
}

interface SignInFrameProps {
  title: string;
  introduction: string;
  submitButton: ReactNode;
  /** Buttons that lead to the other ways of signing in. */
  alternatives: ReactNode;
  children: ReactNode;
}

export function SignInFrame({
  title,
  introduction,
  submitButton,
  alternatives,
  children,
}: SignInFrameProps): ReactNode {
  const { t } = useTranslation();
  const hasAccounts = useHasAccounts();
  // In a tablet or desktop window, the footer would be far from these short forms.
  const isButtonInline = useLayout().hasRail;
  return (
    <Screen title={title} footer={isButtonInline ? null : submitButton}>
      {!hasAccounts && <Notice message={t('apiErrors.noServer')} />}
      <AppIntroduction message={introduction} />
      <Card>
        <View className="gap-5">
          {children}
          {isButtonInline && submitButton}
        </View>
      </Card>
      <View>{alternatives}</View>
    </Screen>
  );
}
