import {cn} from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {matchesSearch} from '@/shared/lib/matchesSearch';
import {BottomSheet, type SheetProps} from './BottomSheet';
import {EmptyState} from './EmptyState';
import {Icon} from './Icon';
import type {ChoiceProps} from './option';
import {SearchField} from './SearchField';
import {Tappable} from './Tappable';
import {Text} from './Text';

const MOST_WITHOUT_SEARCH = 8;
const MOST_SHOWN = 100;

export interface OptionListProps<V> extends ChoiceProps<V> {
  optionTestID?: string;
}

function OptionList<V>({
  options,
  value,
  onChange,
  optionTestID,
}: OptionListProps<V>): ReactNode {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(({label, detail = ''}) =>
    matchesSearch(`${label} ${detail}`, search),
  );

  return (
    <>
      {options.length > MOST_WITHOUT_SEARCH && (
        <SearchField
          testID="option-search"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {matches.length === 0 && (
        <EmptyState
          message={t(search ? 'common.noMatches' : 'common.noOptions')}
        />
      )}
      <View role="radiogroup">
        {matches.slice(0, MOST_SHOWN).map(option => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              testID={option.testID ?? optionTestID}
              role="radio"
              aria-checked={chosen}
              className={cn(
                'min-h-14 flex-row items-center gap-3 rounded-xl px-3 py-2',
                chosen && 'bg-brand-soft',
              )}
              onPress={() => onChange(option.value)}>
              <View className="flex-1">
                <Text variant="strong" tone={chosen ? 'brand' : undefined}>
                  {option.label}
                </Text>
                {!!option.detail && (
                  <Text variant="caption" tone="muted">
                    {option.detail}
                  </Text>
                )}
              </View>
              {chosen && <Icon as={Check} tone="brand" />}
            </Tappable>
          );
        })}
      </View>
      {matches.length > MOST_SHOWN && (
        <EmptyState message={t('common.searchForMore')} />
      )}
    </>
  );
}

export function OptionSheet<V>({
  options,
  value,
  onChange,
  optionTestID,
  ...sheet
}: SheetProps & OptionListProps<V>): ReactNode {
  return (
    <BottomSheet tall={options.length > MOST_WITHOUT_SEARCH} {...sheet}>
      <OptionList
        options={options}
        value={value}
        optionTestID={optionTestID}
        onChange={chosen => {
          sheet.onClose();
          onChange(chosen);
        }}
      />
    </BottomSheet>
  );
}
