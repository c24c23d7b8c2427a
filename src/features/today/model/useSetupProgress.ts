import {isActiveDriver} from '@/domain/company/records';
import {useView} from '@/entities/ledger/model/useRecords';
import {useUser} from '@/entities/session/model/sessionStore';

export const setupSteps = ['vehicles', 'users'] as const;
export type SetupProgress = Record<(typeof setupSteps)[number], boolean>;

/** What an admin has done of all that a first day needs. Null once nothing is left to them. */
export function useSetupProgress(): SetupProgress | null {
  const {isAdmin} = useUser();
  const done = useView(view => ({
    vehicles: view.list('vehicles').some(({retired}) => !retired),
    users: view.list('users').some(isActiveDriver),
  }));
  return isAdmin && setupSteps.some(step => !done[step]) ? done : null;
}
