import {setCurrentLedger} from '@/entities/ledger/model/ledgerStore';
import {useSession} from '@/entities/session/model/sessionStore';
import {openTestLedger} from './ledger';

export async function signInDriver(store) {
  const ledger = await openTestLedger(
    {userId: 'driver', companyId: 'co'},
    store,
  );
  setCurrentLedger(ledger);
  useSession.setState({
    phase: 'signedIn',
    user: {id: 'driver', companyId: 'co', role: 'driver'},
  });
  return ledger;
}
