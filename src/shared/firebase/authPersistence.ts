import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import {openStore} from '@/shared/platform/storage';

declare module 'firebase/auth' {
  // The package exports this on React Native, but publishes only the browser's types.
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

export const authPersistence = (): Persistence =>
  getReactNativePersistence(openStore('auth'));
