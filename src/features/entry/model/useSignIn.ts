import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string, type InferType} from 'yup';
import {emailSchema} from '@/domain/company/entry';
import {useSession} from '@/entities/session/model/sessionStore';
import {signIn} from '@/processes/sync/session';

const schema = object({email: emailSchema, password: string().required()});

export type Credentials = InferType<typeof schema>;

interface SignIn {
  control: Control<Credentials>;
  companyName: string;
  expired: boolean;
  errors: {email?: string; password?: string; server?: string};
  busy: boolean;
  fill: (credentials: Credentials) => void;
  focusPassword: () => void;
  submit: () => void;
}

export function useSignIn(): SignIn {
  const {t} = useTranslation();
  const companyName = useSession(session => session.company?.name ?? '');
  const expiredEmail = useSession(session => session.expiredEmail);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {email: expiredEmail ?? '', password: ''},
  });
  const {errors, isSubmitting} = form.formState;

  const submit = form.handleSubmit(async ({email, password}) => {
    const refusal = await signIn(email, password);
    if (refusal) form.setError('root', {message: t(`entry.errors.${refusal}`)});
  });

  return {
    control: form.control,
    companyName,
    expired: expiredEmail !== null,
    errors: {
      email: errors.email && t('entry.errors.badEmail'),
      password: errors.password && t('entry.errors.noPassword'),
      server: errors.root?.message,
    },
    busy: isSubmitting,
    fill: form.reset,
    focusPassword: () => form.setFocus('password'),
    submit: () => {
      if (!isSubmitting) void submit();
    },
  };
}
