import {cn} from '@gluestack-ui/utils/nativewind-utils';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUsersByName} from '@/entities/fleet/model/useUsersByName';
import type {ReviewFilter} from '@/shared/firebase/queries/office';
import {Chips} from '@/shared/ui/Chips';
import {DateField} from '@/shared/ui/DateField';
import {IconButton} from '@/shared/ui/IconButton';
import {Picker} from '@/shared/ui/Picker';

const states = ['submitted', 'returned', 'approved'] as const;

interface Props {
  filter: ReviewFilter;
  onChange: (change: Partial<ReviewFilter>) => void;
}

export function ReviewFilters({filter, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const drivers = useUsersByName()
    .filter(user => user.role === 'driver')
    .map(({id, displayName}) => ({value: id, label: displayName}));
  return (
    <>
      <Chips
        label={t('review.state')}
        value={filter.status}
        onChange={status => onChange({status})}
        options={states.map(value => ({
          value,
          label: t(`review.states.${value}`),
          testID: `review-${value}`,
        }))}
      />
      <View className="flex-row flex-wrap gap-2">
        <View className="max-w-full grow basis-[9rem]">
          <Picker
            testID="review-driver"
            label={t('review.driver')}
            value={filter.driverId}
            onChange={driverId => onChange({driverId})}
            options={[{value: null, label: t('review.allDrivers')}, ...drivers]}
          />
        </View>
        <View
          className={cn(
            'max-w-full grow flex-row items-end',
            filter.date ? 'basis-[13rem]' : 'basis-[10rem]',
          )}>
          <View className="flex-1">
            <DateField
              testID="review-date"
              label={t('common.date')}
              value={filter.date}
              onChange={date => onChange({date})}
            />
          </View>
          {!!filter.date && (
            <IconButton
              icon={X}
              className="mb-1"
              label={t('review.anyDate')}
              onPress={() => onChange({date: null})}
            />
          )}
        </View>
      </View>
    </>
  );
}
