import {Linking} from 'react-native';
import {changeOf} from '@/domain/chat/thread';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';
import {tellIfNotSaved} from '@/entities/ledger/model/perform';
import {t} from '@/shared/i18n/i18n';
import {copyText} from '@/shared/platform/clipboard';
import {askToConfirm} from '@/shared/ui/confirm';
import {showToast} from '@/shared/ui/toast';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({tone: 'warning', message: t('chat.action.cannotOpen')}),
  );
}

export function copyMessage(text: string): void {
  copyText(text).then(
    () => showToast({tone: 'success', message: t('chat.action.copied')}),
    () => showToast({tone: 'warning', message: t('chat.action.cannotCopy')}),
  );
}

async function decide(
  messageId: string,
  decision: 'retry' | 'discard',
): Promise<void> {
  const ledger = currentLedger();
  const change = ledger && changeOf(messageId, ledger.held);
  if (change) await ledger[decision](change.clientId).catch(tellIfNotSaved);
}

export function retryMessage(messageId: string): Promise<void> {
  return decide(messageId, 'retry');
}

export async function discardMessage(messageId: string): Promise<void> {
  const isSure = await askToConfirm({
    title: t('chat.action.discardTitle'),
    message: t('chat.action.discardMessage'),
    confirmLabel: t('chat.action.discard'),
    tone: 'danger',
  });
  if (isSure) await decide(messageId, 'discard');
}
