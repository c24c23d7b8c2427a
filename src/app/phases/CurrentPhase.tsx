import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '@/entities/session/model/sessionStore';
import {CompanyCodeScreen} from '@/features/entry/ui/CompanyCodeScreen';
import {SignInScreen} from '@/features/entry/ui/SignInScreen';
import {startApp} from '@/processes/sync/session';
import {LoadingState} from '@/shared/ui/LoadingState';
import {Page} from '@/shared/ui/Page';
import {SignedInApp} from '../navigation/SignedInApp';
import {HaltScreen} from './HaltScreen';

export function CurrentPhase(): ReactNode {
  const {t} = useTranslation();
  const phase = useSession(session => session.phase);
  switch (phase) {
    case 'starting':
    case 'loading':
      return (
        <Page scroll={false}>
          <LoadingState
            message={phase === 'loading' ? t('nav.fetching') : undefined}
          />
        </Page>
      );
    case 'otherTab':
    case 'storageFailed':
      return <HaltScreen cause={phase} onRetry={startApp} />;
    case 'needsCompany':
      return <CompanyCodeScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'signedIn':
      return <SignedInApp />;
  }
}
