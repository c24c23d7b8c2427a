import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MessageDriverButton} from '@/entities/fleet/ui/MessageDriverButton';
import {useRecord} from '@/entities/ledger/model/useRecords';
import {useSheet} from '@/entities/sheet/model/useSheet';
import {SheetUnavailable} from '@/entities/sheet/ui/SheetUnavailable';
import {SheetView} from '@/entities/sheet/ui/SheetView';
import {LiveStatusPill} from '@/entities/workday/ui/LiveStatusPill';
import {useRouteParams} from '@/shared/navigation/routes';
import {Avatar} from '@/shared/ui/Avatar';
import {Button} from '@/shared/ui/Button';
import {ListGroup} from '@/shared/ui/ListGroup';
import {ListRow} from '@/shared/ui/ListRow';
import {Page} from '@/shared/ui/Page';
import {useDecision} from '../model/useDecision';
import {ReturnSheet} from './ReturnSheet';

export function ManagerSheetScreen(): ReactNode {
  const {t} = useTranslation();
  const {workdayId} = useRouteParams<'ManagerSheet'>();
  const {sheet, status, completeness} = useSheet(workdayId);
  const driver = useRecord('users', sheet?.workday.driverId);
  const {approve, returning, setReturning, finish} = useDecision();
  if (!sheet) return <SheetUnavailable status={status} />;

  const {workday} = sheet;
  const decisions = workday.status === 'submitted' && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        testID="return-sheet"
        tone="warning"
        className="grow"
        icon={Undo}
        label={t('review.return')}
        onPress={() => setReturning(workday)}
      />
      <Button
        testID="approve-sheet"
        tone="success"
        className="grow"
        icon={Check}
        label={t('review.approve')}
        disabled={completeness !== 'whole'}
        onPress={() => approve(workday)}
      />
    </View>
  );

  return (
    <Page footer={decisions}>
      {driver && (
        <ListGroup>
          <ListRow
            title={driver.displayName}
            leading={<Avatar name={driver.displayName} />}
            trailing={<MessageDriverButton driver={driver} />}>
            {workday.status === 'open' && (
              <LiveStatusPill live={workday.live} />
            )}
          </ListRow>
        </ListGroup>
      )}
      <SheetView sheet={sheet} completeness={completeness} />
      {returning && (
        <ReturnSheet
          workday={returning}
          onClose={() => setReturning(null)}
          onReturned={finish}
        />
      )}
    </Page>
  );
}
