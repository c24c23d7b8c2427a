import {isEqual} from 'es-toolkit';
import type {Instant} from '@/domain/records/base';
import {suggestionOf, type Suggestion} from '@/domain/track/visits';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';
import {formatTime} from '@/shared/i18n/format';
import {t} from '@/shared/i18n/i18n';
import {DEMO_ARRIVAL_AFTER_MS} from './demoDrive';
import {recordingIn, trackedSheet} from './recording';
import {useTrack} from './trackStore';

const DISMISSED_NOTE = 'track.dismissedAt';

function currentSuggestion(): Suggestion | null {
  const {permission, demoDrive} = useTrack.getState();
  const ledger = currentLedger();
  const sheet = trackedSheet(ledger);
  if (!ledger || !sheet || !(demoDrive || permission?.access === 'always'))
    return null;
  const recording = recordingIn(ledger);
  if (recording?.workdayId !== sheet.workday.id || !recording.visits)
    return null;
  const suggestion = suggestionOf(
    recording.visits,
    sheet,
    ledger.view,
    demoDrive ? DEMO_ARRIVAL_AFTER_MS : undefined,
  );
  const dismissedAt = ledger.getNote<Instant>(DISMISSED_NOTE) ?? 0;
  return suggestion && suggestion.at > dismissedAt ? suggestion : null;
}

export function refreshSuggestion(): void {
  const suggestion = currentSuggestion();
  if (!isEqual(suggestion, useTrack.getState().suggestion))
    useTrack.setState({suggestion});
}

/** Nothing that has happened so far is suggested again. */
export function dismissSuggestion({at}: Suggestion): void {
  void currentLedger()?.setNote(DISMISSED_NOTE, Math.max(at, Date.now()));
  refreshSuggestion();
}

export function questionOf({kind, place, at}: Suggestion): string {
  return t(`location.${kind}.question`, {
    place: place.label,
    time: formatTime(at),
  });
}
