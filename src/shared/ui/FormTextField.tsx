import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextKey} from '@/shared/i18n/i18n';
import {TextField, type TextFieldProps} from './TextField';

interface Props<V extends FieldValues, Out> extends TextFieldProps {
  control: Control<V, unknown, Out>;
  name: FieldPath<V>;
}

/** A TextField bound to a form. An error message that is a text's key is translated. */
export function FormTextField<V extends FieldValues, Out>({
  control,
  name,
  ...props
}: Props<V, Out>): ReactNode {
  const {t, i18n} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const message = fieldState.error?.message;
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={message && i18n.exists(message) ? t(message as TextKey) : message}
      {...props}
    />
  );
}
