import {isEqual} from 'es-toolkit';
import {liveStatusOf} from '../day/liveStatus';
import {openSheetOf} from '../day/sheet';
import {accept, type Command} from './command';
import {update, type Write} from './writes';

/**
 * A phone that sent a batch before it had seen another phone's entries left a wrong
 * status. Each correction is tried once, so that phones that disagree never take turns.
 */
export function liveStatusMender(): Command {
  let tried: Write[] = [];
  return ({view, userId}) => {
    const sheet = openSheetOf(view, userId);
    const needed = sheet
      ? update('workdays', sheet.workday, {live: liveStatusOf(sheet, view)})
      : [];
    const writes = isEqual(needed, tried) ? [] : needed;
    if (writes.length > 0) tried = writes;
    return accept({kind: 'liveStatus', workdayId: sheet?.workday.id, writes});
  };
}
