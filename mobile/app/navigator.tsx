import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import type { ScreenName, ScreenParams } from '@/services/links';
import ApprovalDetail from './approvals/detail';
import ClaimDetail from './claims/detail';
import ClaimForm from './claims/form';
import ClaimList from './claims/list';
import DashboardArrange from './dashboards/arrange';
import DashboardDetail from './dashboards/detail';
import DashboardLibrary from './dashboards/library';
import DashboardList from './dashboards/list';
import DashboardPreview from './dashboards/preview';
import LeaveDetail from './leave-requests/detail';
import LeaveForm from './leave-requests/form';
import LeaveList from './leave-requests/list';
import NotFound from './not-found';
import PayslipDetail from './payslips/detail';
import PayslipList from './payslips/list';
import Tabs from './tabs/navigator';
import TripDetail from './trips/detail';
import TripForm from './trips/form';
import TripList from './trips/list';

const screens: Record<ScreenName, ComponentType> = {
  Tabs,
  ApprovalDetail,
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
  NotFound,
};

const Stack = createNativeStackNavigator<ScreenParams>();

export default function Navigator(): ReactNode {
  return (
    <Stack.Navigator initialRouteName="Tabs" screenOptions={{ headerShown: false }}>
      {(Object.keys(screens) as ScreenName[]).map((name) => (
        <Stack.Screen key={name} name={name} component={screens[name]} />
      ))}
    </Stack.Navigator>
  );
}
