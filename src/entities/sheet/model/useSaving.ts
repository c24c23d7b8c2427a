import {isEqual} from 'es-toolkit';
import {useRef, useState} from 'react';
import type {Refusal, RefusedField} from '@/domain/day/refusal';
import type {DayCommand} from '@/domain/day/sheetCommand';
import {perform} from '@/entities/ledger/model/perform';
import {refusalText} from '@/entities/workday/model/refusalText';
import {useDiscardGuard} from '@/shared/navigation/useDiscardGuard';

export interface Problem {
  text: string;
  field?: RefusedField;
  refusal?: Refusal;
}

export interface Saving {
  /** Why the last save failed, until the input changes. */
  problem: Problem | undefined;
  errorAt: (field: RefusedField) => string | undefined;
  reject: (reason: Refusal | Problem) => void;
  /** Performs the command and leaves the screen: back, or by `go`. */
  commit: (command: DayCommand, go?: () => void) => Promise<void>;
}

/** Saves a form of the sheet, and asks before its unsaved `edits` are dropped. */
export function useSaving(edits: object): Saving {
  const leave = useDiscardGuard(
    Object.values(edits).some(value => value !== undefined),
  );
  const [failure, setFailure] = useState<{problem: Problem; edits: object}>();
  // Stays set after a save, so that a tap on the leaving screen adds nothing twice.
  const isTaken = useRef(false);
  const problem = isEqual(failure?.edits, edits) ? failure?.problem : undefined;

  const reject: Saving['reject'] = reason =>
    setFailure({
      edits,
      problem:
        'cause' in reason
          ? {text: refusalText(reason), field: reason.field, refusal: reason}
          : reason,
    });

  return {
    problem,
    reject,
    errorAt: field => (problem?.field === field ? problem.text : undefined),
    async commit(command, go) {
      if (isTaken.current) return;
      isTaken.current = true;
      const outcome = await perform(command);
      if (outcome.type === 'accepted') return leave(go);
      isTaken.current = false;
      if (outcome.type === 'refused') reject(outcome);
    },
  };
}
