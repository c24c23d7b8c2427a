import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from './TextField';

export function SearchField(props: Partial<TextFieldProps>): ReactNode {
  const {t} = useTranslation();
  const label = props.label ?? t('common.search');
  return (
    <TextField
      hideLabel
      icon={Search}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      label={label}
    />
  );
}
