import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIntroduction } from '@/components/AppIntroduction';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BaseGoalFields } from '@/components/fields/BaseGoalFields';
import { UnitSystemField } from '@/components/fields/UnitSystemField';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { BASE_GOALS, baseGoalsFormSchema, type BaseTargets } from '@/domain/diary/goals';
import { useAccount, useHasAccounts } from '@/hooks/account/useAccount';
import { updateSettings } from '@/hooks/app/useSettings';
import { useSaveBaseGoals } from '@/hooks/diary/useGoals';
import { useLayout } from '@/hooks/ui/useLayout';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';

const DEFAULT_TARGETS: BaseTargets = {
  cholesterolMg: BASE_GOALS.cholesterolMg.defaultTarget,
  kcal: BASE_GOALS.kcal.defaultTarget,
};

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const hasAccounts = useHasAccounts();
  const isSignedIn = useAccount() !== null;
  const saveBaseGoals = useSaveBaseGoals();
  const { control, handleSubmit } = useSchemaForm(baseGoalsFormSchema, {
    cholesterolMg: String(DEFAULT_TARGETS.cholesterolMg),
    kcal: String(DEFAULT_TARGETS.kcal),
  });

  // An account brings its own goals, which goals saved here would displace.
  useEffect(() => {
    if (isSignedIn) updateSettings({ isOnboarded: true });
  }, [isSignedIn]);

  async function finishOnboarding(targets: BaseTargets): Promise<void> {
    if (await saveBaseGoals(targets)) updateSettings({ isOnboarded: true });
  }
  const submitGoals = handleSubmit(finishOnboarding);

  const signInButton = hasAccounts && (
    <Button
      variant={isCompact ? 'tonal' : 'text'}
      label={t('account.register.hasAccount')}
      onPress={() => navigation.navigate('OnboardingSignIn')}
    />
  );

  return (
    <Screen
      title={t('onboarding.title')}
      actions={
        <Button
          variant="text"
          label={t('onboarding.skip')}
          onPress={() => finishOnboarding(DEFAULT_TARGETS)}
        />
      }
      footer={
        <>
          <Button label={t('onboarding.start')} onPress={submitGoals} />
          {!isCompact && signInButton}
        </>
      }
    >
      <AppIntroduction message={t('onboarding.introduction')} />
      {isCompact && signInButton}
      <Card>
        <View className="gap-6">
          <UnitSystemField />
          <BaseGoalFields control={control} onSubmit={submitGoals} />
        </View>
      </Card>
      <Text color="textMuted" className="px-1">
        {t('onboarding.changeLater')} {t('goals.disclaimer')}
      </Text>
    </Screen>
  );
}
