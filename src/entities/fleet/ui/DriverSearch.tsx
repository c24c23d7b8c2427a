import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchField} from '@/shared/ui/SearchField';

interface Props {
  search: string;
  onSearch: (search: string) => void;
}

export function DriverSearch({search, onSearch}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <SearchField
      testID="driver-search"
      label={t('today.findDriver')}
      value={search}
      onChangeText={onSearch}
    />
  );
}
