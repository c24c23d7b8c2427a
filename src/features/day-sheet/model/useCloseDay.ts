import {useState} from 'react';
import {submitDay} from '@/domain/day/dayCommands';
import type {Sheet} from '@/domain/day/records';
import {refuse, type Refusal} from '@/domain/day/refusal';
import {horizonOf, latestInstantOf} from '@/domain/day/spans';
import {dayAgeOf} from '@/domain/day/timer';
import type {Instant} from '@/domain/records/base';
import {perform} from '@/entities/ledger/model/perform';
import {useSaving, type Saving} from '@/entities/sheet/model/useSaving';
import {gpsTotals} from '@/entities/track/model/gps';
import {
  useOdometerEntry,
  type OdometerEntry,
} from '@/entities/workday/model/useOdometerEntry';
import {useNow} from '@/shared/lib/useNow';
import {useAppNavigation} from '@/shared/navigation/routes';
import {confirmSubmit} from './confirmSubmit';

const REFRESH_MS = 5000;

interface CloseDayForm extends Saving {
  isForgotten: boolean;
  /** Null until the driver says when a forgotten day ended: any guess would be paid. */
  end: Instant | null;
  setEnd: (at: Instant) => void;
  odometer: OdometerEntry;
  submit: () => void;
}

export function useCloseDay(sheet: Sheet): CloseDayForm {
  const {workday} = sheet;
  const workdayId = workday.id;
  const navigation = useAppNavigation();
  const now = useNow(REFRESH_MS);
  const isForgotten = dayAgeOf(workday, now) === 'forgotten';
  const [closedAt, setEnd] = useState<Instant>();
  const odometer = useOdometerEntry({
    workdayId,
    slot: {
      source: 'end',
      at: closedAt && Math.max(closedAt, latestInstantOf(sheet)),
    },
    value: workday.endOdometer,
    // Submit has its own words for a blank reading.
    optional: true,
    onChange: close,
  });
  const saving = useSaving({
    closedAt,
    digits: odometer.isDirty ? odometer.digits : undefined,
  });
  const end = closedAt ?? (isForgotten ? null : horizonOf(sheet, now));

  /** The submitted sheet says whether the office has it. */
  function showSheet(): void {
    if (workday.status === 'returned') navigation.goBack();
    else if (isForgotten) navigation.popTo('DriverSheet', {workdayId});
    else navigation.popTo('Main', {screen: 'Sheet'});
  }

  async function close(endOdometer: number | null): Promise<Refusal | void> {
    if (endOdometer === null) return refuse({cause: 'endOdometerMissing'});
    const command = submitDay(workdayId, {
      endOdometer,
      closedAt,
      gpsUntil: until => gpsTotals(workdayId, until),
    });
    // The question is asked only about a sheet that will be accepted.
    const trial = await perform<Refusal | {type: 'confirm'}>(context => {
      const outcome = command(context);
      return outcome.type === 'refused' ? outcome : {type: 'confirm'};
    });
    if (trial.type === 'refused')
      return trial.field === 'endOdometer' ? trial : saving.reject(trial);
    if (
      await confirmSubmit(sheet, {
        endOdometer,
        closedAt: closedAt ?? horizonOf(sheet, Date.now()),
      })
    )
      await saving.commit(command, showSheet);
  }

  return {
    ...saving,
    isForgotten,
    end,
    setEnd,
    odometer,
    submit() {
      if (end === null)
        saving.reject(refuse({cause: 'endMissing'}, 'closedAt'));
      else void odometer.submit();
    },
  };
}
