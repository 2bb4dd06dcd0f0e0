const DEFAULT_FONT_SIZE_PX = 16;

// Read once: getComputedStyle forces a style recalculation.
const fontSizePx = parseFloat(getComputedStyle(document.documentElement).fontSize);

/** react-native-web always reports a `fontScale` of 1; this is the browser's own setting. */
export function getBrowserFontScale(): number {
  return fontSizePx / DEFAULT_FONT_SIZE_PX;
}
