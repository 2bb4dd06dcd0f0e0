import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox } from 'react-native-paper';

import { Touchable, type PressHandler } from './Touchable';

interface CheckRowProps {
  isChecked: boolean;
  onToggle: PressHandler;
  /** A control beside the row, such as an `IconButton`. */
  trailing?: ReactNode;
  /** The row's text, which also names the checkbox for screen readers. */
  children: ReactNode;
}

/** A row of a `ListGroup` whose whole area is one checkbox. */
export function CheckRow({ isChecked, onToggle, trailing, children }: CheckRowProps): ReactNode {
  return (
    <View className="flex-row items-center border-t border-hairline">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={onToggle}
        className="min-h-14 flex-1 justify-center py-2.5 pl-[52px] pr-4 web:-outline-offset-2"
      >
        {children}
      </Touchable>
      {/* A sibling, because Paper's checkbox is itself a control and must not be nested in one. */}
      <View aria-hidden pointerEvents="none" className="absolute left-2.5">
        <Checkbox.Android status={isChecked ? 'checked' : 'unchecked'} />
      </View>
      {trailing ? <View className="pr-1">{trailing}</View> : null}
    </View>
  );
}
