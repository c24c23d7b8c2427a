import {useCallback, useRef, useState} from 'react';
import {fetchOlder, spanOf} from '@/entities/conversation/model/history';
import {threadOf} from '@/domain/chat/thread';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';

interface OlderMessages {
  state: 'idle' | 'loading' | 'failed';
  /** Keeps its identity, as the list requires. */
  load: () => Promise<void>;
}

export function useOlderMessages(conversationId: string): OlderMessages {
  const [state, setState] = useState<OlderMessages['state']>('idle');
  const isLoading = useRef(false);
  const load = useCallback(async () => {
    const ledger = currentLedger();
    if (!ledger || isLoading.current) return;
    const [oldest] = threadOf(
      ledger.view.list('messages', conversationId),
      undefined,
      spanOf(ledger, conversationId),
    );
    if (!oldest?.sentAt) return;
    isLoading.current = true;
    setState('loading');
    await fetchOlder(ledger, conversationId, oldest).then(
      () => setState('idle'),
      () => setState('failed'),
    );
    isLoading.current = false;
  }, [conversationId]);
  return {state, load};
}
