import type {ReactNode} from 'react';
import {useOdometerEntry, type OdometerInput} from '../model/useOdometerEntry';
import {EntrySheet} from './EntrySheet';
import {OdometerPad} from './OdometerPad';

interface Props extends OdometerInput {
  title: string;
  onClose: () => void;
}

/** Shown while mounted. Its owner unmounts it once `onChange` has taken the reading. */
export function OdometerSheet({title, onClose, ...input}: Props): ReactNode {
  const entry = useOdometerEntry(input);
  return (
    <EntrySheet
      title={title}
      isDirty={entry.isDirty}
      onClose={onClose}
      onSave={entry.submit}>
      <OdometerPad entry={entry} />
    </EntrySheet>
  );
}
