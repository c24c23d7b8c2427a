const {mapValues} = require('es-toolkit');
const {borderRadius, spacing} = require('tailwindcss/defaultTheme');

// src/shared/theme gives these their values.
const tones = ['brand', 'success', 'warning', 'danger', 'info', 'neutral'];
const tokens = [
  ...['page', 'card', 'sunken', 'line', 'outline', 'ink', 'muted'],
  ...tones.flatMap(tone => [tone, `${tone}-on`, `${tone}-soft`, `${tone}-ink`]),
];

/** As on a phone, a browser's text size then changes the text alone. */
const inPixels = scale =>
  mapValues(scale, size =>
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  );

module.exports = {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    spacing: inPixels(spacing),
    borderRadius: inPixels(borderRadius),
    colors: {
      transparent: 'transparent',
      black: '#000000',
      ...Object.fromEntries(
        tokens.map(token => [
          token,
          `rgb(var(--color-${token}) / <alpha-value>)`,
        ]),
      ),
    },
  },
};
