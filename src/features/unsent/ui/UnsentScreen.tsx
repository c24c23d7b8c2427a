import {FlashList} from '@shopify/flash-list';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {syncLooks} from '@/entities/ledger/ui/syncLooks';
import {Banner} from '@/shared/ui/Banner';
import {Page} from '@/shared/ui/Page';
import {hideToast} from '@/shared/ui/toast';
import {useUnsent} from '../model/useUnsent';
import {UnsentItem} from './UnsentItem';

export function UnsentScreen(): ReactNode {
  const {t} = useTranslation();
  const unsent = useUnsent();
  useEffect(hideToast, []);
  if (!unsent) return null;
  const {state, changes, retry} = unsent;
  const offersRetry =
    changes.length > (state === 'attention' ? 1 : 0) && state !== 'sending';
  const retryAll = {
    testID: 'unsent-retry-all',
    label: t('sync.retryAll'),
    onPress: () => void retry(),
  };
  return (
    <Page scroll={false}>
      <FlashList
        tabIndex={0}
        data={changes}
        keyExtractor={({clientId}) => clientId}
        renderItem={({item}) => <UnsentItem change={item} unsent={unsent} />}
        ListHeaderComponent={
          <View className="p-4">
            <Banner
              {...syncLooks[state]}
              title={t(`sync.state.${state}`)}
              message={t(`sync.about.${state}`)}
              action={offersRetry ? retryAll : undefined}
            />
          </View>
        }
      />
    </Page>
  );
}
