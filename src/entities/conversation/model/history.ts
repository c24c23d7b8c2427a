import {isEqual} from 'es-toolkit';
import {create} from 'zustand';
import type {Position} from '@/domain/chat/order';
import {latestMessages} from '@/domain/chat/queries';
import {withLatestPage, withOlderPage, type Span} from '@/domain/chat/span';
import {runQuery} from '@/domain/records/query';
import type {Ledger} from '@/entities/ledger/model/Ledger';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';
import {fetchRecords, type WatchStatus} from '@/entities/ledger/model/watch';
import {messagesBefore, messagesSince} from '@/shared/firebase/queries/chat';
import {followQuery} from './followQuery';

/** Set anew when a span is saved, because the ledger does not announce notes. */
const useSpanSaved = create(() => ({}));

const noteOf = (conversationId: string): string => `span:${conversationId}`;

export function spanOf(
  ledger: Ledger | null,
  conversationId: string,
): Span | null {
  return ledger?.getNote<Span>(noteOf(conversationId)) ?? null;
}

export function useSpan(conversationId: string): Span | null {
  return useSpanSaved(() => spanOf(currentLedger(), conversationId));
}

function reviseSpan(
  ledger: Ledger,
  conversationId: string,
  revise: (span: Span | null) => Span | null,
): void {
  const span = spanOf(ledger, conversationId);
  const revised = revise(span);
  if (isEqual(revised, span)) return;
  void ledger.setNote(noteOf(conversationId), revised);
  useSpanSaved.setState({});
}

/** Listens to the thread's latest page. */
export function followThread(
  ledger: Ledger,
  conversationId: string,
  onStatus: (status: WatchStatus) => void,
): () => void {
  const query = latestMessages(ledger.actor.companyId, conversationId);
  const notePage = (): void => {
    const timed = ledger.view
      .list('messages', conversationId)
      .filter(({sentAt}) => sentAt !== null);
    reviseSpan(ledger, conversationId, span =>
      withLatestPage(span, runQuery(query, timed)),
    );
  };
  return followQuery(ledger, query, notePage, onStatus);
}

/** Reads at most one page of what the phone has not seen. Throws when offline. */
export async function fetchNewer(
  ledger: Ledger,
  conversationId: string,
): Promise<void> {
  const since = spanOf(ledger, conversationId)?.newest.sentAt ?? 0;
  const page = await fetchRecords(
    messagesSince(ledger.actor.companyId, conversationId, since),
  );
  reviseSpan(ledger, conversationId, span => withLatestPage(span, page));
}

/** Throws when offline. */
export async function fetchOlder(
  ledger: Ledger,
  conversationId: string,
  before: Position,
): Promise<void> {
  const page = await fetchRecords(
    messagesBefore(ledger.actor.companyId, conversationId, before),
  );
  reviseSpan(ledger, conversationId, span => withOlderPage(span, before, page));
}
