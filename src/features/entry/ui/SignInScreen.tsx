import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {leaveCompany} from '@/processes/sync/session';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {CoverPage} from '@/shared/ui/CoverPage';
import {FormTextField} from '@/shared/ui/FormTextField';
import {useSignIn} from '../model/useSignIn';
import {DemoAccounts} from './DemoAccounts';

export function SignInScreen(): ReactNode {
  const {t} = useTranslation();
  const {
    control,
    companyName,
    expired,
    errors,
    busy,
    fill,
    focusPassword,
    submit,
  } = useSignIn();
  return (
    <CoverPage
      title={companyName}
      subtitle={t('entry.signInHint')}
      after={
        <>
          <Button
            testID="change-company"
            variant="plain"
            label={t('entry.changeCompany')}
            disabled={busy}
            onPress={leaveCompany}
          />
          <DemoAccounts onChoose={fill} />
        </>
      }>
      {expired && <Banner message={t('entry.expired')} />}
      <FormTextField
        testID="email"
        control={control}
        name="email"
        label={t('entry.email')}
        error={errors.email}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={focusPassword}
      />
      <FormTextField
        testID="password"
        control={control}
        name="password"
        label={t('entry.password')}
        hint={t('entry.passwordHint')}
        error={errors.password}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {!!errors.server && <Banner tone="danger" message={errors.server} />}
      <Button
        testID="sign-in"
        className="min-h-14"
        label={t('entry.signIn')}
        busy={busy}
        onPress={submit}
      />
    </CoverPage>
  );
}
