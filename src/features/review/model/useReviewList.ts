import {compact} from 'es-toolkit';
import {useState} from 'react';
import type {Workday} from '@/domain/day/records';
import {useLiveQuery} from '@/entities/ledger/model/useLiveQuery';
import type {WatchStatus} from '@/entities/ledger/model/watch';
import {useActor} from '@/entities/session/model/sessionStore';
import {
  sheetsToReview,
  type ReviewFilter,
} from '@/shared/firebase/queries/office';

const PAGE_SIZE = 25;

interface ReviewList {
  filter: ReviewFilter;
  narrow: (change: Partial<ReviewFilter>) => void;
  sheets: readonly Workday[];
  status: WatchStatus;
  page: number;
  /** The pages next to this one. */
  turns: {to: 'newer' | 'older'; turn: () => void}[];
}

/** Listens to one page at a time, however long the history is. */
export function useReviewList(): ReviewList {
  const {companyId} = useActor();
  const [filter, setFilter] = useState<ReviewFilter>({
    status: 'submitted',
    driverId: null,
    date: null,
  });
  const [pageEnds, setPageEnds] = useState<Workday[]>([]);
  const {records, status} = useLiveQuery(
    sheetsToReview(companyId, filter, PAGE_SIZE + 1, pageEnds.at(-1)),
  );
  const sheets = records.slice(0, PAGE_SIZE);

  return {
    filter,
    narrow(change) {
      setFilter({...filter, ...change});
      setPageEnds([]);
    },
    sheets,
    status,
    page: pageEnds.length,
    turns: compact([
      pageEnds.length > 0 && {
        to: 'newer',
        turn: () => setPageEnds(pageEnds.slice(0, -1)),
      },
      records.length > PAGE_SIZE && {
        to: 'older',
        turn: () => setPageEnds([...pageEnds, ...sheets.slice(-1)]),
      },
    ]),
  };
}
