import { createContext, useContext } from 'react';

import { PALETTES, type ColorScheme, type Palette } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** The current colours, for props that take a value rather than a class name. */
export function usePalette(): Palette {
  return PALETTES[useColorScheme()];
}

/** Returns a `#rrggbb` colour at 20% opacity. */
export function getTint(color: string): string {
  return `${color}33`;
}
