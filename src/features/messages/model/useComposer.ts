import {startTransition, useRef, useState} from 'react';
import {refusalOf, sendMessage} from '@/domain/chat/commands';
import {allDrafts, saveDraft} from '@/entities/conversation/model/drafts';
import {perform} from '@/entities/ledger/model/perform';

interface Composer {
  text: string;
  /** Still true while the text that was sent is being stored. */
  hasDraft: boolean;
  type: (text: string) => void;
  send: () => Promise<void>;
}

export function useComposer(conversationId: string): Composer {
  const [text, setText] = useState(() => allDrafts()[conversationId] ?? '');
  const [hasDraft, setHasDraft] = useState(text !== '');
  // A second tap can come before the next render.
  const latest = useRef(text);
  const show = (next: string): void => {
    latest.current = next;
    setText(next);
  };
  const keepDraft = (): void => {
    saveDraft(conversationId, latest.current);
    startTransition(() => setHasDraft(latest.current !== ''));
  };

  return {
    text,
    hasDraft,
    type(typed) {
      show(typed);
      keepDraft();
    },
    async send() {
      const message = latest.current;
      if (refusalOf(message)) return;
      show('');
      const {type} = await perform(sendMessage(conversationId, message));
      if (type !== 'accepted') show(message + latest.current);
      // The draft stays on disk until the message is there.
      keepDraft();
    },
  };
}
