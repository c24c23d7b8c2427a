import {useState} from 'react';
import type {Workday} from '@/domain/day/records';
import {useIsOffline} from '@/entities/ledger/model/ledgerStore';
import {useLiveQuery} from '@/entities/ledger/model/useLiveQuery';
import type {WatchStatus} from '@/entities/ledger/model/watch';
import {useActor} from '@/entities/session/model/sessionStore';
import {ownLatestWorkdays} from '@/shared/firebase/queries/sheets';

const STEP = 30;

interface PastSheets {
  sheets: Workday[];
  status: WatchStatus;
  /** Set while there are older ones. */
  showOlder: (() => void) | undefined;
}

export function usePastSheets(): PastSheets {
  const [count, setCount] = useState(STEP);
  const {records, status} = useLiveQuery(
    ownLatestWorkdays(useActor(), count + 1),
  );
  return {
    sheets: records.slice(0, count).filter(day => day.status !== 'open'),
    status: useIsOffline() ? 'offline' : status,
    showOlder:
      records.length > count ? () => setCount(count + STEP) : undefined,
  };
}
