import {orderBy} from 'es-toolkit';
import {groupIdOf, isMember} from '@/domain/chat/conversationId';
import type {Conversation} from '@/domain/chat/records';
import type {User} from '@/domain/company/records';
import {refOf} from '@/domain/records/tables';
import {fetchNewer, spanOf} from '@/entities/conversation/model/history';
import {openThread} from '@/entities/conversation/model/openThread';
import type {Ledger} from '@/entities/ledger/model/Ledger';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';
import {fetchRecords} from '@/entities/ledger/model/watch';
import {messageById} from '@/shared/firebase/queries/chat';

const RECENT_THREADS = 10;

/** A manager's device keeps only threads that it has opened, so the inbox reads no history. */
function threadsToKeep(ledger: Ledger, user: User): Conversation[] {
  const candidates = ledger.view
    .list('conversations')
    .filter(({id}) => user.role === 'driver' || spanOf(ledger, id));
  return orderBy(
    candidates,
    [({id}) => id === groupIdOf(user.id), 'lastSentAt'],
    ['desc', 'desc'],
  ).slice(0, RECENT_THREADS);
}

/** Brings recent threads up to date for reading offline. The open one has its own listener. */
export async function keepThreads(): Promise<void> {
  const ledger = currentLedger();
  const user = ledger?.view.get('users', ledger.actor.userId);
  if (!ledger || !user) return;
  const openId = openThread.getState().conversationId;
  const onPhone = ledger.stored.all('messages');

  const barred = onPhone.filter(
    ({conversationId}) => !isMember(conversationId, user),
  );
  if (barred.length > 0)
    ledger.forget(barred.map(message => refOf('messages', message)));

  const behind = threadsToKeep(ledger, user).filter(
    ({id, last}) => id !== openId && spanOf(ledger, id)?.newest.id !== last.id,
  );
  // The answer to a write does not tell the server's time.
  const untimed = onPhone.filter(
    ({conversationId, sentAt}) => sentAt === null && conversationId !== openId,
  );
  await Promise.allSettled([
    ...behind.map(({id}) => fetchNewer(ledger, id)),
    ...untimed.map(({conversationId, id}) =>
      fetchRecords(messageById(conversationId, id)),
    ),
  ]);
}
