import type {Sheet} from '@/domain/day/records';
import {openSheetOf} from '@/domain/day/sheet';
import {useView} from '@/entities/ledger/model/useRecords';
import {useActor} from '@/entities/session/model/sessionStore';

export function useOpenSheet(): Sheet | undefined {
  const {userId} = useActor();
  return useView(view => openSheetOf(view, userId));
}
