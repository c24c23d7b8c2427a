import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PendingChange} from '@/domain/changes/change';
import {localDateOf} from '@/domain/day/dates';
import {changeTitle, refusalText} from '@/entities/ledger/model/describeChange';
import {formatDate, formatDay, formatTime} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Text} from '@/shared/ui/Text';
import {ValueRow} from '@/shared/ui/ValueRow';
import {enteredValues} from '../model/enteredValues';
import {remedyFor} from '../model/remedy';
import type {Unsent} from '../model/useUnsent';

interface Props {
  change: PendingChange;
  unsent: Unsent;
}

function Refusal({change, unsent: {ledger, retry, discard}}: Props): ReactNode {
  const {t} = useTranslation();
  const remedy = remedyFor(change, ledger, useAppNavigation());
  const date = ledger.view.get('workdays', change.workdayId ?? '')?.date;
  return (
    <>
      <Text variant="strong" tone="danger">
        {refusalText(change, ledger)}
      </Text>
      <View className="gap-1">
        {!!date && (
          <ValueRow label={t('sync.field.sheet')} value={formatDate(date)} />
        )}
        {enteredValues(change).map(({field, ...row}) => (
          <ValueRow key={field} {...row} />
        ))}
      </View>
      {remedy && <Button testID="unsent-fix" {...remedy} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          testID="unsent-discard"
          className="grow"
          variant="soft"
          tone="danger"
          label={t('sync.discard.action')}
          onPress={() => void discard(change)}
        />
        <Button
          testID="unsent-retry"
          className="grow"
          variant="soft"
          tone="neutral"
          label={t('sync.retry')}
          onPress={() => void retry(change)}
        />
      </View>
    </>
  );
}

export function UnsentItem({change, unsent}: Props): ReactNode {
  const {t} = useTranslation();
  const {hold, createdAt} = change;
  const refused = hold?.cause === 'refused';
  const when = `${formatDay(localDateOf(createdAt))} ${formatTime(createdAt)}`;
  return (
    <Card
      testID={refused ? 'refused-change' : 'waiting-change'}
      className="mx-4 mb-3 py-4">
      <View>
        <Text variant={refused ? 'title' : 'strong'}>
          {changeTitle(change, unsent.ledger)}
        </Text>
        <Text variant="caption" tone="muted">
          {refused
            ? when
            : `${when} · ${t(hold ? 'sync.dependent' : 'sync.waiting')}`}
        </Text>
      </View>
      {refused && <Refusal change={change} unsent={unsent} />}
    </Card>
  );
}
