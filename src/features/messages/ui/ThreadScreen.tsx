import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import {useLayoutEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {partnerIdOf} from '@/domain/chat/conversationId';
import {useRecord} from '@/entities/ledger/model/useRecords';
import type {WatchStatus} from '@/entities/ledger/model/watch';
import {useActor} from '@/entities/session/model/sessionStore';
import {useAppNavigation, useRouteParams} from '@/shared/navigation/routes';
import {Banner} from '@/shared/ui/Banner';
import {EmptyState} from '@/shared/ui/EmptyState';
import {LoadingState} from '@/shared/ui/LoadingState';
import {Page} from '@/shared/ui/Page';
import {useNameOf} from '../model/useNameOf';
import {useThread} from '../model/useThread';
import {Composer} from './Composer';
import {MessageList} from './MessageList';
import {MessageSheet} from './MessageSheet';
import {ThreadTitle} from './ThreadTitle';

function NoMessages({status}: {status: WatchStatus}): ReactNode {
  const {t} = useTranslation();
  if (status === 'loading') return <LoadingState />;
  return status === 'live' ? (
    <EmptyState icon={MessageSquare} message={t('chat.noMessages')} />
  ) : (
    <EmptyState icon={CloudOff} message={t('chat.noMessagesOffline')} />
  );
}

function Thread({conversationId}: {conversationId: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {items, status, hasAccess, hasOlder, isBehind} =
    useThread(conversationId);
  const partnerId = partnerIdOf(conversationId, useActor().userId);
  const partner = useRecord('users', partnerId);
  const name = useNameOf()(partnerId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = items.find(({message}) => message.id === selectedId);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: name,
      headerTitle: () => (
        <ThreadTitle conversationId={conversationId} name={name} />
      ),
    });
  }, [navigation, conversationId, name]);

  if (!hasAccess)
    return <EmptyState icon={Lock} message={t('chat.noAccess')} />;
  const warning =
    partner?.active === false
      ? t('chat.deactivated', {name})
      : isBehind && status === 'offline' && t('chat.behind');
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{flex: 1}}>
      {!!warning && (
        <View className="p-3">
          <Banner tone="warning" message={warning} />
        </View>
      )}
      {items.length > 0 ? (
        <MessageList
          conversationId={conversationId}
          items={items}
          hasOlder={hasOlder}
          onSelect={setSelectedId}
        />
      ) : (
        <View className="flex-1 justify-center overflow-hidden">
          <NoMessages status={status} />
        </View>
      )}
      <Composer conversationId={conversationId} />
      {selected && (
        <MessageSheet item={selected} onClose={() => setSelectedId(null)} />
      )}
    </KeyboardAvoidingView>
  );
}

export function ThreadScreen(): ReactNode {
  const {conversationId} = useRouteParams<'Thread'>();
  return (
    <Page scroll={false}>
      <Thread key={conversationId} conversationId={conversationId} />
    </Page>
  );
}
