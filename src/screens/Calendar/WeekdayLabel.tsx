import { memo, type ReactNode } from 'react';

import { Text } from '@/components/Text';
import type { Day } from '@/domain/days';
import { formatDay } from '@/locales/formatDay';

/** Its growth with the user's text size is capped, because seven must fit in a row. */
export const WeekdayLabel = memo(function WeekdayLabel({
  day,
  isEmphasized,
}: {
  day: Day;
  isEmphasized?: boolean;
}): ReactNode {
  return (
    <Text
      variant={isEmphasized ? 'label' : 'caption'}
      color={isEmphasized ? 'action' : 'textMuted'}
      maxFontSizeMultiplier={1.4}
      className="text-center web:text-[length:min(0.75rem,17px)]"
    >
      {formatDay(day, 'weekdayName')}
    </Text>
  );
});
