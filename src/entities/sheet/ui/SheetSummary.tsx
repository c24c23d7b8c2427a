import {sum, upperFirst} from 'es-toolkit';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {missingCountsOf} from '@/domain/day/missing';
import type {Sheet} from '@/domain/day/records';
import {totalsOf} from '@/domain/day/timeline';
import type {Instant} from '@/domain/records/base';
import {useGpsTotals} from '@/entities/track/model/gps';
import {formatDuration, formatLongDate} from '@/shared/i18n/format';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Pill} from '@/shared/ui/Pill';
import {Text} from '@/shared/ui/Text';
import {formatKm} from '../model/rowDetails';
import {SheetStatePill} from './SheetStatePill';

interface TotalProps {
  name: 'shift' | 'odometer' | 'gps' | 'breaks' | 'traffic' | 'waiting';
  /** False where it is not known. */
  value: string | false;
  caveat?: string | false;
}

function Total({name, value, caveat}: TotalProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View accessible testID={`total-${name}`} className="min-w-[33.3%] pr-3">
      <Text variant="caption" tone="muted">
        {t(`sheet.totals.${name}`)}
      </Text>
      <Text variant="title">{value || '–'}</Text>
      {!!caveat && (
        <Text variant="caption" tone="warning">
          {caveat}
        </Text>
      )}
    </View>
  );
}

interface Props {
  sheet: Sheet;
  /** Sums over the records are shown only when all of them are here. */
  isWhole: boolean;
  now: Instant;
}

export function SheetSummary({sheet, isWhole, now}: Props): ReactNode {
  const {t} = useTranslation();
  const {workday, activities} = sheet;
  const {gpsKm, gpsCoverage} = useGpsTotals(workday);
  const totals = totalsOf(sheet, now);
  const missing = sum(
    Object.values(isWhole ? missingCountsOf(sheet) : workday.live.missing),
  );
  const isDisputed = [workday, ...activities].some(
    ({disputedOdometer}) => disputedOdometer !== null,
  );

  return (
    <Card className="p-4" title={upperFirst(formatLongDate(workday.date))}>
      <View className="flex-row flex-wrap gap-2">
        <SheetStatePill state={workday.status} />
        {missing > 0 && (
          <Pill
            testID="sheet-missing"
            tone="warning"
            icon={TriangleAlert}
            label={t('sheet.missingCount', {count: missing})}
          />
        )}
        {isDisputed && (
          <Pill tone="danger" icon={Flag} label={t('sheet.disputed.flag')} />
        )}
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-y-3">
        <Total name="shift" value={formatDuration(totals.shiftMs)} />
        <Total name="odometer" value={isWhole && formatKm(totals.odometerKm)} />
        <Total
          name="gps"
          value={gpsCoverage !== 'none' && formatKm(gpsKm)}
          caveat={gpsCoverage !== 'full' && t(`sheet.gps.${gpsCoverage}`)}
        />
        <Total
          name="breaks"
          value={isWhole && formatDuration(totals.breakMs)}
        />
        <Total
          name="traffic"
          value={isWhole && formatDuration(totals.trafficMs)}
        />
        <Total
          name="waiting"
          value={isWhole && formatDuration(totals.waitMs)}
        />
      </View>
    </Card>
  );
}
