import {useLayoutEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sheet} from '@/domain/day/records';
import {ActivityDetailFields} from '@/entities/workday/ui/ActivityDetailFields';
import {useAppNavigation, useRouteParams} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Page} from '@/shared/ui/Page';
import {useLogActivity} from '../model/useLogActivity';

export function LogActivityScreen({sheet}: {sheet: Sheet}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {kind} = useRouteParams<'LogActivity'>();
  const {save, ...fields} = useLogActivity(kind, sheet);
  const title = t(`day.kind.${kind}`);
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);
  return (
    <Page
      footer={
        <Button
          testID="log-save"
          tone="success"
          label={t('common.save')}
          onPress={save}
        />
      }>
      <ActivityDetailFields
        autoFocus
        kind={kind}
        workdayId={sheet.workday.id}
        {...fields}
      />
    </Page>
  );
}
