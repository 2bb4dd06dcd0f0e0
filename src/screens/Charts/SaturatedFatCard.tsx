import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type PressHandler } from '@/components/Touchable';
import { getBaseTarget } from '@/domain/diary/goals';
import {
  calculateSaturatedFatLimitG,
  SATURATED_FAT_GUIDE_PERCENT,
  SATURATED_FAT_GUIDES,
  type SaturatedFatGuide,
} from '@/domain/diary/saturatedFatGuides';
import { calculateEnergyShare, type EnergyShare } from '@/domain/intake/energyShare';
import { roundToDecimals } from '@/domain/text/formatNumber';
import { useSaveProfile } from '@/hooks/health/useProfile';
import { formatPercent } from '@/locales/formatIntake';
import { formatNutrient } from '@/locales/formatNutrient';
import type { IntakeHistory } from '@/workflows/charts/histories';

const SHARE_DECIMALS = 1;

interface GuideOptionProps {
  guide: SaturatedFatGuide;
  share: EnergyShare | null;
  goalKcal: number;
  isSelected: boolean;
  onPress: PressHandler;
}

function GuideOption({ guide, share, goalKcal, isSelected, onPress }: GuideOptionProps): ReactNode {
  const { t } = useTranslation();
  const guidePercent = SATURATED_FAT_GUIDE_PERCENT[guide];
  // Compared as displayed, so that a share shown as 7% is never called over a guide of 7%.
  const isOver = share !== null && roundToDecimals(share.percent, SHARE_DECIMALS) > guidePercent;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 rounded-row border-2 bg-field px-3 py-2 ${isSelected ? 'border-action' : 'border-field'}`}
    >
      <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} size={20} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {t('trends.saturatedFat.guideLimit', {
              percent: formatPercent(guidePercent),
              amount: formatNutrient(
                'satFatG',
                Math.round(calculateSaturatedFatLimitG(guide, goalKcal)),
              ),
            })}
          </Text>
          {share && (
            <Text variant="strong" color={isOver ? 'overGoal' : 'withinGoal'}>
              {t(isOver ? 'trends.saturatedFat.over' : 'trends.saturatedFat.within')}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textMuted">
          {t(`intake.guides.${guide}`)}
        </Text>
      </View>
    </Touchable>
  );
}

function ShareFigure({ share }: { share: EnergyShare }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="hero" color="satFat">
          {formatPercent(share.percent, SHARE_DECIMALS)}
        </Text>
        <Text color="textSecondary">{t('trends.saturatedFat.ofEnergy')}</Text>
      </View>
      {share.unknownCount > 0 && (
        <Text variant="caption" color="textMuted">
          {t('trends.saturatedFat.leftOut', { count: share.unknownCount })}
        </Text>
      )}
    </View>
  );
}

export const SaturatedFatCard = memo(function SaturatedFatCard({
  history,
}: {
  history: IntakeHistory;
}): ReactNode {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const { entries, goals, profile, range } = history;
  const share = calculateEnergyShare(entries, 'satFatG');
  const choiceLabel = t('trends.saturatedFat.guideChoice');

  return (
    <Card title={t('trends.saturatedFat.title')}>
      {share ? (
        <ShareFigure share={share} />
      ) : (
        <Text color="textMuted">{t('trends.saturatedFat.empty')}</Text>
      )}
      <FieldFrame label={choiceLabel}>
        <View role="radiogroup" aria-label={choiceLabel} className="gap-2">
          {SATURATED_FAT_GUIDES.map((guide) => (
            <GuideOption
              key={guide}
              guide={guide}
              share={share}
              goalKcal={getBaseTarget(goals, 'kcal', range.end)}
              isSelected={guide === profile.saturatedFatGuide}
              onPress={() => saveProfile({ saturatedFatGuide: guide })}
            />
          ))}
        </View>
      </FieldFrame>
    </Card>
  );
});
