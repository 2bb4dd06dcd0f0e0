import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { getLocalDay, getLocalMidnight, type Day, type DayRange } from '@/domain/days';
import { formatDay } from '@/locales/formatDay';
import { useColorScheme } from '@/theme/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, getFieldBoxClasses, type FieldFrameProps } from './FieldFrame';

export interface DateFieldProps extends FieldFrameProps {
  value: Day;
  range: DayRange;
  /** A browser also reports empty and out-of-range dates, so validate with `createDayField`. */
  onChange(value: string): void;
}

export function DateField({ value, range, onChange, ...frame }: DateFieldProps): ReactNode {
  const scheme = useColorScheme();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  // Android's open dialog resets to `value` whenever one of its callbacks changes identity.
  const closePicker = useLatestCallback(() => setIsOpen(false));
  const selectDate = useLatestCallback((_: unknown, date: Date) => {
    // Android's dialog has closed itself. iOS's inline calendar also reports each change of month.
    setIsOpen(Platform.OS === 'ios');
    onChange(getLocalDay(date));
  });

  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={frame.label}
        aria-valuetext={formatDay(value, 'full')}
        aria-expanded={isOpen}
        className={getFieldBoxClasses(frame.error, isOpen)}
        onPress={togglePicker}
      >
        <Text variant="item" className="flex-1">
          {formatDay(value)}
        </Text>
        <Icon name="calendar-blank-outline" size={20} />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={scheme}
          value={getLocalMidnight(value)}
          minimumDate={getLocalMidnight(range.start)}
          maximumDate={getLocalMidnight(range.end)}
          onValueChange={selectDate}
          onDismiss={closePicker}
        />
      )}
    </FieldFrame>
  );
}
