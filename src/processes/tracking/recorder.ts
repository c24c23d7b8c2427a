import {MINUTE} from '@/domain/day/dates';
import {storeGpsTotals, storeStretch} from '@/domain/track/commands';
import {countFix} from '@/domain/track/counter';
import type {Fix, Stretch} from '@/domain/track/records';
import {followVisits} from '@/domain/track/visits';
import {inTurn} from '@/entities/ledger/model/inTurn';
import type {Ledger} from '@/entities/ledger/model/Ledger';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';
import {perform} from '@/entities/ledger/model/perform';
import {gpsTotals} from '@/entities/track/model/gps';
import {
  recordingIn,
  saveRecording,
  trackedSheet,
} from '@/entities/track/model/recording';
import {refreshSuggestion} from '@/entities/track/model/suggestions';
import {reportError} from '@/shared/platform/crashReports';

/** Each update of the manager's figure costs two Firestore writes. */
const TOTALS_EVERY_MS = 30 * MINUTE;

const afterEarlierSteps = inTurn();

function enqueue(step: (ledger: Ledger) => Promise<void> | void): void {
  const ledger = currentLedger();
  afterEarlierSteps(async () => {
    if (ledger && ledger === currentLedger()) await step(ledger);
  }).catch(reportError);
}

export function recordFix(fix: Fix): void {
  enqueue(async ledger => {
    const sheet = trackedSheet(ledger);
    if (!sheet || fix.at < sheet.workday.startedAt) return;
    const workdayId = sheet.workday.id;
    const before = recordingIn(ledger);
    if (before && before.workdayId !== workdayId) return;

    const {counter, step, sealed} = countFix(before?.counter ?? null, fix);
    if (counter === before?.counter) return;
    let {visits = null, totalsSentAt = 0} = before ?? {};
    if (step) {
      const jump = step === 'jump';
      visits = followVisits(visits, fix, {jump, sheet, view: ledger.view});
    }
    // The chunk goes first. A kill in between stores it twice, and it counts once.
    if (sealed) await perform(storeStretch(workdayId, sealed));
    if (sealed && fix.at - totalsSentAt >= TOTALS_EVERY_MS) {
      totalsSentAt = fix.at;
      await perform(storeGpsTotals(workdayId, gpsTotals(workdayId, fix.at)));
    }
    saveRecording(ledger, {workdayId, counter, visits, totalsSentAt});
    refreshSuggestion();
  });
}

/** No watcher ran before this moment, so the silence up to it proves nothing. */
export function noteWatcherStart(): void {
  enqueue(ledger => {
    const recording = recordingIn(ledger);
    if (!recording?.counter) return;
    const counter = {...recording.counter, lostSight: true};
    saveRecording(ledger, {...recording, counter});
  });
}

/** Once a day is closed, queues its last points and drops those after its end. */
export function finishRecording(): void {
  enqueue(async ledger => {
    const recording = recordingIn(ledger);
    if (!recording || recording.workdayId === trackedSheet(ledger)?.workday.id)
      return;
    const {workdayId, counter} = recording;
    const closedAt =
      ledger.view.get('workdays', workdayId)?.closedAt ?? Infinity;

    for (const change of ledger.changes) {
      if (change.kind !== 'points' || change.workdayId !== workdayId) continue;
      const queued = change.writes[0]?.payload as unknown as Stretch;
      if (queued.toAt <= closedAt) continue;
      await perform(storeStretch(workdayId, queued));
      await ledger.settle([change], {writes: [], stamp: null});
    }
    if (counter) await perform(storeStretch(workdayId, counter.tail));
    saveRecording(ledger, null);
  });
}
