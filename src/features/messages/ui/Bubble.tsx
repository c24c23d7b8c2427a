import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {isEqual} from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {splitLinks} from '@/domain/chat/links';
import {isLate, timeOf} from '@/domain/chat/thread';
import {formatTime, formatTimeOn} from '@/shared/i18n/format';
import {Pill} from '@/shared/ui/Pill';
import {Text} from '@/shared/ui/Text';
import {openLink} from '../model/messageActions';
import type {ThreadItem} from '../model/useThread';
import {StateIcon} from './StateIcon';

function LinkedText({text}: {text: string}): ReactNode {
  return (
    <Text testID="message-text">
      {splitLinks(text).map(({text: part, url}, i) =>
        url ? (
          <Text
            key={i}
            role="link"
            tone="info"
            className="underline"
            onPress={() => openLink(url)}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

export const Bubble = memo(function Bubble({
  message,
  state,
  senderName,
  isFirstUnread,
}: ThreadItem): ReactNode {
  const {t} = useTranslation();
  const at = timeOf(message);
  return (
    <>
      {isFirstUnread && (
        <View className="py-2">
          <Pill tone="info" icon={ArrowDown} label={t('chat.newMessages')} />
        </View>
      )}
      <View
        testID="message-bubble"
        className={cn(
          'max-w-full rounded-2xl border border-line px-3 py-1.5',
          state
            ? 'self-end rounded-br bg-brand-soft'
            : 'self-start rounded-bl bg-card',
          state === 'attention' && 'bg-danger-soft',
        )}>
        {!!senderName && (
          <Text variant="label" tone="brand" numberOfLines={1}>
            {senderName}
          </Text>
        )}
        <LinkedText text={message.text} />
        <View className="flex-row items-center justify-end gap-1">
          <Text tone="muted" className="shrink text-right text-xs">
            {isLate(message) &&
              `${t('chat.writtenAt', {time: formatTimeOn(message.writtenAt, at)})} · `}
            {formatTime(at)}
          </Text>
          {state && <StateIcon state={state} />}
        </View>
        {state === 'attention' && (
          <Text variant="label" tone="danger">
            {t('chat.tapToRetry')}
          </Text>
        )}
      </View>
    </>
  );
}, isEqual);
