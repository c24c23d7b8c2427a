import type {LucideIcon} from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PlaceChoice} from '@/domain/day/naming';
import {dayLimits, type Sheet, type Stop} from '@/domain/day/records';
import {lengthRefusal} from '@/domain/day/refusal';
import {currentLedger} from '@/entities/ledger/model/ledgerStore';
import {refusalText} from '@/entities/workday/model/refusalText';
import {EntrySheet} from '@/entities/workday/ui/EntrySheet';
import {matchesSearch} from '@/shared/lib/matchesSearch';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ListRow} from '@/shared/ui/ListRow';
import {Text} from '@/shared/ui/Text';
import {TextField} from '@/shared/ui/TextField';
import {
  knownPlaceOptions,
  orderOptions,
  type PlaceOption,
} from '../model/placeOptions';

const MOST_SHOWN = 30;

interface Props {
  sheet: Sheet;
  /** Left out for a stop that is being added. */
  stop?: Stop;
  onChoose: (choice: PlaceChoice) => void;
  onClose: () => void;
}

/** An order's customer, a known place or a new name. Shown while mounted. */
export function PlaceChooser({
  sheet,
  stop,
  onChoose,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  // Listed once, so that no row moves under the finger.
  const [[orders, places]] = useState<[PlaceOption[], PlaceOption[]]>(() => {
    const view = currentLedger()?.view;
    return view
      ? [orderOptions(sheet, stop, view), knownPlaceOptions(stop, view)]
      : [[], []];
  });
  const label = typed.trim();
  const tooLong = lengthRefusal(label, dayLimits.label);
  const chooseTyped = label && !tooLong ? () => onChoose({label}) : undefined;

  const section = (
    heading: string,
    icon: LucideIcon,
    options: PlaceOption[],
  ): ReactNode => {
    const matches = options.filter(({title, subtitle}) =>
      matchesSearch(`${title} ${subtitle}`, label),
    );
    return (
      matches.length > 0 && (
        <View className="-mx-4">
          <Text variant="label" tone="muted" role="heading" className="px-4">
            {heading}
          </Text>
          {matches.slice(0, MOST_SHOWN).map(({id, choice, ...row}) => (
            <ListRow
              key={id}
              testID="place-option"
              icon={icon}
              {...row}
              onPress={() => onChoose(choice)}
            />
          ))}
          {matches.length > MOST_SHOWN && (
            <EmptyState message={t('common.searchForMore')} />
          )}
        </View>
      )
    );
  };

  return (
    <EntrySheet
      title={t('day.place.label')}
      isDirty={label !== ''}
      onClose={onClose}>
      <TextField
        testID="place-name"
        label={t('day.place.search')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={typed}
        error={tooLong && refusalText(tooLong)}
        onChangeText={setTyped}
        onSubmitEditing={chooseTyped}
      />
      {chooseTyped && (
        <Button
          testID="place-add"
          tone="success"
          icon={Plus}
          label={t('day.place.add', {name: label})}
          onPress={chooseTyped}
        />
      )}
      {section(t('day.place.orders'), Route, orders)}
      {section(t('day.place.known'), MapPin, places)}
      {!label && orders.length + places.length === 0 && (
        <EmptyState message={t('day.place.none')} />
      )}
    </EntrySheet>
  );
}
