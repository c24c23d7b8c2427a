import {deburr} from 'es-toolkit';

const plain = (text: string): string =>
  deburr(text)
    .toLowerCase()
    .replace(/[\s.'’-]/g, '');

/** Whether each searched word is in the text, whatever its case, accents and dashes. */
export function matchesSearch(text: string, search: string): boolean {
  const haystack = plain(text);
  return search.split(/\s+/).every(word => haystack.includes(plain(word)));
}
