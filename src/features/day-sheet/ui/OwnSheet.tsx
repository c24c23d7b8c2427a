import Send from 'lucide-react-native/icons/send';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Sheet} from '@/domain/day/records';
import {isEditable} from '@/domain/day/sheet';
import type {Completeness} from '@/entities/sheet/model/useSheet';
import {SheetView} from '@/entities/sheet/ui/SheetView';
import {StopValueSheet} from '@/entities/stop/ui/StopValueSheet';
import {useAppNavigation} from '@/shared/navigation/routes';
import {Button} from '@/shared/ui/Button';
import {Page} from '@/shared/ui/Page';
import {useRowOpener} from '../model/useRowOpener';
import {AddForgotten} from './AddForgotten';
import {DeliveryBanner} from './DeliveryBanner';

interface Props {
  sheet: Sheet;
  completeness: Completeness;
  above?: ReactNode;
  below?: ReactNode;
}

/** A driver's sheet. It can be changed and submitted while it is open or returned. */
export function OwnSheet({
  sheet,
  completeness,
  above,
  below,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {openRow, filling} = useRowOpener(sheet);
  const {workday} = sheet;
  const workdayId = workday.id;
  const editable = isEditable(workday);
  const submit = (
    <Button
      testID="close-day"
      tone="success"
      icon={Send}
      label={t(
        workday.status === 'open' ? 'sheet.close.action' : 'sheet.close.again',
      )}
      onPress={() => navigate('CloseDay', {workdayId})}
    />
  );

  return (
    // The key returns to the top, where a new state is explained.
    <Page key={workday.status} footer={editable && submit}>
      {above}
      <DeliveryBanner workday={workday} />
      <SheetView
        sheet={sheet}
        completeness={completeness}
        {...(editable && {
          onOpenRow: openRow,
          onOpenDay: () => navigate('EditDay', {workdayId}),
        })}
      />
      {editable && <AddForgotten workdayId={workdayId} />}
      {below}
      {filling && <StopValueSheet sheet={sheet} {...filling} />}
    </Page>
  );
}
