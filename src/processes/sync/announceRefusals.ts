import type {Ledger} from '@/entities/ledger/model/Ledger';
import {changeTitle, refusalText} from '@/entities/ledger/model/describeChange';
import {navigationRef} from '@/shared/navigation/routes';
import {showToast} from '@/shared/ui/toast';

const isListShowing = (): boolean =>
  navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Unsent';

/** Tells the user at once when the server refuses a change. */
export function announceRefusals(ledger: Ledger): () => void {
  const refused = () =>
    ledger.held.filter(({hold}) => hold?.cause === 'refused');
  const ids = () => new Set(refused().map(({clientId}) => clientId));
  let known = ids();
  return ledger.subscribe(() => {
    const change = refused().find(({clientId}) => !known.has(clientId));
    known = ids();
    if (!change || isListShowing()) return;
    showToast({
      tone: 'warning',
      title: changeTitle(change, ledger),
      message: refusalText(change, ledger),
      onPress: () => navigationRef.navigate('Unsent'),
    });
  });
}
