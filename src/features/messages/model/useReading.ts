import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {markRead} from '@/domain/chat/commands';
import {openThread} from '@/entities/conversation/model/openThread';
import {perform} from '@/entities/ledger/model/perform';
import {useRecords} from '@/entities/ledger/model/useRecords';
import {useActor} from '@/entities/session/model/sessionStore';

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInFront = (): boolean => AppState.currentState !== 'background';

/** While the thread is in sight, marks what it has received as read and keeps it from ringing. */
export function useReading(conversationId: string): void {
  const {userId} = useActor();
  const isFocused = useIsFocused();
  const isInSight = useSyncExternalStore(onAppState, isInFront) && isFocused;
  const receivedUpTo = useRecords('messages', conversationId)
    .filter(({senderId}) => senderId !== userId)
    .reduce((latest, {sentAt}) => Math.max(latest, sentAt ?? 0), 0);

  useEffect(() => {
    if (!isInSight) return;
    openThread.setState({conversationId});
    return () => openThread.setState({conversationId: null});
  }, [isInSight, conversationId]);

  useEffect(() => {
    if (isInSight) void perform(markRead(conversationId, receivedUpTo));
  }, [isInSight, conversationId, receivedUpTo]);
}
