import type {ComponentType} from 'react';
import type {Sheet} from '@/domain/day/records';
import {useSheet, type Completeness} from '@/entities/sheet/model/useSheet';
import {SheetUnavailable} from '@/entities/sheet/ui/SheetUnavailable';
import {CloseDayScreen} from '@/features/day-sheet/ui/CloseDayScreen';
import {EditDayScreen} from '@/features/day-sheet/ui/EditDayScreen';
import {OwnSheet} from '@/features/day-sheet/ui/OwnSheet';
import {PastSheetsScreen} from '@/features/day-sheet/ui/PastSheetsScreen';
import {SheetScreen} from '@/features/day-sheet/ui/SheetScreen';
import {EditActivityScreen} from '@/features/stops/ui/EditActivityScreen';
import {EditStopScreen} from '@/features/stops/ui/EditStopScreen';
import {useRouteParams} from '@/shared/navigation/routes';
import type {ScreenSet} from './screenSet';

function withRouteSheet(
  Screen: ComponentType<{sheet: Sheet; completeness: Completeness}>,
): ComponentType {
  return function WithRouteSheet() {
    const {workdayId} = useRouteParams<'DriverSheet'>();
    const {sheet, status, completeness} = useSheet(workdayId);
    return sheet ? (
      <Screen key={workdayId} sheet={sheet} completeness={completeness} />
    ) : (
      <SheetUnavailable status={status} />
    );
  };
}

export const sheetScreens = {
  Sheet: SheetScreen,
  PastSheets: PastSheetsScreen,
  DriverSheet: withRouteSheet(OwnSheet),
  EditStop: withRouteSheet(EditStopScreen),
  EditActivity: withRouteSheet(EditActivityScreen),
  EditDay: withRouteSheet(EditDayScreen),
  CloseDay: withRouteSheet(CloseDayScreen),
} satisfies ScreenSet;
