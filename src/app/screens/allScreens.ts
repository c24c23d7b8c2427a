import type {ComponentType} from 'react';
import {LogActivityScreen} from '@/features/activities/ui/LogActivityScreen';
import {AdminEditScreen} from '@/features/admin/ui/AdminEditScreen';
import {AdminListScreen} from '@/features/admin/ui/AdminListScreen';
import {AdminScreen} from '@/features/admin/ui/AdminScreen';
import {BrandScreen} from '@/features/admin/ui/BrandScreen';
import {CloseDayScreen} from '@/features/day-sheet/ui/CloseDayScreen';
import {EditDayScreen} from '@/features/day-sheet/ui/EditDayScreen';
import {OwnSheet} from '@/features/day-sheet/ui/OwnSheet';
import {PastSheetsScreen} from '@/features/day-sheet/ui/PastSheetsScreen';
import {SheetScreen} from '@/features/day-sheet/ui/SheetScreen';
import {DriverHomeScreen} from '@/features/driver-home/ui/DriverHomeScreen';
import {InCarScreen} from '@/features/in-car/ui/InCarScreen';
import {BroadcastScreen} from '@/features/messages/ui/BroadcastScreen';
import {MessagesScreen} from '@/features/messages/ui/MessagesScreen';
import {NewChatScreen} from '@/features/messages/ui/NewChatScreen';
import {ThreadScreen} from '@/features/messages/ui/ThreadScreen';
import {EditOrderScreen} from '@/features/planning/ui/EditOrderScreen';
import {PlanningScreen} from '@/features/planning/ui/PlanningScreen';
import {PreferencesScreen} from '@/features/preferences/ui/PreferencesScreen';
import {ManagerSheetScreen} from '@/features/review/ui/ManagerSheetScreen';
import {ReviewScreen} from '@/features/review/ui/ReviewScreen';
import {OrderDetailScreen} from '@/features/route/ui/OrderDetailScreen';
import {RouteScreen} from '@/features/route/ui/RouteScreen';
import {StartDayScreen} from '@/features/start-day/ui/StartDayScreen';
import {EditActivityScreen} from '@/features/stops/ui/EditActivityScreen';
import {EditStopScreen} from '@/features/stops/ui/EditStopScreen';
import {TodayScreen} from '@/features/today/ui/TodayScreen';
import {UnsentScreen} from '@/features/unsent/ui/UnsentScreen';
import type {ScreenName} from '@/shared/navigation/routes';
import {duringOpenDay} from './duringOpenDay';
import {whileSelected} from './whileSelected';
import {withRouteSheet} from './withRouteSheet';

export const allScreens: Record<ScreenName, ComponentType> = {
  Home: duringOpenDay(DriverHomeScreen, StartDayScreen),
  LogActivity: duringOpenDay(LogActivityScreen),
  InCar: duringOpenDay(InCarScreen),
  Sheet: whileSelected(SheetScreen),
  PastSheets: PastSheetsScreen,
  DriverSheet: withRouteSheet(OwnSheet),
  EditStop: withRouteSheet(EditStopScreen),
  EditActivity: withRouteSheet(EditActivityScreen),
  EditDay: withRouteSheet(EditDayScreen),
  CloseDay: withRouteSheet(CloseDayScreen),
  Messages: MessagesScreen,
  Thread: ThreadScreen,
  NewChat: NewChatScreen,
  Broadcast: BroadcastScreen,
  Orders: whileSelected(RouteScreen),
  OrderDetail: OrderDetailScreen,
  Today: TodayScreen,
  Planning: PlanningScreen,
  EditOrder: EditOrderScreen,
  Review: ReviewScreen,
  ManagerSheet: ManagerSheetScreen,
  Admin: AdminScreen,
  AdminList: AdminListScreen,
  AdminEdit: AdminEditScreen,
  Brand: BrandScreen,
  Unsent: UnsentScreen,
  Preferences: PreferencesScreen,
};
