import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { ICON_CODE_POINTS, ICON_FONT_FAMILY } from '@/theme/icons';
import { usePalette } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

export type IconName = keyof typeof ICON_CODE_POINTS;

const styles = StyleSheet.create({ glyph: { fontFamily: ICON_FONT_FAMILY, userSelect: 'none' } });

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export const Icon = memo(function Icon({
  name,
  color = 'textSecondary',
  size = 24,
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: palette[color] }]}
    >
      {String.fromCodePoint(ICON_CODE_POINTS[name])}
    </Text>
  );
});

export const IconDisc = memo(function IconDisc({ name, color, size = 40 }: IconProps): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full bg-field"
      style={{ width: size, height: size }}
    >
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
});
