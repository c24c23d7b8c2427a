import {
  createNavigationContainerRef,
  useNavigation,
  useRoute,
  type CompositeNavigationProp,
  type NavigationProp,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {ActivityKind, MissingField} from '@/domain/day/records';
import type {LocalDate} from '@/domain/records/base';

export type AdminTable = 'vehicles' | 'trailers' | 'customers' | 'users';

/** A driver's tabs and a manager's drawer. */
export type MainRoutes = {
  Home: undefined;
  Orders: undefined;
  Messages: undefined;
  Sheet: undefined;
  Today: undefined;
  Planning: undefined;
  Review: undefined;
  Admin: undefined;
  Preferences: undefined;
};

/** `Main` and the screens that open on top of it. */
export type StackRoutes = {
  Main: NavigatorScreenParams<MainRoutes> | undefined;
  Preferences: undefined;
  Unsent: undefined;
  Thread: {conversationId: string};
  NewChat: undefined;
  Broadcast: undefined;
  OrderDetail: {orderId: string};
  InCar: undefined;
  PastSheets: undefined;
  DriverSheet: {workdayId: string};
  EditStop: {workdayId: string; stopId?: string; focus?: MissingField};
  EditActivity: {
    workdayId: string;
    activityId?: string;
    stopId?: string;
    kind?: ActivityKind;
  };
  EditDay: {workdayId: string};
  CloseDay: {workdayId: string};
  LogActivity: {kind: 'refuel' | 'trailer_swap' | 'truck_swap'};
  ManagerSheet: {workdayId: string};
  EditOrder: {date: LocalDate; driverId: string; orderId?: string};
  AdminList: {table: AdminTable};
  AdminEdit: {table: AdminTable; id?: string};
  Brand: undefined;
};

export type ScreenName = Exclude<keyof MainRoutes | keyof StackRoutes, 'Main'>;

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackRoutes>,
  NavigationProp<MainRoutes>
>;

export const navigationRef = createNavigationContainerRef<StackRoutes>();

/** From a stacked screen, a tab is reached with `popTo('Main', {screen})`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<R extends keyof StackRoutes>(): StackRoutes[R] {
  return useRoute<RouteProp<StackRoutes, R>>().params as StackRoutes[R];
}
