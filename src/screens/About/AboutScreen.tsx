import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppLogo } from '@/components/AppLogo';
import { Card } from '@/components/Card';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Statistic, StatisticGrid } from '@/components/Statistic';
import { Text } from '@/components/Text';
import { formatNumber } from '@/domain/text/formatNumber';
import { useServices } from '@/hooks/app/useServices';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { foodCount, barcodeCount, sources } = useServices().catalogAsset.info;
  const foodSources = Object.entries(t('about.foodSources', { returnObjects: true }));
  const references = Object.values(t('about.references', { returnObjects: true }));

  return (
    <Screen title={t('about.title')}>
      <Card>
        <View className="flex-row items-center gap-4">
          <AppLogo />
          <View className="flex-1">
            <Text variant="heading">{t('common.appName')}</Text>
            <Text color="textMuted">
              {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
            </Text>
          </View>
        </View>
        <StatisticGrid>
          <Statistic label={t('about.foodCount')} value={formatNumber(foodCount)} />
          <Statistic label={t('about.barcodeCount')} value={formatNumber(barcodeCount)} />
        </StatisticGrid>
        <Text color="textSecondary">{t('goals.disclaimer')}</Text>
      </Card>
      <ListGroup>
        <ListRow title={t('about.figures.title')} subtitle={t('about.figures.text')} />
        <ListRow title={t('about.privacy.title')} subtitle={t('about.privacy.text')} />
      </ListGroup>
      <ListGroup title={t('about.foodDataTitle')}>
        {foodSources.map(([name, { title, credit }]) => {
          const count = sources[name];
          if (!count) return null;
          const subtitle = t('about.foodSourceCount', { count, credit });
          return <ListRow key={name} title={title} subtitle={subtitle} />;
        })}
      </ListGroup>
      <ListGroup title={t('about.referencesTitle')}>
        {references.map(({ title, credit }) => (
          <ListRow key={title} title={title} subtitle={credit} />
        ))}
      </ListGroup>
    </Screen>
  );
}
