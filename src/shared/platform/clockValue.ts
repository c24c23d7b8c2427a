import type {FieldProps} from '@/shared/ui/Field';

export const clockFormats = {date: 'YYYY-MM-DD', time: 'HH:mm'};

export type ClockMode = keyof typeof clockFormats;

export interface ClockFieldProps extends FieldProps {
  mode: ClockMode;
  /** In the mode's format. */
  value: string | null;
  /** Called only with a complete value that differs from the one shown. */
  onChange: (value: string) => void;
  testID?: string;
}
