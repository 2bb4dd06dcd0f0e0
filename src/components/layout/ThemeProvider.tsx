import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme as useSystemColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useSettings } from '@/hooks/app/useSettings';
import { createPaperTheme } from '@/theme/libraryThemes';
import { ColorSchemeContext } from '@/theme/theme';
import { PALETTES, type ColorScheme } from '@/theme/tokens';

/** Styles the browser's own scrollbars and date picker. */
const BROWSER_SCHEME_CLASSES = {
  dark: 'web:[color-scheme:dark]',
  light: 'web:[color-scheme:light]',
};

function createColorVariables(scheme: ColorScheme): ReturnType<typeof vars> {
  const colors = Object.entries(PALETTES[scheme]);
  return vars(Object.fromEntries(colors.map(([name, color]) => [`--color-${name}`, color])));
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useSettings((settings) => settings.appearance);
  const systemScheme = useSystemColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const colorVariables = useMemo(() => createColorVariables(scheme), [scheme]);
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);

  // Applies the setting to native views, such as Android's date dialog and the iOS share sheet.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className={`flex-1 bg-page ${BROWSER_SCHEME_CLASSES[scheme]}`} style={colorVariables}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </View>
    </ColorSchemeContext>
  );
}
