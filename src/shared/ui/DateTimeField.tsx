import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Instant} from '@/domain/records/base';
import {ClockField} from '@/shared/platform/ClockField';
import {clockFormats, type ClockMode} from '@/shared/platform/clockValue';
import {Field, type FieldProps} from './Field';

interface Props extends FieldProps {
  value: Instant | null;
  /** Called only for a real change, with the part that the user changed. */
  onChange: (at: Instant, changed: ClockMode) => void;
  /** Supplies the other part while there is no value. By default, now. */
  fallback?: Instant;
  /** The inputs get it with `-date` and `-time` appended. */
  testID?: string;
}

export function DateTimeField({
  value,
  onChange,
  fallback,
  testID,
  ...field
}: Props): ReactNode {
  const {t} = useTranslation();
  const base = dayjs(value ?? fallback);
  const parts = {
    date: base.format(clockFormats.date),
    time: base.format(clockFormats.time),
  };

  const input = (mode: ClockMode): ReactNode => (
    <ClockField
      hideLabel
      mode={mode}
      testID={testID && `${testID}-${mode}`}
      label={`${field.label}, ${t(`common.${mode}`)}`}
      value={value === null ? null : parts[mode]}
      onChange={part => {
        const next = {...parts, [mode]: part};
        onChange(dayjs(`${next.date}T${next.time}`).valueOf(), mode);
      }}
    />
  );

  return (
    <Field {...field}>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-[9rem]">{input('time')}</View>
        <View className="max-w-full grow basis-[10rem]">{input('date')}</View>
      </View>
    </Field>
  );
}
