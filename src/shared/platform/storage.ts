import {
  createAsyncStorage,
  type AsyncStorage,
} from '@react-native-async-storage/async-storage';

export type KeyValueStore = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany' | 'clear'
>;

/** A database of its own per name. Unlike the default one, its `setMany` is atomic everywhere. */
export function openStore(name: string): AsyncStorage {
  return createAsyncStorage(`ddr-${name}`);
}
