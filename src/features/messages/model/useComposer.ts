import {useRef, useState} from 'react';
import {refusalOf, sendMessage} from '@/domain/chat/commands';
import {allDrafts, saveDraft} from '@/entities/conversation/model/drafts';
import {perform} from '@/entities/ledger/model/perform';

interface Composer {
  text: string;
  type: (text: string) => void;
  send: () => Promise<void>;
}

export function useComposer(conversationId: string): Composer {
  const [text, setText] = useState(() => allDrafts()[conversationId] ?? '');
  // A second tap can come before the next render.
  const latest = useRef(text);
  const show = (next: string): void => {
    latest.current = next;
    setText(next);
  };

  return {
    text,
    type(typed) {
      show(typed);
      saveDraft(conversationId, typed);
    },
    async send() {
      const message = latest.current;
      if (refusalOf(message)) return;
      show('');
      const {type} = await perform(sendMessage(conversationId, message));
      if (type !== 'accepted') show(message + latest.current);
      // The draft stays on disk until the message is there.
      saveDraft(conversationId, latest.current);
    },
  };
}
