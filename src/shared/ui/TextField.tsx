import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {LucideIcon} from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useColors, useScheme} from '@/shared/theme/useColors';
import {Field, inputFrame, type FieldProps} from './Field';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: LucideIcon;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  secureTextEntry,
  onFocus,
  onBlur,
  className,
  ...input
}: TextFieldProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const ring = colors[error ? 'danger-ink' : 'brand-ink'];

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View
        className={inputFrame(error)}
        style={
          focused
            ? {borderColor: ring, boxShadow: `0 0 0 1px ${ring}`}
            : undefined
        }>
        {icon && <Icon as={icon} size={20} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          maxFontSizeMultiplier={2}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          cursorColor={ring}
          secureTextEntry={secureTextEntry && !revealed}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={cn(
            'min-w-0 flex-1 self-stretch px-0 py-3 text-[1rem] text-ink web:text-ellipsis web:outline-none',
            input.multiline && 'min-h-24',
            className,
          )}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            tone="muted"
            className="-mr-3"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}
