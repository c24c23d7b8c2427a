import {captureException, init} from '@sentry/react-native';

export interface CrashSdk {
  init: typeof init;
  captureException: typeof captureException;
}

export function withCrashSdk(run: (sdk: CrashSdk) => void): void {
  run({init, captureException});
}
