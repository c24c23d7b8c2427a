import type {CrashSdk} from './crashSdk';

/** The SDK is a download of its own, so that it never delays the first screen. */
export function withCrashSdk(run: (sdk: CrashSdk) => void): void {
  import('@sentry/react-native').then(
    ({init, captureException}) => run({init, captureException}),
    console.error,
  );
}
