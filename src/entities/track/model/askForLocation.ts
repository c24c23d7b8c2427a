import {reportError} from '@/shared/platform/crashReports';
import {
  readLocationPermission,
  requestLocationPermission,
} from '@/shared/platform/locationPermission';
import {useTrack} from './trackStore';

export function refreshPermission(): Promise<void> {
  return readLocationPermission().then(
    permission => useTrack.setState({permission}),
    reportError,
  );
}

/** Makes the banner explain why location is wanted, unless it is already allowed. */
export function askForLocation(): Promise<void> {
  useTrack.setState({prompted: false});
  return refreshPermission();
}

/** Shows the system's prompts. Only the explanation's button leads here. */
export async function promptForLocation(): Promise<void> {
  await requestLocationPermission().catch(reportError);
  await refreshPermission();
  useTrack.setState({prompted: true});
}
