import {sortBy} from 'es-toolkit';
import {byName} from '@/domain/company/byName';
import type {Tables} from '@/domain/records/tables';
import {useRecords} from '@/entities/ledger/model/useRecords';
import {formatNumber} from '@/shared/i18n/format';
import {t} from '@/shared/i18n/i18n';
import type {AdminTable} from '@/shared/navigation/routes';

interface Entry {
  id: string;
  title: string;
  detail?: string;
  inUse: boolean;
}

const describers: {[T in AdminTable]: (record: Tables[T]) => Entry} = {
  vehicles: ({id, plate, lastOdometer, retired}) => ({
    id,
    title: plate,
    detail: `${formatNumber(lastOdometer)} km`,
    inUse: !retired,
  }),
  trailers: ({id, plate, retired}) => ({id, title: plate, inUse: !retired}),
  customers: ({id, name, tankCleaningEnabled, retired}) => ({
    id,
    title: name,
    detail: tankCleaningEnabled ? t('admin.tankCleaning') : undefined,
    inUse: !retired,
  }),
  users: ({id, displayName, email, role, isAdmin, active}) => ({
    id,
    title: displayName,
    detail: `${t(`admin.roles.${isAdmin ? 'admin' : role}`)} · ${email}`,
    inUse: active,
  }),
};

/** By name, with what is no longer in use at the end. */
export function useAdminList<T extends AdminTable>(table: T): Entry[] {
  const entries = useRecords(table).map(describers[table]);
  return sortBy(
    byName(entries, ({title}) => title),
    [({inUse}) => (inUse ? 0 : 1)],
  );
}
