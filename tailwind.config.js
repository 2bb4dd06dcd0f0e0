const { spacing } = require('tailwindcss/defaultTheme');

const { FONT_FAMILIES, PALETTES, RADII, TYPE_SCALE } = require('./src/theme/tokens.ts');

const PIXELS_PER_REM = 16;

/** Unused plugins that declare CSS variables on every element, which slows style recalculation. */
const VARIABLE_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

function convertToRem(pixels) {
  return `${pixels / PIXELS_PER_REM}rem`;
}

function convertToPixels(length) {
  return length.endsWith('rem') ? `${parseFloat(length) * PIXELS_PER_REM}px` : length;
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset gives placeholders this colour on the web, overriding `placeholderTextColor`.
      gray: { 400: 'var(--color-textMuted)' },
      ...mapValues(PALETTES.dark, (_, name) => `var(--color-${name})`),
    },
    // Type is in rem and spacing in px, so a browser's text size scales text alone, as a phone's does.
    spacing: mapValues(spacing, convertToPixels),
    fontSize: mapValues(TYPE_SCALE, ({ size, lineHeight }) => [size, lineHeight].map(convertToRem)),
    fontFamily: FONT_FAMILIES,
    borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    // On phones NativeWind's preset would make `border-hairline` set a width on all four sides too.
    extend: { borderWidth: { hairline: undefined } },
  },
  corePlugins: {
    // Each Onest weight is its own family; with a fontWeight, Android falls back to Roboto.
    fontWeight: false,
    ...Object.fromEntries(VARIABLE_PLUGINS.map((name) => [name, false])),
  },
};
