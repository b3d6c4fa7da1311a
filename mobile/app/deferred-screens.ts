/** Every screen but Home and the inbox. A browser fetches them in one piece, after its first screen. */
import type { ComponentType } from 'react';
import type { ScreenName } from '@/services/links';
import ApprovalDetail from './approvals/detail';
import Away from './away';
import ClaimDetail from './claims/detail';
import ClaimForm from './claims/form';
import ClaimList from './claims/list';
import DashboardArrange from './dashboards/arrange';
import DashboardDetail from './dashboards/detail';
import DashboardLibrary from './dashboards/library';
import DashboardList from './dashboards/list';
import DashboardPreview from './dashboards/preview';
import FinanceBatch from './finance/batch';
import FinanceDetail from './finance/detail';
import Finance from './finance/overview';
import LeaveDetail from './leave-requests/detail';
import LeaveForm from './leave-requests/form';
import LeaveList from './leave-requests/list';
import NotFound from './not-found';
import PayslipDetail from './payslips/detail';
import PayslipList from './payslips/list';
import Profile from './tabs/profile';
import TripDetail from './trips/detail';
import TripForm from './trips/form';
import TripList from './trips/list';

export type DeferredName = Exclude<ScreenName, 'Tabs'> | 'Profile';

export const deferredScreens: Record<DeferredName, ComponentType> = {
  Profile,
  ApprovalDetail,
  Away,
  TripList,
  TripDetail,
  TripForm,
  ClaimList,
  ClaimDetail,
  ClaimForm,
  LeaveList,
  LeaveDetail,
  LeaveForm,
  PayslipList,
  PayslipDetail,
  DashboardList,
  DashboardDetail,
  DashboardArrange,
  DashboardLibrary,
  DashboardPreview,
  Finance,
  FinanceBatch,
  FinanceDetail,
  NotFound,
};
