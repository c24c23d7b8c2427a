import {byName} from '@/domain/company/byName';
import {useRecords} from '@/entities/ledger/model/useRecords';
import type {Option} from '@/shared/ui/option';

/** For a picker. A retired one stays in the list while it is the chosen one. */
export function useFleetOptions(
  table: 'vehicles' | 'trailers' | 'customers',
  chosenId: string | null | undefined,
): Option<string>[] {
  const options = useRecords(table)
    .filter(({id, retired}) => !retired || id === chosenId)
    .map(record => ({
      value: record.id,
      label: 'plate' in record ? record.plate : record.name,
    }));
  return byName(options, ({label}) => label);
}
