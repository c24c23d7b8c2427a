import {FlashList} from '@shopify/flash-list';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Divider} from '@/shared/ui/Divider';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Page} from '@/shared/ui/Page';
import {SearchField} from '@/shared/ui/SearchField';
import {useInbox} from '../model/useInbox';
import {ConversationRow} from './ConversationRow';

export function MessagesScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {rows, search, setSearch, isManager} = useInbox();
  return (
    <Page
      scroll={false}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {isManager && (
            <Button
              testID="broadcast"
              variant="soft"
              icon={Megaphone}
              label={t('chat.broadcast.title')}
              className="max-w-full grow"
              onPress={() => navigation.navigate('Broadcast')}
            />
          )}
          <Button
            testID="new-chat"
            icon={SquarePen}
            label={t('chat.newChat')}
            className="max-w-full grow"
            onPress={() => navigation.navigate('NewChat')}
          />
        </View>
      }>
      <View className="px-4 py-3">
        <SearchField
          testID="conversation-search"
          label={t('chat.searchName')}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <FlashList
        data={rows}
        keyExtractor={row => row.conversationId}
        renderItem={({item}) => <ConversationRow row={item} />}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        // A conversation that moves to the top must come into view.
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <EmptyState
            icon={MessagesSquare}
            message={t(search ? 'common.noMatches' : 'chat.noConversations')}
          />
        }
      />
    </Page>
  );
}
