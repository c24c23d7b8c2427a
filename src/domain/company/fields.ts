import {boolean, string, type StringSchema} from 'yup';

/** A form field's error message is one of these. A limit follows after a colon. */
export type FieldProblem =
  'required' | 'tooLong' | 'tooShort' | 'badEmail' | 'badColor' | 'badOdometer';

/** Required text, cleaned before it is checked. */
export function text(
  max: number,
  clean: (trimmed: string) => string = trimmed => trimmed,
): StringSchema<string> {
  return string()
    .transform(value =>
      typeof value === 'string' ? clean(value.trim()) : value,
    )
    .required('required')
    .max(max, `tooLong:${max}`);
}

/** Text that is stored as null when left blank. */
export function optionalText(max: number): StringSchema<string | null> {
  return text(max)
    .transform(value => (value === '' ? null : value))
    .nullable();
}

export const recordId = string()
  .required('required')
  .matches(/^[a-z\d][\w-]{0,127}$/i);

export const flag = boolean().required();
