/** Phones report their text size through `fontScale`, so there is no further factor. */
export function getBrowserFontScale(): number {
  return 1;
}
