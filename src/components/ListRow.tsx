import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon, IconDisc, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type PressHandler } from './Touchable';

export interface ListRowProps {
  title: string;
  /** The current value, or one line of explanation. */
  subtitle?: string | null;
  icon?: IconName;
  color?: ColorName;
  /** Replaces the chevron. It may be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  /** Loads the data of the screen that `onPress` opens, while the finger is still down. */
  onPrefetch?(): unknown;
}

const ROW_CLASSES = 'min-h-[68px] flex-row items-center gap-3 border-t border-hairline px-4 py-3';

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  trailing,
  onPress,
  onPrefetch,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconDisc name={icon} color={color} />}
      <View className="flex-1">
        <Text variant="item" color={color}>
          {title}
        </Text>
        {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable
      onPressIn={onPrefetch}
      onPress={onPress}
      className={`${ROW_CLASSES} web:-outline-offset-2`}
    >
      {content}
      {!trailing && <Icon name="chevron-right" color="textMuted" size={20} />}
    </Touchable>
  );
}
