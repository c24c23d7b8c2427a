import type {ReactNode} from 'react';
import {askToDiscard} from '@/shared/navigation/useDiscardGuard';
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

/** A short form over a screen. It asks before dropping what was entered. */
export function FormSheet({
  form,
  title,
  saveLabel,
  onClose,
  children,
}: Props): ReactNode {
  async function close(): Promise<void> {
    if (!form.isDirty || (await askToDiscard())) onClose();
  }

  return (
    <BottomSheet
      open
      title={title}
      guarded={form.isDirty}
      onClose={close}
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
