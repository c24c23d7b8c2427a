import {liveStatusOf} from '../day/liveStatus';
import {openSheetOf} from '../day/sheet';
import {accept, type Command} from './command';
import {update} from './writes';

/** A phone that sent a batch before it had seen another phone's entries left a wrong status. */
export const mendLiveStatus: Command = ({view, userId}) => {
  const sheet = openSheetOf(view, userId);
  return accept({
    kind: 'liveStatus',
    workdayId: sheet?.workday.id,
    writes: sheet
      ? update('workdays', sheet.workday, {live: liveStatusOf(sheet, view)})
      : [],
  });
};
