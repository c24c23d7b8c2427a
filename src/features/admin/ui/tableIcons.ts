import type {LucideIcon} from 'lucide-react-native';
import Container from 'lucide-react-native/icons/container';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type {AdminTable} from '@/shared/navigation/routes';

export const tableIcons: Record<AdminTable, LucideIcon> = {
  vehicles: Truck,
  trailers: Container,
  customers: Warehouse,
  users: Users,
};
