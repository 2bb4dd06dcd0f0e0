import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, color = 'textSecondary', size = 24 }: IconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

export function IconDisc({ name, color, size = 40 }: IconProps): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full bg-field"
      style={{ width: size, height: size }}
    >
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}
