import type {Actor} from '@/domain/changes/command';
import {appConfig} from '@/shared/config/appConfig';
import {scrubbedEvent} from './crashEvent';
import {withCrashSdk} from './crashSdk';

let reportingFor: Actor | null = null;

/** Does nothing without a DSN. */
export function startCrashReports(): void {
  const dsn = appConfig.sentryDsn;
  if (!dsn) return;
  withCrashSdk(({init}) =>
    init({
      dsn,
      sendDefaultPii: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      // Native crashes do not pass beforeSend, and this would add strings from memory.
      enableMemoryIntrospection: false,
      beforeSend: (event, hint) =>
        scrubbedEvent(event, hint.originalException, reportingFor),
    }),
  );
}

export function identifyForCrashReports(actor: Actor | null): void {
  reportingFor = actor;
}

export function reportError(error: unknown): void {
  if (appConfig.sentryDsn)
    withCrashSdk(({captureException}) => captureException(error));
  else console.error(error);
}
