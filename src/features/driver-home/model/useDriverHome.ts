import {compact} from 'es-toolkit';
import {MINUTE} from '@/domain/day/dates';
import {rigOf} from '@/domain/day/readings';
import type {Activity, Sheet, Stop} from '@/domain/day/records';
import {
  offersTankCleaning,
  openStopOf,
  runningActivityOf,
} from '@/domain/day/sheet';
import {dayAgeOf} from '@/domain/day/timer';
import {useView} from '@/entities/ledger/model/useRecords';
import {useNow} from '@/shared/lib/useNow';

interface DriverHome {
  stop: Stop | undefined;
  running: Activity | undefined;
  age: ReturnType<typeof dayAgeOf>;
  hasTankCleaning: boolean;
  /** Of the truck and trailer in use. */
  plates: string[];
}

export function useDriverHome(sheet: Sheet): DriverHome {
  const now = useNow(MINUTE);
  const stop = openStopOf(sheet);
  const running = runningActivityOf(sheet);
  const {vehicleId, trailerId} = rigOf(sheet);
  return {
    stop,
    running,
    age: dayAgeOf(sheet.workday, now),
    hasTankCleaning: useView(view => offersTankCleaning(stop, view)),
    plates: useView(view =>
      compact([
        view.get('vehicles', vehicleId)?.plate,
        trailerId && view.get('trailers', trailerId)?.plate,
      ]),
    ),
  };
}
