import type {ReactNode} from 'react';
import {BottomSheet} from '@/shared/ui/BottomSheet';
import {Button} from '@/shared/ui/Button';
import type {Savable} from './SaveButton';

interface Props {
  form: Savable;
  title: string;
  saveLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form over a screen. */
export function FormSheet({
  form,
  title,
  saveLabel,
  onClose,
  children,
}: Props): ReactNode {
  return (
    <BottomSheet
      open
      title={title}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <Button
          testID="sheet-save"
          label={saveLabel}
          busy={form.saving}
          onPress={form.save}
        />
      }>
      {children}
    </BottomSheet>
  );
}
