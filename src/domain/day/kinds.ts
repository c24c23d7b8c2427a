import type {ActivityKind} from './records';

/** Logged through a form, as one moment. Every other kind runs from one tap to the next. */
export type FormKind = 'refuel' | 'trailer_swap' | 'truck_swap';
export type TimedKind = Exclude<ActivityKind, FormKind>;

export function isFormKind(kind: ActivityKind): kind is FormKind {
  return kind === 'refuel' || kind === 'trailer_swap' || kind === 'truck_swap';
}

export function isBreakOrTraffic(
  kind: ActivityKind,
): kind is 'break' | 'traffic' {
  return kind === 'break' || kind === 'traffic';
}
