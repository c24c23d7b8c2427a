import {AdminEditScreen} from '@/features/admin/ui/AdminEditScreen';
import {AdminListScreen} from '@/features/admin/ui/AdminListScreen';
import {AdminScreen} from '@/features/admin/ui/AdminScreen';
import {BrandScreen} from '@/features/admin/ui/BrandScreen';
import {EditOrderScreen} from '@/features/planning/ui/EditOrderScreen';
import {PlanningScreen} from '@/features/planning/ui/PlanningScreen';
import {ManagerSheetScreen} from '@/features/review/ui/ManagerSheetScreen';
import {ReviewScreen} from '@/features/review/ui/ReviewScreen';
import {OrderDetailScreen} from '@/features/route/ui/OrderDetailScreen';
import {RouteScreen} from '@/features/route/ui/RouteScreen';
import {TodayScreen} from '@/features/today/ui/TodayScreen';
import type {ScreenSet} from './screenSet';

export const officeScreens = {
  Orders: RouteScreen,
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
} satisfies ScreenSet;
