import {sumBy} from 'es-toolkit';
import {unreadCount} from '@/domain/chat/unread';
import {useView} from '@/entities/ledger/model/useRecords';
import {useActor} from '@/entities/session/model/sessionStore';

export function useUnreadTotal(): number {
  const {userId} = useActor();
  return useView(view =>
    sumBy(view.list('conversations'), ({id}) => unreadCount(view, id, userId)),
  );
}
