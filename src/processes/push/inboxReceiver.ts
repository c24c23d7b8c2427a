import {isEqual} from 'es-toolkit';
import type {PushHandler, PushReceiver} from '@/domain/push/gateway';
import type {Instant} from '@/domain/records/base';
import {runQuery} from '@/domain/records/query';
import {refOf} from '@/domain/records/tables';
import {followQuery} from '@/entities/conversation/model/followQuery';
import type {Ledger} from '@/entities/ledger/model/Ledger';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';
import {fetchRecords} from '@/entities/ledger/model/watch';
import {latestNotifications} from '@/shared/firebase/queries/chat';
import {reportError} from '@/shared/platform/crashReports';

const DELIVERED = 'deliveredNotifications';
/** Where the last full page ended. Entries from before it come back into view when newer ones are deleted. */
const PASSED = 'notificationsPassedAt';

const handlers = new Set<PushHandler>();

/** Hands over each entry once. A device starts with what arrives after its first look. */
async function deliverNew(ledger: Ledger): Promise<void> {
  const onPhone = ledger.view.list('notifications');
  const query = latestNotifications(ledger.actor);
  const latest = runQuery(query, onPhone).reverse();
  const ids = latest.map(({id}) => id);
  const delivered = ledger.getNote<string[]>(DELIVERED);
  if (isEqual(ids, delivered)) return;
  void ledger.setNote(DELIVERED, ids);
  const passedAt = ledger.getNote<Instant>(PASSED) ?? 0;
  if (latest.length === query.limit)
    void ledger.setNote(PASSED, Math.max(passedAt, latest[0]?.createdAt ?? 0));
  const outdated = onPhone.filter(({id}) => !ids.includes(id));
  if (outdated.length > 0)
    ledger.forget(outdated.map(entry => refOf('notifications', entry)));
  for (const entry of latest.filter(
    ({id, createdAt}) =>
      delivered && !delivered.includes(id) && createdAt > passedAt,
  ))
    for (const handle of handlers) await handle(entry);
}

/** The app's half of the gateway. The functions send by writing to the same inbox. */
export const inboxReceiver: PushReceiver = {
  register(userId) {
    const ledger = currentLedger();
    if (ledger?.actor.userId !== userId)
      throw new Error('Only the signed-in user can register for push');
    return followQuery(ledger, latestNotifications(ledger.actor), () => {
      deliverNew(ledger).catch(reportError);
    });
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

/** One read of the inbox, for background fetch. Throws when offline. */
export async function readInbox(): Promise<void> {
  const ledger = currentLedger();
  if (!ledger) return;
  await fetchRecords(latestNotifications(ledger.actor));
  await deliverNew(ledger);
}
