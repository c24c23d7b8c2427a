import {colord, extend} from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';
import {range} from 'es-toolkit';
import {tones, type ColorToken, type Tone} from './tones';

extend([a11y, mix]);

export type Scheme = 'light' | 'dark';
export type Palette = Record<ColorToken, string>;

/** Shown until a company is known. */
export const DEFAULT_BRAND_COLOR = '#0b5cad';

const WHITE = '#ffffff';
const BLACK = '#000000';
const TEXT_CONTRAST = 4.6;
/** Enough to see a button's shape on a card. */
const FILL_CONTRAST = 1.25;

const signals = {
  success: '#15803d',
  warning: '#facc15',
  danger: '#c62828',
  info: '#1d63c9',
};

const schemes = {
  light: {
    grounds: {page: '#f4f5f7', card: WHITE, sunken: '#eceef1'},
    marks: {line: '#e1e4e9', outline: '#858d99', ink: '#16191f'},
    muted: '#59616d',
    neutral: '#dde1e6',
    strongest: BLACK,
    softShare: 0.13,
  },
  dark: {
    grounds: {page: '#101216', card: '#1c1f26', sunken: '#282c35'},
    marks: {line: '#30353f', outline: '#737c8a', ink: '#f1f3f6'},
    muted: '#a7afbb',
    neutral: '#3a414d',
    strongest: WHITE,
    softShare: 0.22,
  },
};

/** The colour closest to `color`, on the way to `extreme`, that stands out on every ground. */
function standingOut(
  color: string,
  extreme: string,
  grounds: string[],
  contrast: number,
): string {
  for (const percent of range(0, 100, 4)) {
    const shade = percent
      ? colord(color)
          .mix(extreme, percent / 100)
          .toHex()
      : color;
    if (grounds.every(ground => colord(shade).contrast(ground) >= contrast))
      return shade;
  }
  return extreme;
}

/** Black or white, of which one always meets AA. */
export function textColorOn(fill: string): string {
  return colord(fill).contrast(WHITE) >= 4.5 ? WHITE : BLACK;
}

/** Every text token meets AA on every ground and soft fill, whatever the brand colour. */
export function paletteOf(brandColor: string, scheme: Scheme): Palette {
  const {grounds, marks, muted, neutral, strongest, softShare} =
    schemes[scheme];
  const bases: Record<Tone, string> = {
    ...signals,
    neutral,
    brand: colord(brandColor).toHex(),
  };
  const softOf = (tone: Tone): string =>
    tone === 'neutral'
      ? grounds.sunken
      : colord(grounds.card).mix(bases[tone], softShare).toHex();
  const underText = [...Object.values(grounds), ...tones.map(softOf)];
  const readable = (color: string): string =>
    standingOut(color, strongest, underText, TEXT_CONTRAST);

  const shades = tones.flatMap(tone => {
    const fill = standingOut(
      bases[tone],
      strongest,
      [grounds.card],
      FILL_CONTRAST,
    );
    return [
      [tone, fill],
      [`${tone}-on`, textColorOn(fill)],
      [`${tone}-soft`, softOf(tone)],
      [`${tone}-ink`, tone === 'neutral' ? marks.ink : readable(bases[tone])],
    ];
  });
  return {
    ...grounds,
    ...marks,
    muted: readable(muted),
    ...Object.fromEntries(shades),
  };
}
