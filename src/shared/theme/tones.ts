export const tones = [
  'brand',
  'success',
  'warning',
  'danger',
  'info',
  'neutral',
] as const;
export type Tone = (typeof tones)[number];

/** The colour of text or an icon: a tone's own, or the one that reads on a tone's solid fill. */
export interface Tint {
  tone?: Tone | 'muted';
  on?: Tone;
}

export type ToneShade = Tone | `${Tone}-${'on' | 'soft' | 'ink'}`;

export type ColorToken =
  'page' | 'card' | 'sunken' | 'line' | 'outline' | 'ink' | 'muted' | ToneShade;

export function tokenOf({tone, on}: Tint): ColorToken {
  if (on) return `${on}-on`;
  if (!tone) return 'ink';
  return tone === 'muted' ? tone : `${tone}-ink`;
}

// Tailwind only makes the classes that it finds spelled out.

export const solidFills: Record<Tone, string> = {
  brand: 'bg-brand',
  success: 'bg-success',
  warning: 'bg-warning',
  danger: 'bg-danger',
  info: 'bg-info',
  neutral: 'bg-neutral',
};

export const softFills: Record<Tone, string> = {
  brand: 'bg-brand-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  info: 'bg-info-soft',
  neutral: 'bg-neutral-soft',
};
