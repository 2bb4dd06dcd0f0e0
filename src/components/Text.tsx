import { memo, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextStyle,
  type TextProps as NativeTextProps,
} from 'react-native';

import { usePalette } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

const VARIANT_CLASSES = {
  hero: 'font-bold text-hero',
  heading: 'font-bold text-heading',
  figure: 'font-bold text-figure',
  title: 'font-semibold text-title',
  item: 'font-medium text-title',
  strong: 'font-semibold text-body',
  body: 'font-regular text-body',
  label: 'font-semibold text-caption',
  overline: 'font-semibold text-caption uppercase tracking-[0.6px]',
  caption: 'font-regular text-caption',
};

const colorStyles = new Map<string, TextStyle>();

/** A registered style is resolved once, whereas an inline one is resolved for every text node. */
function getColorStyle(color: string): TextStyle {
  const style =
    colorStyles.get(color) ??
    StyleSheet.create({ text: { color, fontVariant: ['tabular-nums'] } }).text;
  colorStyles.set(color, style);
  return style;
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  className = '',
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={getColorStyle(palette[color])}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
});

/** The heading of a card or section, one level below the screen's title. */
export function Heading({ variant = 'title', ...props }: TextProps): ReactNode {
  return <Text role="heading" aria-level={2} variant={variant} {...props} />;
}
