import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {openOrdersFor} from '@/domain/day/naming';
import type {Sheet, Stop} from '@/domain/day/records';
import {useView} from '@/entities/ledger/model/useRecords';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import {orderNameOf} from '../model/placeOptions';
import {nameStop} from '../model/stopActions';

interface Props {
  sheet: Sheet;
  stop: Stop;
  onChooseOther: () => void;
}

/** After Arrive: the next order's customer in one tap, or any other place. It can be ignored. */
export function PlaceOffer({sheet, stop, onChooseOther}: Props): ReactNode {
  const {t} = useTranslation();
  const next = useView(view => {
    if (stop.customerId || stop.orderId) return undefined;
    const [order] = openOrdersFor(sheet, stop, view);
    return order && {orderId: order.id, name: orderNameOf(order, view)};
  });
  const unnamed = stop.placeId === null;
  if (!unnamed && !next) return null;
  return (
    <View testID="place-offer" className="gap-1">
      <Text variant="label">
        {t(unnamed ? 'day.place.question' : 'day.place.matchOrder')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {next && (
          <Button
            testID="place-offer-order"
            tone="success"
            variant={unnamed ? 'solid' : 'soft'}
            className="max-w-full grow-[3] basis-[10rem]"
            label={next.name}
            onPress={() => nameStop(stop, {orderId: next.orderId})}
          />
        )}
        {unnamed && (
          <Button
            testID="place-offer-other"
            tone="success"
            variant={next ? 'soft' : 'solid'}
            className="max-w-full grow"
            icon={next ? undefined : MapPin}
            label={t(next ? 'day.place.other' : 'day.place.name')}
            onPress={onChooseOther}
          />
        )}
      </View>
    </View>
  );
}
