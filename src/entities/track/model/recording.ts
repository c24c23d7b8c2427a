import type {Sheet} from '@/domain/day/records';
import {openSheetOf} from '@/domain/day/sheet';
import type {Instant} from '@/domain/records/base';
import type {Counter} from '@/domain/track/counter';
import type {Visits} from '@/domain/track/visits';
import type {Ledger} from '@/entities/ledger/model/Ledger';

const NOTE = 'track.recording';

/** The tracker's memory of a day. It is saved at every fix, so it survives a kill. */
export interface Recording {
  workdayId: string;
  counter: Counter | null;
  visits: Visits | null;
  totalsSentAt: Instant;
}

export function recordingIn(ledger: Ledger): Recording | undefined {
  return ledger.getNote<Recording>(NOTE);
}

export function saveRecording(
  ledger: Ledger,
  recording: Recording | null,
): void {
  void ledger.setNote(NOTE, recording);
}

/** The one fact that allows location to be used: a signed-in driver's open day. */
export function trackedSheet(ledger: Ledger | null): Sheet | undefined {
  const user = ledger?.view.get('users', ledger.actor.userId);
  return ledger && user?.role === 'driver' && user.active
    ? openSheetOf(ledger.view, user.id)
    : undefined;
}
