import {compact} from 'es-toolkit';
import {nextOpenOrder} from '@/domain/company/orderProgress';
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
import {orderNameOf} from '@/entities/stop/model/placeOptions';
import {useNow} from '@/shared/lib/useNow';

interface DriverHome {
  stop: Stop | undefined;
  running: Activity | undefined;
  age: ReturnType<typeof dayAgeOf>;
  hasTankCleaning: boolean;
  nextOrder: {id: string; name: string; address: string} | undefined;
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
    nextOrder: useView(view => {
      const order = stop
        ? undefined
        : nextOpenOrder(view, sheet.workday.driverId, now);
      return (
        order && {
          id: order.id,
          name: orderNameOf(order, view),
          address: order.address,
        }
      );
    }),
    plates: useView(view =>
      compact([
        view.get('vehicles', vehicleId)?.plate,
        trailerId && view.get('trailers', trailerId)?.plate,
      ]),
    ),
  };
}
