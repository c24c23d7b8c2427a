import {actionsAmong} from '@/domain/changes/change';
import {currentLedger, useLink} from '@/entities/ledger/model/ledgerStore';
import {signOut} from '@/processes/sync/session';
import {t} from '@/shared/i18n/i18n';
import {askToConfirm, type Question} from '@/shared/ui/confirm';

function warningNow(): Question | null {
  const count = actionsAmong(currentLedger()?.changes ?? []).length;
  if (count) {
    return {
      title: t('preferences.pending.title', {count}),
      message: t('preferences.pending.message'),
      confirmLabel: t('preferences.pending.confirm'),
      tone: 'danger',
    };
  }
  if (useLink.getState().link === 'offline') {
    return {
      title: t('preferences.offline.title'),
      message: t('preferences.offline.message'),
      confirmLabel: t('preferences.signOut'),
    };
  }
  return null;
}

/** Asks first when signing out would lose changes, or leave no way back in. */
export async function signOutSafely(): Promise<void> {
  const warning = warningNow();
  if (
    !warning ||
    (await askToConfirm({...warning, cancelLabel: t('preferences.stay')}))
  )
    await signOut();
}
