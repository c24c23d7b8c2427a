import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '@/shared/ui/BottomSheet';
import {Button} from '@/shared/ui/Button';

interface Props {
  title: string;
  isDirty: boolean;
  onClose: () => void;
  /** Left out where choosing a row saves. */
  onSave?: () => void;
  children: ReactNode;
}

/** A bottom sheet for one value. */
export function EntrySheet({
  title,
  isDirty,
  onClose,
  onSave,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <BottomSheet
      open
      title={title}
      tall={!onSave}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        onSave && (
          <Button
            testID="entry-save"
            tone="success"
            className="min-h-14"
            label={t('common.save')}
            onPress={onSave}
          />
        )
      }>
      {children}
    </BottomSheet>
  );
}
