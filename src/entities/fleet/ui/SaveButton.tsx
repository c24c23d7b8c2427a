import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import type {CallForm} from '../model/useCallForm';

export type Savable = Pick<CallForm<never>, 'save' | 'saving' | 'isDirty'>;

export function SaveButton({form}: {form: Savable}): ReactNode {
  const {t} = useTranslation();
  return (
    <Button
      testID="save"
      label={t('common.save')}
      busy={form.saving}
      onPress={form.save}
    />
  );
}
