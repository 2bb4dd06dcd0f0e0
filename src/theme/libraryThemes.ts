import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { FONT_FAMILIES, PALETTES, type ColorScheme } from './tokens';

export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[scheme];
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: '400' } }),
    colors: {
      ...base.colors,
      primary: palette.action,
      onPrimary: palette.onAction,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.raised,
      onSurfaceVariant: palette.textSecondary,
      inverseSurface: palette.raised,
      inverseOnSurface: palette.text,
      outline: palette.outline,
      error: palette.error,
      backdrop: palette.scrim,
      elevation: { ...base.colors.elevation, level2: palette.field, level3: palette.card },
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): Theme {
  const palette = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: palette.action,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.hairline,
      notification: palette.error,
    },
  };
}
