import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { Statistic, StatisticGrid } from '@/components/Statistic';
import { Text } from '@/components/Text';
import type { FriendComparison } from '@/domain/api/friends';
import type { WeeklyFigures } from '@/domain/friends/weeklyFigures';
import { useFriendActions, type Friends } from '@/hooks/account/useFriends';
import { useServerAction } from '@/hooks/account/useServerAction';
import { useUnitSystem } from '@/hooks/app/useSettings';
import { formatWeightChange } from '@/locales/formatHealth';
import { formatNutrient } from '@/locales/formatNutrient';

function Figures({ cholesterol, weightChange }: WeeklyFigures): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const isKnown = cholesterol.amount !== null;
  // A no-break space keeps the unit with its number when "at least" makes the figure wrap.
  const amount = formatNutrient('cholesterolMg', cholesterol.amount).replace(' ', '\u00a0');
  const notes = [
    isKnown
      ? t('friends.comparison.loggedDays', { count: cholesterol.dayCount })
      : t('friends.comparison.noCholesterol'),
    isKnown && cholesterol.isPartial && t('friends.comparison.partial'),
  ];
  return (
    <StatisticGrid>
      <Statistic
        label={t('friends.comparison.cholesterol')}
        labelColor="cholesterol"
        value={isKnown && cholesterol.isPartial ? t('nutrients.atLeast', { amount }) : amount}
        note={notes.filter(Boolean).join('\n')}
      />
      <Statistic
        label={t('friends.comparison.weightChange')}
        labelColor="weight"
        value={
          weightChange
            ? formatWeightChange(0, weightChange.kg, unitSystem)
            : t('common.unknownValue')
        }
        note={
          weightChange
            ? t('friends.comparison.interval', { count: weightChange.dayCount })
            : t('friends.comparison.noWeightChange')
        }
      />
    </StatisticGrid>
  );
}

function RemoveButton({ id, friendUsername: username }: FriendComparison): ReactNode {
  const { t } = useTranslation();
  const removal = useServerAction(useFriendActions().removeFriendship);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View className="-my-3 -mr-3">
      <IconButton
        icon="account-minus-outline"
        color="textMuted"
        label={t('friends.removal.label', { username })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('friends.removal.question', { username })}
          message={t('friends.removal.message')}
          confirmLabel={t('friends.removal.confirm')}
          onConfirm={() => removal.run({ id }).then(() => setIsConfirming(false))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

interface PersonRowProps {
  name: string;
  figures: WeeklyFigures | null;
  action?: ReactNode;
}

function PersonRow({ name, figures, action }: PersonRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={name} className="gap-2 border-t border-hairline pt-3">
      <View className="flex-row items-center gap-2">
        <Text variant="item" className="min-w-0 flex-1">
          {name}
        </Text>
        {action}
      </View>
      {figures ? (
        <Figures {...figures} />
      ) : (
        <Text color="textMuted">{t('friends.comparison.notShared')}</Text>
      )}
    </View>
  );
}

export function Comparison({ own, friends }: Pick<Friends, 'own' | 'friends'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('friends.comparison.title')}>
      <PersonRow name={t('friends.comparison.you')} figures={own} />
      {friends.map((friend) => (
        <PersonRow
          key={friend.id}
          name={friend.friendUsername}
          figures={friend.figures}
          action={<RemoveButton {...friend} />}
        />
      ))}
    </Card>
  );
}
