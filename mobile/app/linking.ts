import {
  createNavigationContainerRef,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
} from '@react-navigation/native';
import { takeEntryLink, linkPrefixes } from '@/services/entry-link';
import type { ScreenName, ScreenParams } from '@/services/links';

/** `/app/` in the web build, and nothing on a phone. */
const base = process.env.EXPO_BASE_URL?.replaceAll('/', '') || undefined;

export const homePath = base ? `/${base}/` : '/';

/** Mail and bookmarks hold these addresses, so they never change. */
const screens = {
  Tabs: { screens: { Home: { path: '', alias: ['sign-in'] }, Approvals: 'approvals', Profile: 'profile' } },
  ApprovalDetail: 'approvals/:kind/:id',
  Away: 'profile/away',
  TripList: 'trips',
  TripDetail: 'trips/:id',
  TripForm: 'trips/form',
  ClaimList: 'claims',
  ClaimDetail: 'claims/:id',
  ClaimForm: 'claims/form',
  LeaveList: 'leave-requests',
  LeaveDetail: 'leave-requests/:id',
  LeaveForm: 'leave-requests/form',
  PayslipList: 'payslips',
  PayslipDetail: 'payslips/:period',
  DashboardList: 'dashboards',
  DashboardDetail: 'dashboards/:id',
  DashboardArrange: 'dashboards/arrange',
  DashboardLibrary: 'dashboards/library',
  DashboardPreview: 'dashboards/preview',
  Finance: 'finance',
  FinanceBatch: 'finance/batches/:number',
  FinanceDetail: 'finance/:kind/:id',
  NotFound: '*',
} satisfies Required<NonNullable<LinkingOptions<ScreenParams>['config']>['screens']>;

export const screenNames = Object.keys(screens) as ScreenName[];

export const navigationRef = createNavigationContainerRef<ScreenParams>();

export function pathOf(state: Parameters<typeof getPathFromState>[0] | NavigationState): string {
  const path = getPathFromState<ScreenParams>(state, { path: base, screens });
  // Without its closing slash, Home would be outside the service worker's scope, and not open offline.
  return path === `/${base}` ? homePath : path;
}

/** A route keeps the path that opened it, less the closing slash. Home's is dropped, so that `pathOf` writes it. */
const stateOf: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const isHome = state && findFocusedRoute(state)?.name === 'Home';
  return isHome ? { routes: [{ name: 'Tabs', state: { routes: [{ name: 'Home' }] } }] } : state;
};

/** With `homeBehind`, back from the screen that a link opens leads to Home. */
export function linkingOptions(homeBehind: boolean): LinkingOptions<ScreenParams> {
  return {
    prefixes: linkPrefixes(),
    config: { path: base, screens, initialRouteName: homeBehind ? 'Tabs' : undefined },
    getInitialURL: takeEntryLink,
    getPathFromState: pathOf,
    getStateFromPath: stateOf,
  };
}
