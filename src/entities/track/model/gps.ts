import type {Workday} from '@/domain/day/records';
import type {Instant} from '@/domain/records/base';
import {legKm, totalsBetween, type GpsTotals} from '@/domain/track/distance';
import {isAccurate} from '@/domain/track/fixes';
import type {Fix, Stretch} from '@/domain/track/records';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';
import {useRecords} from '@/entities/ledger/model/useRecords';
import {useNow} from '@/shared/lib/useNow';
import {currentFix} from '@/shared/platform/location';
import {refreshPermission} from './askForLocation';
import {recordingIn, trackedSheet} from './recording';
import {useTrack} from './trackStore';

const RECENT_MS = 20_000;
const TOTALS_REFRESH_MS = 15_000;

function stretchesOn(workdayId: string): readonly Stretch[] {
  const ledger = currentLedger();
  if (!ledger) return [];
  const stored = ledger.view.list('locationPoints', workdayId);
  const recording = recordingIn(ledger);
  return recording?.workdayId === workdayId && recording.counter
    ? [...stored, recording.counter.tail]
    : stored;
}

/** Null where tracking was off or had a gap. */
export function gpsKmBetween(
  workdayId: string,
  from: Instant,
  to: Instant,
): number | null {
  return legKm(stretchesOn(workdayId), from, to);
}

/** Only the driver's phone has the points, and only while the day is open. */
function totalsOf(workday: Workday, until: Instant): GpsTotals {
  const {id, driverId, status, startedAt, gpsKm, gpsCoverage} = workday;
  if (status !== 'open' || driverId !== currentLedger()?.actor.userId)
    return {gpsKm, gpsCoverage};
  const stretches = stretchesOn(id);
  const trackedElsewhere = stretches.length === 0 && gpsCoverage !== 'none';
  return trackedElsewhere
    ? {gpsKm, gpsCoverage: 'partial'}
    : totalsBetween(stretches, startedAt, until);
}

export function gpsTotals(workdayId: string, until: Instant): GpsTotals {
  const workday = currentLedger()?.view.get('workdays', workdayId);
  return workday ? totalsOf(workday, until) : {gpsKm: 0, gpsCoverage: 'none'};
}

/** Follows the clock and the stored chunks, so that a fix costs no recount. */
export function useGpsTotals(workday: Workday): GpsTotals {
  useRecords('locationPoints', workday.id);
  return totalsOf(workday, useNow(TOTALS_REFRESH_MS));
}

export function recentFix(): Fix | null {
  const {latestFix} = useTrack.getState();
  return latestFix && Math.abs(Date.now() - latestFix.at) <= RECENT_MS
    ? latestFix
    : null;
}

/** One accurate position during an open day, or null. It never prompts. */
export async function takeFix(): Promise<Fix | null> {
  if (!trackedSheet(currentLedger())) return null;
  await refreshPermission();
  const access = useTrack.getState().permission?.access;
  const allowed = access === 'always' || access === 'whileInUse';
  const fix = recentFix() ?? (allowed ? await currentFix() : null);
  return fix && isAccurate(fix) ? fix : null;
}
