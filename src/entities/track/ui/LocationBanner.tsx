import {memo, type ReactNode} from 'react';
import {appConfig} from '@/shared/config/appConfig';
import {DemoDriveButton} from './DemoDriveButton';
import {PermissionBanner} from './PermissionBanner';

export const LocationBanner = memo(function LocationBanner(): ReactNode {
  return (
    <>
      <PermissionBanner />
      {appConfig.demo && <DemoDriveButton />}
    </>
  );
});
