import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/ui/Button';
import {CoverPage} from '@/shared/ui/CoverPage';
import {Text} from '@/shared/ui/Text';

interface Props {
  cause: 'otherTab' | 'storageFailed' | 'crashed';
  onRetry: () => void;
}

export function HaltScreen({cause, onRetry}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <CoverPage testID={`halt-${cause}`} title={t(`nav.halt.${cause}.title`)}>
      <Text>{t(`nav.halt.${cause}.advice`)}</Text>
      <Button label={t('common.retry')} onPress={onRetry} />
    </CoverPage>
  );
}
