import {Chat, type MessageType} from '@flyerhq/react-native-chat-ui';
import {isEqual, noop} from 'es-toolkit';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import {
  memo,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ScrollView,
  View,
  type ScrollViewProps,
  type ViewToken,
} from 'react-native';
import {useActor} from '@/entities/session/model/sessionStore';
import {formatDay} from '@/shared/i18n/format';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {useOlderMessages} from '../model/useOlderMessages';
import type {ThreadItem} from '../model/useThread';
import {Bubble} from './Bubble';
import {MessageCell} from './MessageCell';
import {useChatTheme} from './useChatTheme';

/** The next page loads when one of this many oldest messages comes into view. */
const PAGING_MARGIN = 15;

interface Props {
  conversationId: string;
  items: ThreadItem[];
  hasOlder: boolean;
  onSelect: (messageId: string) => void;
}

interface ScrollerProps extends ScrollViewProps {
  ref?: Ref<ScrollView | null>;
  ownRef: RefObject<ScrollView | null>;
}

/** The library keeps its list's ref to itself. This shares the scroll view under it. */
function Scroller({ref, ownRef, ...props}: ScrollerProps): ReactNode {
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    ref,
    () => ownRef.current,
    [ownRef],
  );
  return <ScrollView {...props} ref={ownRef} />;
}

const renderBubble = ({message}: {message: MessageType.Any}): ReactNode => (
  <Bubble {...message.metadata?.item} />
);

const nothing = (): null => null;

/** The library lays out the thread. Bubbles and input are ours, so none of its own texts shows. */
export const MessageList = memo(function MessageList({
  conversationId,
  items,
  hasOlder,
  onSelect,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {userId} = useActor();
  const theme = useChatTheme();
  const {state, load} = useOlderMessages(conversationId);
  const scroller = useRef<ScrollView>(null);
  const [isAtLatest, setIsAtLatest] = useState(true);
  const user = useMemo(() => ({id: userId}), [userId]);
  const select = useCallback(
    ({id}: MessageType.Any) => onSelect(id),
    [onSelect],
  );

  const messages = items
    .map((item, i): MessageType.Custom => ({
      type: 'custom',
      id: item.message.id,
      author: {id: item.message.senderId},
      // Given the exact time, the library would add a separator after each quiet quarter of an hour.
      createdAt: item.day,
      metadata: {item, loadsMore: hasOlder && i < PAGING_MARGIN},
    }))
    .reverse();

  // The library's own paging does nothing when a fling reaches the very end.
  const onViewableItemsChanged = useCallback(
    ({viewableItems}: {viewableItems: ViewToken[]}) => {
      setIsAtLatest((viewableItems[0]?.index ?? 0) < 2);
      if (viewableItems.some(({item}) => item.metadata?.loadsMore)) void load();
    },
    [load],
  );

  return (
    <View className="flex-1">
      <Chat
        user={user}
        messages={messages}
        theme={theme}
        usePreviewData={false}
        customDateHeaderText={formatDay}
        customBottomComponent={nothing}
        renderBubble={renderBubble}
        onSendPress={noop}
        onMessagePress={select}
        onMessageLongPress={select}
        flatListProps={{
          testID: 'message-list',
          initialNumToRender: 15,
          maxToRenderPerBatch: 15,
          windowSize: 5,
          keyboardShouldPersistTaps: 'handled',
          showsVerticalScrollIndicator: true,
          contentContainerStyle: {flexGrow: 1, paddingBottom: 8},
          maintainVisibleContentPosition: {
            minIndexForVisible: 0,
            autoscrollToTopThreshold: 80,
          },
          CellRendererComponent: MessageCell,
          renderScrollComponent: props => (
            <Scroller {...props} ownRef={scroller} />
          ),
          onViewableItemsChanged,
          ListFooterComponent: hasOlder ? (
            <Button
              testID="load-older"
              variant="plain"
              busy={state === 'loading'}
              label={t('chat.older')}
              detail={state === 'failed' ? t('chat.olderFailed') : undefined}
              onPress={load}
            />
          ) : null,
        }}
      />
      {!isAtLatest && (
        <IconButton
          testID="to-latest"
          icon={ChevronsDown}
          tone="brand"
          label={t('chat.toLatest')}
          className="absolute bottom-2 right-3 border border-outline bg-card"
          onPress={() => scroller.current?.scrollTo({y: 0, animated: false})}
        />
      )}
    </View>
  );
}, isEqual);
