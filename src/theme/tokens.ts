const DARK_PALETTE = {
  page: '#111318',
  card: '#1d2024',
  field: '#282a2f',
  raised: '#33353a',
  hairline: '#2b2d35',
  outline: '#44474f',
  scrim: '#0000008c',

  text: '#e2e2e9',
  textSecondary: '#c4c6d0',
  textMuted: '#a0a6b0',
  action: '#ffffff',
  onAction: '#0f1117',

  // Green and red are reserved for goal status.
  withinGoal: '#6dd58c',
  overGoal: '#ff6b6b',
  error: '#ffb4ab',
  errorFill: '#5c1f24',

  cholesterol: '#f7d774',
  satFat: '#ffb68c',
  polyFat: '#86d8e3',
  monoFat: '#e9b3ee',
  calories: '#a0cafd',
  protein: '#f2b7c6',
  carb: '#a9b4ff',
  fat: '#dcc08a',
  weight: '#d0bcff',
  totalCholesterol: '#b4c5e4',
  ldl: '#ffb45e',
  hdl: '#62d0f5',
  triglycerides: '#f0a3dc',
  vital: '#8fc7ff',
  diastolic: '#e2b8ff',
};

export type ColorName = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorName, string>;

const LIGHT_PALETTE: Palette = {
  page: '#f3f4f8',
  card: '#ffffff',
  field: '#e9ebf1',
  raised: '#dfe2ea',
  hairline: '#e0e3ea',
  outline: '#b9bdc8',
  scrim: '#00000066',

  text: '#191c20',
  textSecondary: '#44474f',
  textMuted: '#5a5f6a',
  action: '#191c20',
  onAction: '#ffffff',

  withinGoal: '#146c2e',
  overGoal: '#c01616',
  error: '#93303a',
  errorFill: '#fde0dd',

  cholesterol: '#755a00',
  satFat: '#9a4510',
  polyFat: '#006874',
  monoFat: '#83408c',
  calories: '#1c5fa5',
  protein: '#9c3a5d',
  carb: '#4652b8',
  fat: '#7a5c28',
  weight: '#6547ad',
  totalCholesterol: '#465a7e',
  ldl: '#8f4e00',
  hdl: '#00658a',
  triglycerides: '#9a2f82',
  vital: '#14599c',
  diastolic: '#763fa6',
};

export const PALETTES = { dark: DARK_PALETTE, light: LIGHT_PALETTE };
export type ColorScheme = keyof typeof PALETTES;

export const FONT_FAMILIES = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
};

export const TYPE_SCALE = {
  hero: { size: 36, lineHeight: 42 },
  heading: { size: 24, lineHeight: 30 },
  figure: { size: 20, lineHeight: 26 },
  title: { size: 16, lineHeight: 22 },
  body: { size: 14, lineHeight: 20 },
  caption: { size: 12, lineHeight: 16 },
};

export const RADII = { mark: 4, field: 12, row: 16, card: 24, sheet: 28, full: 9999 };

/** Window widths from which the tab bar is a rail, and screens have two columns. */
export const BREAKPOINTS = { rail: 600, twoColumns: 1000 };

export const CONTENT_WIDTHS = { sheet: 560, form: 720, wide: 1120 };

export const MOTION_DURATION_MS = 200;
