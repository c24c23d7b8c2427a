import type {LucideIcon} from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {formatDate} from '@/shared/i18n/format';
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

/** A value as the sheet writes it, whatever the system's region. */
export function clockFace(
  mode: ClockMode,
  value: string | null,
): {icon: LucideIcon; text: string | null} {
  return mode === 'date'
    ? {icon: Calendar, text: value && formatDate(value)}
    : {icon: Clock, text: value};
}
