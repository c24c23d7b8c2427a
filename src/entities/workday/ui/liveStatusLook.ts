import type {LucideIcon} from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Truck from 'lucide-react-native/icons/truck';
import type {LiveStatus} from '@/domain/day/records';
import {t} from '@/shared/i18n/i18n';
import type {Tone} from '@/shared/theme/tones';
import {activityIcons} from './activityIcons';

interface Look {
  tone: Tone;
  icon: LucideIcon;
}

export const stateLooks: Record<LiveStatus['state'] | 'notStarted', Look> = {
  notStarted: {tone: 'neutral', icon: Moon},
  driving: {tone: 'success', icon: Truck},
  at_stop: {tone: 'brand', icon: MapPin},
  break: {tone: 'info', icon: activityIcons.break},
  traffic: {tone: 'warning', icon: activityIcons.traffic},
  closed: {tone: 'neutral', icon: Flag},
};

export function liveStatusLook(
  live: Pick<LiveStatus, 'state' | 'stopName'> | null,
): Look & {label: string} {
  const state = live?.state ?? 'notStarted';
  const name = state === 'at_stop' && live?.stopName;
  return {
    ...stateLooks[state],
    label: name ? t('day.state.atNamed', {name}) : t(`day.state.${state}`),
  };
}
