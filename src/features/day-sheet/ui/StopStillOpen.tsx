import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Stop} from '@/domain/day/records';
import {stopNameOf} from '@/domain/day/sheet';
import {useView} from '@/entities/ledger/model/useRecords';
import {depart} from '@/entities/workday/model/dayActions';
import {formatTimeOn} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Page} from '@/shared/ui/Page';

interface Props {
  stop: Stop;
  canDepartNow: boolean;
}

/** Its buttons stay clear of the bottom, where a second tap on Close and submit would land. */
export function StopStillOpen({stop, canDepartNow}: Props): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const name =
    useView(view => stopNameOf(stop, view)) ?? t('sheet.unnamedStop');
  return (
    <Page>
      <Banner
        testID="stop-still-open"
        tone="warning"
        title={t('day.refusal.stopOpen')}
        message={t('sheet.close.noDeparture', {
          name,
          time: formatTimeOn(stop.arrivedAt, Date.now()),
        })}
      />
      {canDepartNow && (
        <Button
          testID="depart-now"
          tone="success"
          label={t('sheet.close.departNow')}
          onPress={depart}
        />
      )}
      <Button
        testID="enter-departure"
        tone={canDepartNow ? 'neutral' : 'success'}
        label={t('sheet.close.enterDeparture')}
        onPress={() =>
          navigate('EditStop', {workdayId: stop.workdayId, stopId: stop.id})
        }
      />
    </Page>
  );
}
