import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MIN_PASSWORD_LENGTH} from '@/domain/company/entry';
import type {CallForm} from '@/entities/fleet/model/useCallForm';
import {useIsOffline} from '@/entities/ledger/model/ledgerStore';
import {Banner} from '@/shared/ui/Banner';
import {FormTextField} from '@/shared/ui/FormTextField';

export function PasswordField<F extends FieldValues>(
  field: ReturnType<CallForm<F>['text']>,
): ReactNode {
  const {t} = useTranslation();
  const offline = useIsOffline();
  return (
    <>
      <FormTextField
        {...field}
        secureTextEntry
        label={t('admin.password')}
        hint={t('admin.passwordHint', {limit: MIN_PASSWORD_LENGTH})}
        autoCapitalize="none"
        autoComplete="new-password"
        autoCorrect={false}
      />
      {offline && (
        <Banner tone="warning" message={t('admin.passwordOffline')} />
      )}
    </>
  );
}
