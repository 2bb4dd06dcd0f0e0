import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLayout } from '@/hooks/ui/useLayout';
import { formatDay } from '@/locales/formatDay';
import { getTint, usePalette } from '@/theme/theme';

import { formatCellTotal, STATUS_STYLES } from './dayStatus';
import { SelectableDay, type DayProps } from './SelectableDay';

export const CalendarDay = memo(function CalendarDay(props: DayProps): ReactNode {
  const { progress, isSelected, isToday } = props;
  const { isCompact } = useLayout();
  const palette = usePalette();
  const { color, icon } = STATUS_STYLES[progress.status];
  return (
    <SelectableDay {...props} className="w-[14.28%] p-0.5">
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
    </SelectableDay>
  );
});
