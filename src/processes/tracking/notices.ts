import {AppState} from 'react-native';
import {inTurn} from '@/entities/ledger/model/inTurn';
import {questionOf} from '@/entities/track/model/suggestions';
import {useTrack} from '@/entities/track/model/trackStore';
import {t} from '@/shared/i18n/i18n';
import {reportError} from '@/shared/platform/crashReports';
import {
  cancelNotice,
  showNotice,
  startLocationService,
  stopLocationService,
} from '@/shared/platform/notifications';

const SUGGESTION_ID = 'suggestion';

const afterEarlierCalls = inTurn();
const isVisible = (): boolean => AppState.currentState === 'active';

let serviceRuns = false;
let shownQuestion: string | null = null;

/** Android lets the service start only while the app is visible, so it may have to wait. */
export function keepService(wanted: boolean): void {
  afterEarlierCalls(async () => {
    if (wanted === serviceRuns || (wanted && !isVisible())) return;
    await (wanted
      ? startLocationService({
          title: t('location.service.title'),
          body: t('location.service.body'),
          channelName: t('location.service.channel'),
        })
      : stopLocationService());
    serviceRuns = wanted;
  }).catch(reportError);
}

/** Shows the suggestion while the app is in the background, and withdraws it with it. */
export function keepSuggestionNotice(): void {
  const {suggestion} = useTrack.getState();
  const question = suggestion && questionOf(suggestion);
  const wanted = question === shownQuestion || !isVisible() ? question : null;
  if (wanted === shownQuestion) return;
  shownQuestion = wanted;
  afterEarlierCalls(() =>
    wanted
      ? showNotice({
          id: SUGGESTION_ID,
          title: wanted,
          body: t('location.notice.body'),
          channelName: t('location.notice.channel'),
          target: {screen: 'home'},
        })
      : cancelNotice(SUGGESTION_ID),
  ).catch(reportError);
}
