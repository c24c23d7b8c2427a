import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SheetState} from '@/domain/day/records';
import {Pill} from '@/shared/ui/Pill';

const looks = {
  open: {tone: 'neutral', icon: Clock},
  submitted: {tone: 'info', icon: Send},
  returned: {tone: 'warning', icon: Undo2},
  approved: {tone: 'success', icon: CircleCheck},
} as const;

export function SheetStatePill({state}: {state: SheetState}): ReactNode {
  const {t} = useTranslation();
  return (
    <Pill
      testID="sheet-state"
      label={t(`sheet.states.${state}`)}
      {...looks[state]}
    />
  );
}
