import {useIsFocused} from '@react-navigation/native';
import {useEffect, useReducer, useState} from 'react';
import {inboxOf, type InboxRow} from '@/domain/chat/inbox';
import {allDrafts} from '@/entities/conversation/model/drafts';
import {
  currentLedger,
  onLedgerChange,
} from '@/entities/ledger/model/ledgerStore';
import {useUser} from '@/entities/session/model/sessionStore';
import {matchesSearch} from '@/shared/lib/matchesSearch';
import {useNameOf} from './useNameOf';

export interface NamedRow extends InboxRow {
  name: string;
  /** Who wrote the last message, when that is neither the user nor the one named. */
  author: string | null;
  draft: string | undefined;
}

interface Inbox {
  rows: NamedRow[];
  search: string;
  setSearch: (search: string) => void;
  isManager: boolean;
}

export function useInbox(): Inbox {
  const user = useUser();
  const nameOf = useNameOf();
  const [search, setSearch] = useState('');

  // Out of sight, the list costs a driver's taps nothing.
  const isFocused = useIsFocused();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!isFocused) return;
    redraw();
    return onLedgerChange(redraw);
  }, [isFocused]);

  const ledger = currentLedger();
  const drafts = allDrafts();
  const rows = (
    ledger
      ? inboxOf(ledger.view, ledger.changes, user, Object.keys(drafts))
      : []
  )
    .map(row => ({
      ...row,
      name: nameOf(row.partnerId),
      author:
        row.last && ![user.id, row.partnerId].includes(row.last.senderId)
          ? nameOf(row.last.senderId)
          : null,
      draft: drafts[row.conversationId],
    }))
    .filter(({name}) => matchesSearch(name, search));
  return {rows, search, setSearch, isManager: user.role === 'manager'};
}
