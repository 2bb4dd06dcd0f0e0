import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { ColorName } from '@/theme/tokens';

interface ChangeRowProps {
  label: string;
  color?: ColorName;
  before: string;
  after: string;
  /** null unless both figures are known. */
  change?: string | null;
  note?: string | null;
}

export function ChangeRow({
  label,
  color = 'textSecondary',
  before,
  after,
  change,
  note,
}: ChangeRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-hairline px-4 py-3"
    >
      <View className="shrink">
        <Text variant="strong" color={color}>
          {label}
        </Text>
        <Text>{t('health.comparison.beforeAndAfter', { before, after })}</Text>
      </View>
      {change ? <Text variant="title">{change}</Text> : null}
      {note ? (
        <Text variant="caption" color="textMuted" className="mt-0.5 w-full">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
