import {isEqual, pickBy} from 'es-toolkit';
import {useState} from 'react';

export interface Edits<V> {
  values: V;
  /** The values that the driver changed. */
  edits: Partial<V>;
  set: (fields: Partial<V>) => void;
}

/** A form's values. Those left alone keep following the record, so a save never writes a stale one. */
export function useEdits<V extends object>(saved: V): Edits<V> {
  const [edits, setEdits] = useState<Partial<V>>({});
  return {
    values: {...saved, ...edits},
    edits,
    set: fields =>
      setEdits(earlier =>
        pickBy(
          {...earlier, ...fields},
          (value, field) => !isEqual(value, Reflect.get(saved, field)),
        ),
      ),
  };
}
