import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {sendMessage} from '@/domain/chat/commands';
import {perform} from '@/entities/ledger/model/perform';
import {isSecondTap} from '@/entities/workday/model/oneTap';
import {Chip} from '@/shared/ui/Chip';

const replies = [
  'ok',
  'onMyWay',
  'late',
  'callMe',
  'arrived',
  'loaded',
  'unloaded',
] as const;

export function QuickReplies({
  conversationId,
}: {
  conversationId: string;
}): ReactNode {
  const {t} = useTranslation();
  const send = (text: string): void => {
    if (!isSecondTap(`${conversationId}/${text}`))
      void perform(sendMessage(conversationId, text));
  };
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-3">
      {replies.map(reply => {
        const text = t(`chat.quick.${reply}`);
        return (
          <Chip
            key={reply}
            testID="quick-reply"
            label={text}
            onPress={() => send(text)}
          />
        );
      })}
    </ScrollView>
  );
}
