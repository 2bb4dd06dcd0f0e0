import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormChoiceField, FormTextField } from '@/components/fields/FormFields';
import { Sheet } from '@/components/layout/Sheet';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { AGE_RANGE, getAgeYears, restateAge, SEXES, type Profile } from '@/domain/profile';
import { createOptionalNumberField, createOptionalTextField } from '@/domain/text/fieldSchemas';
import { formatFieldNumber } from '@/domain/text/formatNumber';
import { useToday } from '@/hooks/diary/useDays';
import { useProfile, useSaveProfile } from '@/hooks/health/useProfile';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';

const MAX_NAME_LENGTH = 80;

const formSchema = z.object({
  name: createOptionalTextField(MAX_NAME_LENGTH),
  sex: z.enum(SEXES).nullable(),
  ageYears: createOptionalNumberField(AGE_RANGE),
});

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const saveProfile = useSaveProfile();
  const closeScreen = useCloseScreen();
  const { control, formState, handleSubmit } = useSchemaForm(formSchema, {
    name: profile.name ?? '',
    sex: profile.sex,
    ageYears: formatFieldNumber(getAgeYears(profile, today)),
  });

  const submitProfile = handleSubmit(async ({ name, sex, ageYears }) => {
    if (await saveProfile({ name, sex, age: restateAge(profile, ageYears, today) })) closeScreen();
  });

  return (
    <Sheet
      title={t('settings.profile.title')}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={submitProfile} />}
    >
      <Text color="textSecondary">{t('settings.profile.purpose')}</Text>
      <FormTextField
        control={control}
        name="name"
        label={t('settings.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => submitProfile()}
      />
      <FormChoiceField
        control={control}
        name="sex"
        label={t('settings.profile.sex')}
        choices={[
          ...SEXES.map((value) => ({ value, label: t(`settings.profile.${value}`) })),
          { value: null, label: t('common.notSet') },
        ]}
      />
      <FormTextField
        control={control}
        name="ageYears"
        label={t('settings.profile.age')}
        unit={t('settings.profile.ageUnit')}
        hint={t('settings.profile.ageHint')}
        numeric="decimal"
        onSubmitEditing={() => submitProfile()}
      />
    </Sheet>
  );
}

export function ProfileSheet(): ReactNode {
  return (
    <QueryView query={useProfile()}>{(profile) => <ProfileForm profile={profile} />}</QueryView>
  );
}
