import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Workday} from '@/domain/day/records';
import {useRecord} from '@/entities/ledger/model/useRecords';
import {Banner} from '@/shared/ui/Banner';

/** It stays on a resubmitted sheet, so that the manager can check the fix. */
export function ReviewComment({workday}: {workday: Workday}): ReactNode {
  const {t} = useTranslation();
  const {status, reviewComment, reviewedBy} = workday;
  const name = useRecord('users', reviewedBy)?.displayName ?? t('sheet.office');
  if (!reviewComment || (status !== 'returned' && status !== 'submitted'))
    return null;
  return (
    <Banner
      testID="sheet-comment"
      tone={status === 'returned' ? 'warning' : 'neutral'}
      icon={MessageSquareText}
      title={t(`sheet.comment.${status}`, {name})}
      message={reviewComment}
    />
  );
}
