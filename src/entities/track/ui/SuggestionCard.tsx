import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {arrive, depart} from '@/entities/workday/model/dayActions';
import {Banner} from '@/shared/ui/Banner';
import {dismissSuggestion, questionOf} from '../model/suggestions';
import {useTrack} from '../model/trackStore';
import {Answers} from './Answers';

export function SuggestionCard(): ReactNode {
  const {t} = useTranslation();
  const suggestion = useTrack(state => state.suggestion);
  if (!suggestion) return null;
  const {kind, place, at} = suggestion;
  const arrived = kind === 'arrival';
  return (
    <Banner
      testID="suggestion"
      tone="success"
      icon={arrived ? MapPin : Truck}
      message={questionOf(suggestion)}>
      <Answers
        no={{
          label: t('location.dismiss'),
          onPress: () => dismissSuggestion(suggestion),
          testID: 'suggestion-dismiss',
        }}
        yes={{
          label: t('location.confirm'),
          onPress: () =>
            arrived ? arrive({at, placeId: place.id}) : depart({at}),
          testID: 'suggestion-confirm',
        }}
      />
    </Banner>
  );
}
