import { useWindowDimensions } from 'react-native';

import { getBrowserFontScale } from '@/services/browserFontScale';
import { BREAKPOINTS } from '@/theme/tokens';

/** The window width, in units of the user's text size, below which rows of text must stack. */
const COMPACT_WIDTH = 300;

interface Layout {
  hasRail: boolean;
  hasTwoColumns: boolean;
  /** The text is large for the window, so side-by-side content should stack. */
  isCompact: boolean;
  /** The user's text size as a multiple of the default. */
  textScale: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const textScale = fontScale * getBrowserFontScale();
  const scaledWidth = width / textScale;
  return {
    hasRail: width >= BREAKPOINTS.rail,
    hasTwoColumns: scaledWidth >= BREAKPOINTS.twoColumns,
    isCompact: scaledWidth < COMPACT_WIDTH,
    textScale,
  };
}
