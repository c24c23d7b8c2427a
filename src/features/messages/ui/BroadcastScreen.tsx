import Check from 'lucide-react-native/icons/check';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Chip} from '@/shared/ui/Chip';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Page} from '@/shared/ui/Page';
import {SearchField} from '@/shared/ui/SearchField';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {TextField} from '@/shared/ui/TextField';
import {useBroadcast} from '../model/useBroadcast';

export function BroadcastScreen(): ReactNode {
  const {t} = useTranslation();
  const form = useBroadcast();
  const count = form.chosenIds.length;
  return (
    <Page
      footer={
        <Button
          testID="broadcast-send"
          icon={SendHorizontal}
          busy={form.isSending}
          label={count ? t('chat.broadcast.sendTo', {count}) : t('chat.send')}
          onPress={form.send}
        />
      }>
      <TextField
        testID="broadcast-text"
        multiline
        label={t('chat.message')}
        hint={t('chat.broadcast.hint')}
        error={form.textError}
        value={form.text}
        onChangeText={form.setText}
      />
      <Card>
        <SwitchRow
          testID="broadcast-all"
          label={t('chat.broadcast.all')}
          value={form.allChosen}
          onChange={form.toggleAll}
        />
        <SearchField
          label={t('chat.searchName')}
          error={form.choiceError}
          value={form.search}
          onChangeText={form.setSearch}
        />
        <View className="flex-row flex-wrap gap-2">
          {form.matching.map(({id, displayName}) => {
            const isChosen = form.chosenIds.includes(id);
            return (
              <Chip
                key={id}
                label={displayName}
                selected={isChosen}
                icon={isChosen ? Check : undefined}
                onPress={() => form.toggle(id)}
              />
            );
          })}
        </View>
        {form.matching.length === 0 && (
          <EmptyState
            message={t(form.search ? 'common.noMatches' : 'chat.noColleagues')}
          />
        )}
      </Card>
    </Page>
  );
}
