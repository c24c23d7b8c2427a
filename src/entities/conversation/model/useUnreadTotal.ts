import {sumBy} from 'es-toolkit';
import {useStore} from 'zustand';
import {unreadCount} from '@/domain/chat/unread';
import {useView} from '@/entities/ledger/model/useRecords';
import {useActor} from '@/entities/session/model/sessionStore';
import {openThread} from './openThread';

/** Leaves out the thread in sight, whose messages would each flash in the total until marked read. */
export function useUnreadTotal(): number {
  const {userId} = useActor();
  const {conversationId: openId} = useStore(openThread);
  return useView(view =>
    sumBy(view.list('conversations'), ({id}) =>
      id === openId ? 0 : unreadCount(view, id, userId),
    ),
  );
}
