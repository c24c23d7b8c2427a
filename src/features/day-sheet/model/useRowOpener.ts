import {useCallback, useState} from 'react';
import type {Sheet, Stop} from '@/domain/day/records';
import type {OpenRow} from '@/entities/sheet/ui/RecordRow';
import type {StopValue} from '@/entities/stop/ui/StopValueSheet';
import {useAppNavigation} from '@/shared/navigation/routes';

interface RowOpener {
  openRow: OpenRow;
  /** The missing value that is being entered without leaving the sheet. */
  filling: {stop: Stop; field: StopValue; onClose: () => void} | undefined;
}

export function useRowOpener({
  workday: {id: workdayId},
  stops,
}: Sheet): RowOpener {
  const navigation = useAppNavigation();
  const [asked, setAsked] = useState<{stopId: string; field: StopValue}>();
  const stop = stops.find(({id}) => id === asked?.stopId);

  const openRow = useCallback<OpenRow>(
    ({id, kind}, focus) => {
      if (kind !== 'stop' || focus === 'litres')
        navigation.navigate('EditActivity', {workdayId, activityId: id});
      // A count is either of two fields, so it takes the form.
      else if (!focus || focus === 'count')
        navigation.navigate('EditStop', {workdayId, stopId: id, focus});
      else setAsked({stopId: id, field: focus === 'place' ? 'company' : focus});
    },
    [navigation, workdayId],
  );

  return {
    openRow,
    filling: asked &&
      stop && {stop, field: asked.field, onClose: () => setAsked(undefined)},
  };
}
