import {AppState} from 'react-native';
import {shallow} from 'zustand/shallow';
import {isAccurate} from '@/domain/track/fixes';
import type {Fix} from '@/domain/track/records';
import {
  currentLedger,
  onLedgerChange,
} from '@/entities/ledger/model/ledgerStore';
import {refreshPermission} from '@/entities/track/model/askForLocation';
import {trackedSheet} from '@/entities/track/model/recording';
import {refreshSuggestion} from '@/entities/track/model/suggestions';
import {useTrack} from '@/entities/track/model/trackStore';
import {watchFixes} from '@/shared/platform/location';
import type {FixSource} from '@/shared/platform/locationContract';
import {onLocationPermissionChange} from '@/shared/platform/locationPermission';
import {keepService, keepSuggestionNotice} from './notices';
import {finishRecording, noteWatcherStart, recordFix} from './recorder';

/** The watcher starts anew when any of this changes. */
interface Watch {
  workdayId: string;
  source: FixSource;
  /** An Android watcher that started with location off never recovers. */
  switchedOff: boolean;
}

function wantedWatch(): Watch | null {
  const {permission, demoDrive} = useTrack.getState();
  const workdayId = trackedSheet(currentLedger())?.workday.id;
  const source = demoDrive ?? (permission?.access === 'always' && watchFixes);
  return workdayId && source
    ? {workdayId, source, switchedOff: permission?.switchedOff ?? false}
    : null;
}

function receive(fix: Fix): void {
  if (isAccurate(fix)) useTrack.setState({latestFix: fix});
  recordFix(fix);
}

/** Tracks whenever a signed-in driver has an open day. Returns the function that ends this. */
export function startTracking(): () => void {
  let running: Watch | null = null;
  let stopWatcher: (() => void) | undefined;

  function run(watch: Watch | null): void {
    keepService(watch?.source === watchFixes);
    if (shallow(watch, running)) return;
    running = watch;
    stopWatcher?.();
    if (watch) noteWatcherStart();
    stopWatcher = watch?.source(receive, refreshPermission);
    if (!watch) useTrack.setState({latestFix: null, demoDrive: null});
  }

  function follow(): void {
    finishRecording();
    run(wantedWatch());
    refreshSuggestion();
    keepSuggestionNotice();
  }

  const appState = AppState.addEventListener('change', follow);
  const subscriptions = [
    () => appState.remove(),
    onLedgerChange(follow),
    useTrack.subscribe(follow),
    onLocationPermissionChange(refreshPermission),
  ];
  void refreshPermission();
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    run(null);
  };
}
