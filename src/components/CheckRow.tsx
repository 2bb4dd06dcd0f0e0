import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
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
        className="min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2.5 web:-outline-offset-2"
      >
        {/* Paper's `Checkbox` draws only from the complete icon font, which the app omits. */}
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'action' : 'textSecondary'}
        />
        <View className="flex-1">{children}</View>
      </Touchable>
      {trailing ? <View className="pr-1">{trailing}</View> : null}
    </View>
  );
}
