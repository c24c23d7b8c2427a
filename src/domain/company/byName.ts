import {sortBy} from 'es-toolkit';
import {plainName} from '../input/text';

/** Sorted whatever the case and accents. */
export function byName<T>(
  items: readonly T[],
  nameOf: (item: T) => string,
): T[] {
  const named = items.map(item => ({item, name: plainName(nameOf(item))}));
  return sortBy(named, ['name']).map(({item}) => item);
}
