import {keyBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecords} from '@/entities/ledger/model/useRecords';

/** Names a user, or Management for null. */
export function useNameOf(): (userId: string | null) => string {
  const {t} = useTranslation();
  const users = useRecords('users');
  return useMemo(() => {
    const byId = keyBy(users, ({id}) => id);
    return userId =>
      userId === null
        ? t('chat.management')
        : (byId[userId]?.displayName ?? t('chat.colleague'));
  }, [users, t]);
}
