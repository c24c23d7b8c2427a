import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Field, inputFrame, type FieldProps} from './Field';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {Text} from './Text';

interface Props extends FieldProps {
  text: string | null | undefined;
  placeholder?: string;
  icon: LucideIcon;
  onPress: () => void;
  testID?: string;
}

/** Looks like an input, and opens something to choose or enter its value with. */
export function FieldButton({
  text,
  placeholder,
  icon,
  onPress,
  testID,
  ...field
}: Props): ReactNode {
  const {t} = useTranslation();
  const shown = text || (placeholder ?? t('common.choose'));
  return (
    <Field {...field}>
      <Tappable
        testID={testID}
        aria-label={`${field.label}, ${shown}`}
        className={inputFrame(field.error)}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}>
        <Text tone={text ? undefined : 'muted'} className="flex-1 py-2">
          {shown}
        </Text>
        <Icon as={icon} size={20} tone="muted" />
      </Tappable>
    </Field>
  );
}
