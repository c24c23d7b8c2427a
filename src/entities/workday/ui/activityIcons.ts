import type {LucideIcon} from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Container from 'lucide-react-native/icons/container';
import Droplets from 'lucide-react-native/icons/droplets';
import Fuel from 'lucide-react-native/icons/fuel';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import SprayCan from 'lucide-react-native/icons/spray-can';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Truck from 'lucide-react-native/icons/truck';
import type {ActivityKind} from '@/domain/day/records';

export const activityIcons: Record<ActivityKind, LucideIcon> = {
  load: PackagePlus,
  unload: PackageMinus,
  wait: Hourglass,
  refuel: Fuel,
  wash: Droplets,
  trailer_swap: Container,
  truck_swap: Truck,
  tank_cleaning: SprayCan,
  break: Coffee,
  traffic: TrafficCone,
};
