import {deburr} from 'es-toolkit';

/** Blank text is null. Text that was not given stays undefined. */
export function cleanText(
  text: string | null | undefined,
): string | null | undefined {
  return text === undefined ? undefined : text?.trim() || null;
}

/** A name without case, accents or repeated spaces, for comparing and searching. */
export function plainName(name: string): string {
  return deburr(name).toLowerCase().replace(/\s+/g, ' ').trim();
}
