export interface Option<V> {
  value: V;
  label: string;
  /** A second line, in a sheet. */
  detail?: string;
  testID?: string;
}

export interface ChoiceProps<V> {
  options: readonly Option<V>[];
  value: V | null | undefined;
  onChange: (value: V) => void;
}
