import type {Instant} from '../records/base';
import {NO_DETAILS} from './activityDetails';
import type {Activity, ActivityKind, Stop, Workday} from './records';

export function blankStop(
  id: string,
  workday: Workday,
  arrivedAt: Instant,
): Stop {
  return {
    id,
    companyId: workday.companyId,
    driverId: workday.driverId,
    workdayId: workday.id,
    orderId: null,
    placeId: null,
    customerId: null,
    arrivedAt,
    departedAt: null,
    amended: [],
    odometer: null,
    type: 'other',
    consignmentNo: null,
    pallets: null,
    rollContainers: null,
    notes: null,
  };
}

export function blankActivity(
  id: string,
  workday: Workday,
  kind: ActivityKind,
  startedAt: Instant,
): Activity {
  return {
    id,
    companyId: workday.companyId,
    driverId: workday.driverId,
    workdayId: workday.id,
    stopId: null,
    kind,
    startedAt,
    endedAt: null,
    amended: [],
    ...NO_DETAILS,
  };
}
