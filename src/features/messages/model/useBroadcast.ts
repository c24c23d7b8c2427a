import {xor} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {refusalOf, sendMessage} from '@/domain/chat/commands';
import {groupIdOf} from '@/domain/chat/conversationId';
import type {User} from '@/domain/company/records';
import {perform} from '@/entities/ledger/model/perform';
import {matchesSearch} from '@/shared/lib/matchesSearch';
import {useDiscardGuard} from '@/shared/navigation/useDiscardGuard';
import {lengthErrorOf} from './lengthError';
import {useColleagues} from './useColleagues';

interface Broadcast {
  text: string;
  setText: (text: string) => void;
  textError: string | undefined;
  search: string;
  setSearch: (search: string) => void;
  matching: User[];
  chosenIds: string[];
  choiceError: string | undefined;
  toggle: (driverId: string) => void;
  allChosen: boolean;
  toggleAll: () => void;
  isSending: boolean;
  send: () => Promise<void>;
}

export function useBroadcast(): Broadcast {
  const {t} = useTranslation();
  const drivers = useColleagues().filter(({role}) => role === 'driver');
  const [text, setText] = useState('');
  const [search, setSearch] = useState('');
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [wasTried, setWasTried] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const leave = useDiscardGuard(text.trim() !== '');

  const driverIds = drivers.map(({id}) => id);
  const chosenIds = driverIds.filter(id => tickedIds.includes(id));
  const allChosen = chosenIds.length > 0 && chosenIds.length === drivers.length;
  const refusal = refusalOf(text);

  async function send(): Promise<void> {
    setWasTried(true);
    if (refusal || chosenIds.length === 0) return;
    setIsSending(true);
    const outcomes = await Promise.all(
      chosenIds.map(id => perform(sendMessage(groupIdOf(id), text))),
    );
    const missedIds = chosenIds.filter(
      (_, i) => outcomes[i]?.type !== 'accepted',
    );
    if (missedIds.length === 0) return leave();
    // Sending again then reaches nobody twice.
    setTickedIds(missedIds);
    setIsSending(false);
  }

  return {
    text,
    setText,
    textError:
      wasTried && refusal?.reason === 'empty'
        ? t('chat.broadcast.needsText')
        : lengthErrorOf(text),
    search,
    setSearch,
    matching: drivers.filter(({displayName}) =>
      matchesSearch(displayName, search),
    ),
    chosenIds,
    choiceError:
      wasTried && chosenIds.length === 0
        ? t('chat.broadcast.needsDriver')
        : undefined,
    toggle: driverId => setTickedIds(ids => xor(ids, [driverId])),
    allChosen,
    toggleAll: () => setTickedIds(allChosen ? [] : driverIds),
    isSending,
    send,
  };
}
