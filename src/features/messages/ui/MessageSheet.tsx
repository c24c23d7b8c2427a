import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {splitLinks} from '@/domain/chat/links';
import {Banner} from '@/shared/ui/Banner';
import {BottomSheet} from '@/shared/ui/BottomSheet';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import {
  copyMessage,
  discardMessage,
  openLink,
  retryMessage,
} from '../model/messageActions';
import type {ThreadItem} from '../model/useThread';

interface Props {
  item: ThreadItem;
  onClose: () => void;
}

/** Also gives each link a full-size button, for gloves and screen readers. */
export function MessageSheet({
  item: {message, state},
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const closeAnd =
    (act: (value: string) => unknown, value: string) => (): void => {
      onClose();
      act(value);
    };
  return (
    <BottomSheet
      open
      title={t(state ? `chat.state.${state}` : 'chat.message')}
      onClose={onClose}>
      <Text selectable className="rounded-xl bg-sunken p-3">
        {message.text}
      </Text>
      {state === 'attention' && (
        <>
          <Banner tone="danger" message={t('chat.refused')} />
          <Button
            testID="message-retry"
            icon={RefreshCw}
            label={t('common.retry')}
            onPress={closeAnd(retryMessage, message.id)}
          />
          <Button
            testID="message-discard"
            variant="soft"
            tone="danger"
            icon={Trash}
            label={t('chat.action.discard')}
            onPress={() => discardMessage(message.id)}
          />
        </>
      )}
      <Button
        testID="message-copy"
        variant="soft"
        icon={Copy}
        label={t('chat.action.copy')}
        onPress={closeAnd(copyMessage, message.text)}
      />
      {splitLinks(message.text).map(
        ({text, url}, i) =>
          url && (
            <Button
              key={i}
              variant="soft"
              icon={url.startsWith('tel:') ? Phone : ExternalLink}
              label={text}
              onPress={closeAnd(openLink, url)}
            />
          ),
      )}
    </BottomSheet>
  );
}
