import {debounce} from 'es-toolkit';
import {create} from 'zustand';
import type {Change} from '@/domain/changes/change';
import type {DayCommand} from '@/domain/day/sheetCommand';
import {undoOf} from '@/domain/day/undo';
import {perform} from '@/entities/ledger/model/perform';
import {showToast} from '@/shared/ui/toast';
import {refusalText} from './refusalText';

const DOUBLE_TAP_MS = 700;
const UNDO_MS = 8000;

interface UndoOffer {
  /** The label of the button that was tapped. */
  action: string;
  workdayId: string | undefined;
  command: DayCommand;
}

export const useUndo = create<{offer: UndoOffer | null}>(() => ({offer: null}));

const withdrawLater = debounce(() => useUndo.setState({offer: null}), UNDO_MS);

function offerUndo(offer: UndoOffer): void {
  useUndo.setState({offer});
  withdrawLater();
}

let lastTap = {button: '', at: 0};

/** Timed on the monotonic clock, so that setting the phone's clock back locks no button. */
export function isSecondTap(button: string): boolean {
  const at = performance.now();
  if (lastTap.button === button && at - lastTap.at < DOUBLE_TAP_MS) return true;
  lastTap = {button, at};
  return false;
}

/** Performs a command that has no form to show a refusal in. */
export async function performOrTell(
  command: DayCommand,
): Promise<Change | null> {
  const outcome = await perform(command);
  if (outcome.type === 'refused')
    showToast({tone: 'warning', message: refusalText(outcome)});
  return outcome.type === 'accepted' ? outcome.change : null;
}

/** A one-tap action: a second tap on its button is ignored, and Undo is offered. */
export async function oneTap(
  button: string,
  action: string,
  command: DayCommand,
): Promise<Change | null> {
  if (isSecondTap(button)) return null;
  let undo: DayCommand | undefined;
  const change = await performOrTell(context => {
    const outcome = command(context);
    if (outcome.type === 'accepted' && outcome.change)
      undo = undoOf(context.view, outcome.change);
    return outcome;
  });
  if (change && undo)
    offerUndo({action, workdayId: change.workdayId, command: undo});
  return change;
}

export async function undoLastTap(): Promise<void> {
  const {offer} = useUndo.getState();
  if (!offer) return;
  useUndo.setState({offer: null});
  withdrawLater.cancel();
  lastTap.button = '';
  await performOrTell(offer.command);
}
