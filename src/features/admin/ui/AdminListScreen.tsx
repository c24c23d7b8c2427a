import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {FlashList} from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {matchesSearch} from '@/shared/lib/matchesSearch';
import {useAppNavigation, useRouteParams} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Divider} from '@/shared/ui/Divider';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {Page} from '@/shared/ui/Page';
import {Pill} from '@/shared/ui/Pill';
import {SearchField} from '@/shared/ui/SearchField';
import {useAdminList} from '../model/useAdminList';
import {useTitle} from '../model/useTitle';
import {tableIcons} from './tableIcons';

export function AdminListScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {table} = useRouteParams<'AdminList'>();
  useTitle(t(`admin.${table}.title`));
  const entries = useAdminList(table);
  const [search, setSearch] = useState('');
  const edit = (id?: string): void =>
    navigation.navigate('AdminEdit', {table, id});
  const matches = entries.filter(({title, detail = ''}) =>
    matchesSearch(`${title} ${detail}`, search),
  );
  const outOfUse = t(table === 'users' ? 'admin.deactivated' : 'admin.retired');

  return (
    <Page
      scroll={false}
      footer={
        <Button
          testID="admin-add"
          icon={Plus}
          label={t(`admin.${table}.add`)}
          onPress={edit}
        />
      }>
      {entries.length === 0 ? (
        <EmptyState
          icon={tableIcons[table]}
          message={t(`admin.${table}.empty`)}
        />
      ) : (
        <FlashList
          data={matches}
          contentContainerStyle={{padding: 16}}
          keyExtractor={({id}) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<EmptyState message={t('common.noMatches')} />}
          ListHeaderComponent={
            <View className="pb-4">
              <SearchField value={search} onChangeText={setSearch} />
            </View>
          }
          renderItem={({item, index}) => (
            <View
              className={cn(
                'overflow-hidden',
                index === 0 && 'rounded-t-xl',
                index === matches.length - 1 && 'rounded-b-xl',
              )}>
              <ListRow
                testID="admin-row"
                title={item.title}
                subtitle={item.detail}
                trailing={!item.inUse && <Pill label={outOfUse} />}
                onPress={() => edit(item.id)}
              />
            </View>
          )}
        />
      )}
    </Page>
  );
}
