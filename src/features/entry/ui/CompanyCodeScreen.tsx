import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {demoBuild} from '@/shared/config/demoBuild';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {CoverPage} from '@/shared/ui/CoverPage';
import {FormTextField} from '@/shared/ui/FormTextField';
import {useCompanyCode} from '../model/useCompanyCode';

export function CompanyCodeScreen(): ReactNode {
  const {t} = useTranslation();
  const {control, error, busy, submit} = useCompanyCode();
  return (
    <CoverPage
      title={t('entry.appName')}
      subtitle={t('entry.tagline')}
      after={
        demoBuild && (
          <Banner
            message={t('entry.demo.code', {code: demoBuild.companyCode})}
          />
        )
      }>
      <FormTextField
        testID="company-code"
        control={control}
        name="code"
        label={t('entry.companyCode')}
        hint={t('entry.companyCodeHint')}
        error={error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        testID="company-continue"
        className="min-h-14"
        label={t('entry.proceed')}
        busy={busy}
        onPress={submit}
      />
    </CoverPage>
  );
}
