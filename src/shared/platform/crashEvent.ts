import type {ErrorEvent, Exception} from '@sentry/react-native';
import {pick} from 'es-toolkit';
import type {Actor} from '@/domain/changes/command';
import {deviceDetails} from './deviceInfo';

/** `TypeError`, `auth/user-disabled` or `E_FAILED`: one token with no digits. */
const asIdentifier = (value: unknown): string | undefined =>
  typeof value === 'string' && /^[a-z_/-]{1,60}$/i.test(value)
    ? value
    : undefined;

function withoutText(
  {type, mechanism, stacktrace}: Exception,
  code: string | undefined,
): Exception {
  return {
    type: asIdentifier(type) ?? 'Error',
    value: code,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: stacktrace?.frames && {
      // A stack begins with the message, so a line of it can be parsed as a frame.
      frames: stacktrace.frames
        .filter(
          ({filename = '', colno}) =>
            colno !== undefined && /\.(\w*bundle|[jt]sx?)$/.test(filename),
        )
        .map(frame =>
          pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app']),
        ),
    },
  };
}

/**
 * Builds the event anew from the parts known to hold nothing a user typed or a
 * sensor measured. An error's message can quote any value, so it never leaves.
 */
export function scrubbedEvent(
  event: ErrorEvent,
  thrown: unknown,
  actor: Actor | null,
): ErrorEvent {
  const code =
    thrown instanceof Error
      ? asIdentifier(Reflect.get(thrown, 'code'))
      : undefined;
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    exception: {
      values: event.exception?.values?.map(value => withoutText(value, code)),
    },
    contexts: {device: deviceDetails()},
    ...(actor && {
      user: {id: actor.userId},
      tags: {companyId: actor.companyId},
    }),
  };
}
