import {yupResolver} from '@hookform/resolvers/yup';
import {pick} from 'es-toolkit';
import {useState} from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type Resolver,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import type {ObjectSchema} from 'yup';
import {changedFields, type Save} from '@/domain/company/calls/rule';
import type {FieldProblem} from '@/domain/company/fields';
import type {Reason} from '@/domain/company/reasons';
import {useDiscardGuard} from '@/shared/navigation/useDiscardGuard';
import {queueCall, showRefusal, type Call} from './queueCall';
import {reasonText} from './reasonText';

/** Refusals that belong beside a field. The others are a toast. */
const refusedFields: Partial<Record<Reason, string>> = {
  plateTaken: 'plate',
  nameTaken: 'name',
  emailTaken: 'email',
  commentRequired: 'comment',
};

export interface Choice<V> {
  value: V;
  onChange: (value: V) => void;
  testID: string;
}

interface CallFormOptions<F extends FieldValues> {
  schema: ObjectSchema<F>;
  /** What a new record starts with. */
  blank?: NoInfer<{[N in keyof F]: F[N] | ''}>;
  /** The record to edit. It is read once: a colleague's change never replaces typed text. */
  record?: NoInfer<F & {id: string}>;
  toCall: (save: Save<F>, allFields: F) => Call;
  /** Takes the place of leaving the screen. */
  onSaved?: () => void;
}

export interface CallForm<F extends FieldValues> {
  /** Props for a FormTextField. */
  text(name: Path<F>): {
    control: Control<F>;
    name: Path<F>;
    error?: string;
    testID: string;
  };
  /** Props for a picker, chips or a switch. */
  choice<N extends Path<F>>(name: N): Choice<PathValue<F, N>>;
  isDirty: boolean;
  saving: boolean;
  save: () => Promise<void>;
  /** Goes back without asking about unsaved input. */
  leave: () => void;
}

/** A form that is checked by a callable's own schema and saved as a call to it. */
export function useCallForm<F extends FieldValues>({
  schema,
  blank,
  record,
  toCall,
  onSaved,
}: CallFormOptions<F>): CallForm<F> {
  const {t} = useTranslation();
  const [opened] = useState(() => ({
    id: record?.id ?? uuid(),
    isNew: !record,
    fields: (record ? pick(record, Object.keys(schema.fields)) : blank) as F,
  }));
  const {control, formState, handleSubmit, setError, setValue} = useForm<F>({
    resolver: yupResolver(schema) as unknown as Resolver<F>,
    defaultValues: opened.fields as DefaultValues<F>,
  });
  const values = useWatch({control}) as F;
  const {errors, isDirty, isSubmitting} = formState;
  const leave = useDiscardGuard(isDirty && !onSaved);

  function explain(reason: Reason): void {
    const field = refusedFields[reason] as Path<F> | undefined;
    if (!field) return showRefusal(reason);
    setError(field, {type: 'refused', message: reason}, {shouldFocus: true});
  }

  function errorOf(name: Path<F>): string | undefined {
    const {type, message} = errors[name] ?? {};
    if (typeof message !== 'string') return undefined;
    if (type === 'refused') return reasonText(message);
    const [problem, limit] = message.split(':');
    return t(`admin.problems.${problem as FieldProblem}`, {limit});
  }

  return {
    text: name => ({
      control,
      name,
      error: errorOf(name),
      testID: `field-${name}`,
    }),
    choice: name => ({
      value: values[name],
      onChange: value =>
        setValue(name, value, {shouldDirty: true, shouldValidate: true}),
      testID: `field-${name}`,
    }),
    isDirty,
    saving: isSubmitting,
    leave,
    save: handleSubmit(async fields => {
      const {id, isNew} = opened;
      const save: Save<F> = isNew
        ? {id, isNew, fields}
        : {id, isNew, fields: changedFields(opened.fields, fields)};
      const unchanged = Object.keys(save.fields).length === 0;
      if (unchanged || (await queueCall(toCall(save, fields), explain)))
        leave(onSaved);
    }),
  };
}
