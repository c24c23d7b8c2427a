import {useState} from 'react';
import {directIdOf, groupIdOf} from '@/domain/chat/conversationId';
import type {User} from '@/domain/company/records';
import {useUser} from '@/entities/session/model/sessionStore';
import {matchesSearch} from '@/shared/lib/matchesSearch';
import {useAppNavigation} from '@/shared/navigation/routes';
import {useColleagues} from './useColleagues';

interface NewChat {
  colleagues: User[];
  search: string;
  setSearch: (search: string) => void;
  /** A manager writes to a driver in the shared inbox, unless they choose otherwise. */
  isShared: (colleague: User) => boolean;
  openShared: (driver: User) => void;
  openPrivate: (colleague: User) => void;
}

export function useNewChat(): NewChat {
  const user = useUser();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const open = (conversationId: string): void =>
    navigation.replace('Thread', {conversationId});
  return {
    colleagues: useColleagues().filter(({displayName}) =>
      matchesSearch(displayName, search),
    ),
    search,
    setSearch,
    isShared: ({role}) => user.role === 'manager' && role === 'driver',
    openShared: ({id}) => open(groupIdOf(id)),
    openPrivate: ({id}) => open(directIdOf(user.id, id)),
  };
}
