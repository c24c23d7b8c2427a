import type {ComponentType} from 'react';
import type {Sheet} from '@/domain/day/records';
import {useSheet, type Completeness} from '@/entities/sheet/model/useSheet';
import {SheetUnavailable} from '@/entities/sheet/ui/SheetUnavailable';
import {useRouteParams} from '@/shared/navigation/routes';

export function withRouteSheet(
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
