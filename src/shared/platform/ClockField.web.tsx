import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field, inputFrame} from '@/shared/ui/Field';
import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import {clockFace, type ClockFieldProps} from './clockValue';

/** The browser's input follows the browser's region, so it shows only while it has the focus. */
export function ClockField({
  mode,
  value,
  onChange,
  testID,
  ...field
}: ClockFieldProps): ReactNode {
  const {t} = useTranslation();
  const {icon, text} = clockFace(mode, value);
  // Typing a year passes through 0002 and 0020, which must stay in the input only.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <Field {...field}>
      <View>
        <View aria-hidden className={inputFrame(field.error)}>
          <Text tone={text ? undefined : 'muted'} className="flex-1 py-2">
            {text ?? t('common.choose')}
          </Text>
          <Icon as={icon} size={20} tone="muted" />
        </View>
        <input
          required
          type={mode}
          {...(mode === 'date' && {min: '2000-01-01', max: '2099-12-31'})}
          data-testid={testID}
          aria-label={field.label}
          className={cn(
            inputFrame(field.error),
            'absolute size-full cursor-pointer font-sans text-base text-ink opacity-0 focus-within:opacity-100',
          )}
          value={unfinished ?? value ?? ''}
          onClick={({currentTarget}) => currentTarget.showPicker()}
          onBlur={() => setUnfinished(null)}
          onChange={({target}) => {
            setUnfinished(target.validity.valid ? null : target.value);
            if (target.validity.valid && target.value !== value)
              onChange(target.value);
          }}
        />
      </View>
    </Field>
  );
}
