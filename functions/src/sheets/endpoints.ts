import {
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/v2/firestore';
import {recordOf, REGION} from '../lib/admin';
import {refreshOdometers} from './odometers';
import {ordersMovedBy, refreshOrderStatus} from './orderStatus';
import {erasePointsAfter, refreshGpsTotals} from './points';

export const onStopWritten = onDocumentWritten(
  {region: REGION, retry: true, document: 'stops/{id}'},
  async ({data}) => {
    const orderIds = ordersMovedBy(
      recordOf<'stops'>(data?.before),
      recordOf<'stops'>(data?.after),
    );
    await Promise.all(orderIds.map(refreshOrderStatus));
  },
);

export const onSheetSubmitted = onDocumentUpdated(
  {region: REGION, retry: true, document: 'workdays/{id}'},
  async ({data}) => {
    const before = recordOf<'workdays'>(data?.before);
    const day = recordOf<'workdays'>(data?.after);
    if (
      day?.status !== 'submitted' ||
      before?.status === 'submitted' ||
      !day.closedAt
    )
      return;
    await Promise.all([
      refreshOdometers(day.id),
      erasePointsAfter(day.id, day.closedAt),
    ]);
    if (before?.status === 'returned' && day.amended.length > 0)
      await refreshGpsTotals(day.id);
  },
);
