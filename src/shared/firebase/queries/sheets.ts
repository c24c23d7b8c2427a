import type {Actor} from '@/domain/changes/command';
import type {Workday} from '@/domain/day/records';
import type {Query} from '@/domain/records/query';

type SheetRef = Pick<Workday, 'id' | 'companyId' | 'driverId'>;

const under = ({id, companyId, driverId}: SheetRef) =>
  ({
    parentId: id,
    where: [
      ['companyId', '==', companyId],
      ['driverId', '==', driverId],
    ],
  }) as const;

export const workdayById = (id: string): Query<'workdays'> => ({
  table: 'workdays',
  id,
});

export const ownLatestWorkdays = (
  {companyId, userId}: Actor,
  limit: number,
): Query<'workdays'> => ({
  table: 'workdays',
  where: [
    ['companyId', '==', companyId],
    ['driverId', '==', userId],
  ],
  orderBy: [['startedAt', 'desc']],
  limit,
});

export const stopsOf = (workday: SheetRef): Query<'stops'> => ({
  table: 'stops',
  ...under(workday),
});

export const activitiesOf = (workday: SheetRef): Query<'activities'> => ({
  table: 'activities',
  ...under(workday),
});

export const pointsOf = (workday: SheetRef): Query<'locationPoints'> => ({
  table: 'locationPoints',
  ...under(workday),
});
