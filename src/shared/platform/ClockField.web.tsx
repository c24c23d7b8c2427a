import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useState, type ReactNode} from 'react';
import {Field, inputFrame} from '@/shared/ui/Field';
import type {ClockFieldProps} from './clockValue';

export function ClockField({
  mode,
  value,
  onChange,
  testID,
  ...field
}: ClockFieldProps): ReactNode {
  // Typing a year passes through 0002 and 0020, which must stay in the input only.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <Field {...field}>
      <input
        required
        type={mode}
        {...(mode === 'date' && {min: '2000-01-01', max: '2099-12-31'})}
        data-testid={testID}
        aria-label={field.label}
        className={cn(inputFrame(field.error), 'w-full text-base text-ink')}
        value={unfinished ?? value ?? ''}
        onBlur={() => setUnfinished(null)}
        onChange={({target}) => {
          setUnfinished(target.validity.valid ? null : target.value);
          if (target.validity.valid && target.value !== value)
            onChange(target.value);
        }}
      />
    </Field>
  );
}
