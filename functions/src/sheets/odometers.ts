import {isEqual, pick, union} from 'es-toolkit';
import type {Transaction} from 'firebase-admin/firestore';
import {update} from '../../../src/domain/changes/writes';
import type {Vehicle} from '../../../src/domain/company/records';
import {lastReadingsOf} from '../../../src/domain/day/readings';
import type {Workday} from '../../../src/domain/day/records';
import {db, readQuery, readRecord, stageWrites} from '../lib/admin';
import {recordsOfDay} from './queries';

type LastReading = Pick<Vehicle, 'lastOdometer' | 'lastOdometerAt'>;

/** `odometerUpdates/{workdayId}`: per vehicle, what the sheet did, so that a correction can take it back. */
type OdometerUpdates = Record<string, {from: LastReading; to: LastReading}>;

async function reportedOn(workday: Workday): Promise<Map<string, LastReading>> {
  const [stops, activities] = await Promise.all([
    readQuery(recordsOfDay('stops', workday.id)),
    readQuery(recordsOfDay('activities', workday.id)),
  ]);
  return new Map(
    lastReadingsOf({workday, stops, activities}).map(({vehicleId, km, at}) => [
      vehicleId,
      // A phone whose clock runs ahead must not outrank the sheets that follow.
      {
        lastOdometer: km,
        lastOdometerAt: Math.floor(Math.min(at, workday.updatedAt ?? at)),
      },
    ]),
  );
}

async function applySheet(
  workday: Workday,
  transaction: Transaction,
): Promise<void> {
  const log = db().collection('odometerUpdates').doc(workday.id);
  const earlier: OdometerUpdates = (await transaction.get(log)).data() ?? {};
  const reported = await reportedOn(workday);
  const vehicles = await Promise.all(
    union(Object.keys(earlier), [...reported.keys()]).map(id =>
      readRecord('vehicles', id, transaction),
    ),
  );

  const updates: OdometerUpdates = {};
  for (const vehicle of vehicles) {
    if (vehicle?.companyId !== workday.companyId) continue;
    const current = pick(vehicle, ['lastOdometer', 'lastOdometerAt']);
    const own = earlier[vehicle.id];
    const from = own && isEqual(own.to, current) ? own.from : current;
    const to = reported.get(vehicle.id);
    const isLatest = to && to.lastOdometerAt > from.lastOdometerAt;
    if (isLatest) updates[vehicle.id] = {from, to};
    stageWrites(transaction, update('vehicles', vehicle, isLatest ? to : from));
  }
  if (!isEqual(updates, earlier)) transaction.set(log, updates);
}

/** Gives each truck on a submitted sheet its last reading, unless it has a later one. */
export function refreshOdometers(workdayId: string): Promise<void> {
  return db().runTransaction(async transaction => {
    const workday = await readRecord('workdays', workdayId, transaction);
    if (workday) await applySheet(workday, transaction);
  });
}
