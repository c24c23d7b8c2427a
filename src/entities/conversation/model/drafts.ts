import {pickBy} from 'es-toolkit';
import {MAX_MESSAGE_LENGTH} from '@/domain/chat/records';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';

/** Room for a text that is too long to send, yet far below the storage's limit per value. */
const MAX_DRAFT_LENGTH = 10 * MAX_MESSAGE_LENGTH;

/** Unsent text by conversation id. */
export function allDrafts(): Record<string, string> {
  return currentLedger()?.getNote('drafts') ?? {};
}

export function saveDraft(conversationId: string, text: string): void {
  const drafts = {
    ...allDrafts(),
    [conversationId]: text.slice(0, MAX_DRAFT_LENGTH),
  };
  void currentLedger()?.setNote(
    'drafts',
    pickBy(drafts, draft => draft.trim() !== ''),
  );
}
