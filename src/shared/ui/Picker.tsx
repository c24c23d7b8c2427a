import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactNode} from 'react';
import type {FieldProps} from './Field';
import {FieldButton} from './FieldButton';
import {OptionSheet, type OptionListProps} from './OptionSheet';

interface Props<V> extends FieldProps, OptionListProps<V> {
  placeholder?: string;
  testID?: string;
}

export function Picker<V>({
  options,
  value,
  onChange,
  optionTestID,
  ...field
}: Props<V>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...field}
        icon={ChevronDown}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
        optionTestID={optionTestID}
      />
    </>
  );
}
