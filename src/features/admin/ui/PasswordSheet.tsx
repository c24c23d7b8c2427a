import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {loginSchema} from '@/domain/company/schemas';
import {useCallForm} from '@/entities/fleet/model/useCallForm';
import {FormSheet} from '@/entities/fleet/ui/FormSheet';
import {showToast} from '@/shared/ui/toast';
import {PasswordField} from './PasswordField';

const schema = loginSchema.pick(['password']);

interface Props {
  userId: string;
  onClose: () => void;
}

export function PasswordSheet({userId, onClose}: Props): ReactNode {
  const {t} = useTranslation();
  const form = useCallForm({
    schema,
    blank: {password: ''},
    toCall: ({fields}) => ({
      kind: 'setPassword',
      input: {id: userId, ...fields},
    }),
    onSaved() {
      onClose();
      showToast({message: t('admin.passwordQueued')});
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('admin.setPassword')}
      saveLabel={t('common.save')}
      onClose={onClose}>
      <PasswordField {...form.text('password')} />
    </FormSheet>
  );
}
