import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { NutrientTotal } from '@/domain/diary/totals';
import { useLayout } from '@/hooks/useLayout';
import { formatDay } from '@/locales/formatDay';
import { formatNutrientValue } from '@/locales/formatNutrient';
import { i18n } from '@/locales/i18n';
import { getTint, usePalette } from '@/theme/theme';

import { DayButton, type DayProps } from './DayButton';
import { STATUS_STYLES } from './dayStatus';

function formatCellTotal(total: NutrientTotal): string {
  const amount = formatNutrientValue('cholesterolMg', total.amount);
  return total.unknownCount > 0 ? i18n.t('diary.calendar.lowerBound', { amount }) : amount;
}

export const CalendarDay = memo(function CalendarDay(props: DayProps): ReactNode {
  const { progress, isSelected, isToday } = props;
  const { isCompact } = useLayout();
  const palette = usePalette();
  const { color, icon } = STATUS_STYLES[progress.status];
  return (
    <DayButton {...props} className="w-[14.28%] p-0.5">
      <View
        className={`min-h-14 grow items-center rounded-field border-2 py-0.5 ${isSelected ? 'border-action' : 'border-transparent'}`}
        style={{ backgroundColor: icon ? getTint(palette[color]) : 'transparent' }}
      >
        <Text variant={isToday ? 'strong' : 'body'} className={isToday ? 'underline' : ''}>
          {formatDay(progress.day, 'dayOfMonth')}
        </Text>
        {icon && <Icon name={icon} color={color} size={12} />}
        {!isCompact && progress.total.amount !== null && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
            {formatCellTotal(progress.total)}
          </Text>
        )}
      </View>
    </DayButton>
  );
});
