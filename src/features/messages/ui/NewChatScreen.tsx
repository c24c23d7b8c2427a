import {FlashList} from '@shopify/flash-list';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {User} from '@/domain/company/records';
import {Avatar} from '@/shared/ui/Avatar';
import {Divider} from '@/shared/ui/Divider';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {ListRow} from '@/shared/ui/ListRow';
import {Page} from '@/shared/ui/Page';
import {SearchField} from '@/shared/ui/SearchField';
import {useNewChat} from '../model/useNewChat';

export function NewChatScreen(): ReactNode {
  const {t} = useTranslation();
  const {colleagues, search, setSearch, isShared, openShared, openPrivate} =
    useNewChat();

  const renderColleague = ({item}: {item: User}): ReactElement => (
    <View className="flex-row items-center bg-card">
      <View className="flex-1">
        <ListRow
          testID="colleague-row"
          leading={<Avatar name={item.displayName} />}
          title={item.displayName}
          subtitle={`${t(`admin.roles.${item.role}`)} · ${t(isShared(item) ? 'chat.shared' : 'chat.private')}`}
          trailing={<View />}
          onPress={() =>
            isShared(item) ? openShared(item) : openPrivate(item)
          }
        />
      </View>
      {isShared(item) && (
        <IconButton
          icon={Lock}
          tone="muted"
          className="mr-2"
          label={t('chat.privateWith', {name: item.displayName})}
          onPress={() => openPrivate(item)}
        />
      )}
    </View>
  );

  return (
    <Page scroll={false}>
      <View className="px-4 py-3">
        <SearchField
          label={t('chat.searchName')}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <FlashList
        data={colleagues}
        keyExtractor={({id}) => id}
        renderItem={renderColleague}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            message={t(search ? 'common.noMatches' : 'chat.noColleagues')}
          />
        }
      />
    </Page>
  );
}
