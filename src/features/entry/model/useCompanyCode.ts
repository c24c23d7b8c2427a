import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, type InferType} from 'yup';
import {companyCodeSchema} from '@/domain/company/entry';
import {enterCompany} from '@/processes/sync/session';

const schema = object({code: companyCodeSchema});

interface CompanyCode {
  control: Control<InferType<typeof schema>>;
  error: string | undefined;
  busy: boolean;
  submit: () => void;
}

export function useCompanyCode(): CompanyCode {
  const {t} = useTranslation();
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: yupResolver(schema),
    defaultValues: {code: ''},
  });
  const problem = formState.errors.code;

  const submit = handleSubmit(async ({code}) => {
    const refusal = await enterCompany(code);
    if (refusal)
      setError('code', {type: 'server', message: t(`entry.errors.${refusal}`)});
  });

  return {
    control,
    error:
      problem &&
      (problem.type === 'server' ? problem.message : t('entry.errors.badCode')),
    busy: formState.isSubmitting,
    submit: () => {
      if (!formState.isSubmitting) void submit();
    },
  };
}
