import { DefaultTheme, type Theme } from '@react-navigation/native';
// Paper's Babel plugin does not map `MD3DarkTheme` or `MD3LightTheme`, so either bundles all of Paper.
import {
  configureFonts,
  DefaultTheme as PaperDefaultTheme,
  type MD3Theme,
} from 'react-native-paper';

import { FONT_FAMILIES, PALETTES, type ColorScheme } from './tokens';

export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const palette = PALETTES[scheme];
  return {
    ...PaperDefaultTheme,
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: '400' } }),
    colors: {
      ...PaperDefaultTheme.colors,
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
      elevation: {
        ...PaperDefaultTheme.colors.elevation,
        level2: palette.field,
        level3: palette.card,
      },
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
