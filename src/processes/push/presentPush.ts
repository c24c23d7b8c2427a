import type {PushHandler} from '@/domain/push/gateway';
import {readUpTo} from '@/domain/chat/unread';
import {openThread} from '@/entities/conversation/model/openThread';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';
import {t} from '@/shared/i18n/i18n';
import type {NoticeTarget} from '@/shared/platform/notice';
import {showNotice} from '@/shared/platform/notifications';

/** Whether the message is on the screen now, or has been read on any device. */
export function isSeen(target: NoticeTarget): boolean {
  const ledger = currentLedger();
  if (!ledger || target.screen !== 'thread') return false;
  const {conversationId, sentAt} = target;
  return (
    conversationId === openThread.getState().conversationId ||
    sentAt <= readUpTo(ledger.view, conversationId, ledger.actor.userId)
  );
}

export const presentPush: PushHandler = async ({id, title, body, target}) => {
  if (isSeen(target)) return;
  await showNotice({
    id,
    title,
    body,
    target,
    channelName: t(`chat.channel.${target.screen}`),
  });
};
