import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {missingOfStop} from '@/domain/day/missing';
import type {MissingField, Sheet, Stop} from '@/domain/day/records';
import {stopNameOf} from '@/domain/day/sheet';
import {useView} from '@/entities/ledger/model/useRecords';
import {TileGrid} from '@/entities/workday/ui/TileGrid';
import {formatNumber} from '@/shared/i18n/format';
import {useIsTablet} from '@/shared/lib/useIsTablet';
import {Tappable} from '@/shared/ui/Tappable';
import {Text} from '@/shared/ui/Text';
import {PlaceOffer} from './PlaceOffer';
import {StopValueSheet, type StopValue} from './StopValueSheet';

interface Props {
  sheet: Sheet;
  stop: Stop;
  /** For in-car mode. */
  large?: boolean;
}

/** Quick entry: a tile per value, which opens its input. A value that is still needed is marked. */
export function StopTiles({sheet, stop, large}: Props): ReactNode {
  const {t} = useTranslation();
  const [editing, setEditing] = useState<StopValue | null>(null);
  const name = useView(view => stopNameOf(stop, view));
  const missing = missingOfStop(stop);
  const roomy = useIsTablet() && large;

  const tile = (
    field: StopValue,
    value: string | number | null,
    need?: MissingField,
  ): ReactNode => {
    const isMissing =
      value === null && need !== undefined && missing.includes(need);
    const blank = isMissing ? t('day.enter') : '–';
    return (
      <Tappable
        testID={`stop-tile-${field}`}
        onPress={() => setEditing(field)}
        className={cn(
          'grow justify-center rounded-xl border py-1',
          large ? 'min-h-[72px] px-3' : 'min-h-[52px] px-2',
          roomy && 'min-h-32 px-5',
          isMissing
            ? 'border-transparent bg-warning-soft'
            : 'border-line bg-card',
        )}>
        <Text
          variant="caption"
          tone={isMissing ? undefined : 'muted'}
          numberOfLines={1}
          className={large ? undefined : 'text-xs'}>
          {t(`day.stop.${field}`)}
        </Text>
        <Text
          variant={large ? 'title' : 'strong'}
          tone={isMissing ? 'warning' : undefined}
          numberOfLines={large ? 2 : 1}
          className={cn(large && (roomy ? 'text-3xl' : 'text-xl leading-6'))}>
          {typeof value === 'number' ? formatNumber(value) : (value ?? blank)}
        </Text>
      </Tappable>
    );
  };

  return (
    <>
      <PlaceOffer
        sheet={sheet}
        stop={stop}
        onChooseOther={() => setEditing('company')}
      />
      <TileGrid columns={large ? 2 : 3}>
        {tile('company', name, 'place')}
        {tile('odometer', stop.odometer, 'odometer')}
        {tile('type', t(`orders.types.${stop.type}`))}
        {tile('consignmentNo', stop.consignmentNo, 'consignmentNo')}
        {tile('pallets', stop.pallets, 'count')}
        {tile('rollContainers', stop.rollContainers, 'count')}
      </TileGrid>
      {editing && (
        <StopValueSheet
          sheet={sheet}
          stop={stop}
          field={editing}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
