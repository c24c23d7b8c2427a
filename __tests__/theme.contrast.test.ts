import fc from 'fast-check';
import {paletteOf} from '@/shared/theme/palette';
import {tones} from '@/shared/theme/tones';

// WCAG's own formula, so that the check does not lean on the palette's library.
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const texts = ['ink', 'muted', ...tones.map(tone => `${tone}-ink`)];
const grounds = [
  'page',
  'card',
  'sunken',
  ...tones.map(tone => `${tone}-soft`),
];
const pairs = [
  ...texts.flatMap(text => grounds.map(ground => [text, ground])),
  ...tones.map(tone => [`${tone}-on`, tone]),
];

const anyColor = fc
  .noBias(fc.integer({min: 0, max: 0xffffff}))
  .map(rgb => `#${rgb.toString(16).padStart(6, '0')}`);
const hardColors = [
  '#ffff00',
  '#000000',
  '#0a0a0a',
  '#ffffff',
  '#767676',
  '#777777',
  '#0000ff',
];

describe.each(['light', 'dark'])('the %s theme', scheme => {
  test('all text meets AA for any brand colour', () => {
    fc.assert(
      fc.property(anyColor, brand => {
        const colors = paletteOf(brand, scheme);
        expect(
          pairs.filter(
            ([text, ground]) =>
              !(contrast(colors[text], colors[ground]) >= 4.5),
          ),
        ).toEqual([]);
      }),
      {seed: 7, numRuns: 1000, examples: hardColors.map(color => [color])},
    );
  });

  test.each(['#0b5cad', '#cc0033', '#f2b705'])(
    'fills with %s unchanged',
    brand => {
      expect(paletteOf(brand, scheme).brand).toBe(brand);
    },
  );

  test.each(['#ffffff', '#1c1f26'])(
    'a %s button still shows on a card',
    color => {
      const {brand, card} = paletteOf(color, scheme);
      expect(contrast(brand, card)).toBeGreaterThanOrEqual(1.25);
    },
  );
});

test('Tailwind has a colour for each token, and no others', () => {
  const {transparent, black, ...colors} =
    require('../tailwind.config').theme.colors;
  expect(Object.keys(colors).sort()).toEqual(
    Object.keys(paletteOf('#0b5cad', 'light')).sort(),
  );
});
