import type {User} from '@/domain/company/records';
import type {MainRoutes, StackRoutes} from '@/shared/navigation/routes';

// A screen that a user may not open is not in their navigator at all.

export type Section = keyof MainRoutes;
type Stacked = Exclude<keyof StackRoutes, 'Main'>;

interface Access {
  /** In the order of the tabs or the menu. */
  sections: readonly [Section, ...Section[]];
  stacked: readonly Stacked[];
}

const forEveryone: Stacked[] = ['Unsent', 'Thread', 'NewChat'];

const driver: Access = {
  sections: ['Home', 'Orders', 'Messages', 'Sheet'],
  stacked: [
    ...forEveryone,
    'Preferences',
    'OrderDetail',
    'InCar',
    'PastSheets',
    'DriverSheet',
    'EditStop',
    'EditActivity',
    'EditDay',
    'CloseDay',
    'LogActivity',
  ],
};

const manager: Access = {
  sections: ['Today', 'Planning', 'Review', 'Messages', 'Preferences'],
  stacked: [...forEveryone, 'Broadcast', 'ManagerSheet', 'EditOrder'],
};

const admin: Access = {
  sections: ['Today', 'Planning', 'Review', 'Messages', 'Admin', 'Preferences'],
  stacked: [...manager.stacked, 'AdminList', 'AdminEdit', 'Brand'],
};

export function accessOf({role, isAdmin}: User): Access {
  if (role === 'driver') return driver;
  return isAdmin ? admin : manager;
}
