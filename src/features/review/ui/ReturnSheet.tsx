import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {commentSchema} from '@/domain/company/schemas';
import type {Workday} from '@/domain/day/records';
import {useCallForm} from '@/entities/fleet/model/useCallForm';
import {FormSheet} from '@/entities/fleet/ui/FormSheet';
import {FormTextField} from '@/shared/ui/FormTextField';
import {decisionOn} from '../model/decisionOn';

interface Props {
  /** As the manager read it. */
  workday: Workday;
  onClose: () => void;
  onReturned: () => void;
}

export function ReturnSheet({workday, onClose, onReturned}: Props): ReactNode {
  const {t} = useTranslation();
  const form = useCallForm({
    schema: commentSchema,
    blank: {comment: ''},
    toCall: ({fields}) => decisionOn(workday, 'returned', fields.comment),
    onSaved: onReturned,
  });
  return (
    <FormSheet
      form={form}
      title={t('review.returnTitle')}
      saveLabel={t('review.return')}
      onClose={onClose}>
      <FormTextField
        {...form.text('comment')}
        label={t('review.comment')}
        multiline
      />
    </FormSheet>
  );
}
