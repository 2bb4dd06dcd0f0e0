import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Heading, Text } from '@/components/Text';
import { isReferenceEstimated, MICRONUTRIENT_GROUPS } from '@/domain/intake/referenceIntakes';
import { listNutrientKeys } from '@/domain/nutrients';
import { useLayout } from '@/hooks/ui/useLayout';
import type { IntakeOverview } from '@/workflows/charts/histories';

import { ReferenceIntakeRow } from './ReferenceIntakeRow';

export const ReferenceIntakeCard = memo(function ReferenceIntakeCard({
  history,
}: {
  history: IntakeOverview;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasTwoColumns } = useLayout();
  const title = t('trends.references.title');
  const { loggedDayCount } = history.micronutrients;
  if (loggedDayCount === 0) {
    return (
      <Card title={title}>
        <EmptyState icon="food-apple-outline" title={t('trends.references.empty')} />
      </Card>
    );
  }

  return (
    // A browser lays this long card out only once it nears the viewport.
    <Card
      title={title}
      className="web:[contain-intrinsic-size:auto_1600px] web:[content-visibility:auto]"
    >
      <Text color="textMuted" className="-mt-2">
        {t('trends.references.subtitle', { count: loggedDayCount })}
      </Text>
      {isReferenceEstimated(history.profile) && (
        <Notice message={t('trends.references.estimatedNotice')}>
          <Button
            variant="text"
            label={t('trends.references.setProfile')}
            onPress={() => navigation.navigate('Profile')}
          />
        </Notice>
      )}
      <View className={hasTwoColumns ? 'flex-row gap-10' : 'gap-6'}>
        {MICRONUTRIENT_GROUPS.map((group) => (
          <View key={group} className={`gap-2 ${hasTwoColumns ? 'flex-1' : ''}`}>
            <Heading aria-level={3} variant="overline" color="textMuted">
              {t(`nutrients.groups.${group}`)}
            </Heading>
            <View role="list" className="gap-4">
              {listNutrientKeys(group).map((key) => (
                <ReferenceIntakeRow key={key} history={history} nutrientKey={key} />
              ))}
            </View>
          </View>
        ))}
      </View>
      <Text variant="caption" color="textMuted" className="mt-2">
        {t('trends.references.footnote')}
      </Text>
    </Card>
  );
});
