import type { RegisterFilter } from '@expense-approval/core/contracts/finance';
import { requestPaths, type RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { NavigatorScreenParams } from '@react-navigation/native';

type RequestRef = { type: RequestType; id: string };

/**
 * A form opens the draft `id`, a copy of `copyOf`, a change of `changeOf`, or a new request.
 * A new claim may name its trip, and start from receipts.
 */
export type FormParams = {
  id?: string;
  tripId?: string;
  copyOf?: string;
  changeOf?: string;
  from?: 'receipts';
};

export type TabParams = { Home: undefined; Approvals: undefined; Profile: undefined };

/** Every screen behind sign-in. `app/linking.ts` gives each its address. */
export type ScreenParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  /** `kind` is a type as addresses spell it. The requests that follow are of the type `only`, and match the search `q`. */
  ApprovalDetail: { kind: string; id: string; only?: string; q?: string };
  Away: undefined;
  TripList: undefined;
  TripDetail: { id: string };
  TripForm: FormParams | undefined;
  ClaimList: undefined;
  ClaimDetail: { id: string };
  ClaimForm: FormParams | undefined;
  LeaveList: undefined;
  LeaveDetail: { id: string };
  LeaveForm: FormParams | undefined;
  PayslipList: undefined;
  PayslipDetail: { period: string };
  DashboardList: undefined;
  DashboardDetail: { id: string };
  DashboardArrange: { id: string };
  DashboardLibrary: { id: string };
  DashboardPreview: { id: string; code: string };
  /** The rest is the register's filter. */
  Finance: ({ tab?: string } & RegisterFilter) | undefined;
  /** `leftOut` names the claims that were passed over, on a batch that has just been made. */
  FinanceBatch: { number: string; leftOut?: string };
  FinanceDetail: { kind: string; id: string };
  NotFound: undefined;
};

export type ScreenName = keyof ScreenParams;

/** A screen, with the parameters that it needs. */
export type Link = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? { screen: Name; params?: ScreenParams[Name] }
    : { screen: Name; params: ScreenParams[Name] };
}[ScreenName];

const areas = { trip: 'Trip', expense: 'Claim', leave: 'Leave' } as const;

export const homeLink: Link = { screen: 'Tabs', params: { screen: 'Home' } };
export const profileLink: Link = { screen: 'Tabs', params: { screen: 'Profile' } };
export const inboxLink: Link = { screen: 'Tabs', params: { screen: 'Approvals' } };

export function listLink(type: RequestType): Link {
  return { screen: `${areas[type]}List` };
}

export function requestLink({ type, id }: RequestRef): Link {
  return { screen: `${areas[type]}Detail`, params: { id } };
}

export function formLink(type: RequestType, params?: FormParams): Link {
  return { screen: `${areas[type]}Form`, params };
}

export function reviewLink({ type, id }: RequestRef, only?: RequestType | null, q?: string): Link {
  return {
    screen: 'ApprovalDetail',
    params: { kind: requestPaths[type], id, ...(only && { only }), ...(q && { q }) },
  };
}

export function dashboardLink(id: string): Link {
  return { screen: 'DashboardDetail', params: { id } };
}

export function financeLink(tab: 'batches' | 'register'): Link {
  return { screen: 'Finance', params: { tab } };
}

export function batchLink(number: number, leftOut?: string): Link {
  return { screen: 'FinanceBatch', params: { number: String(number), ...(leftOut && { leftOut }) } };
}

export function financeDetailLink({ type, id }: RequestRef): Link {
  return { screen: 'FinanceDetail', params: { kind: requestPaths[type], id } };
}

/** In the API, as is `requestPath`. */
export function listPath(type: RequestType): string {
  return `/${requestPaths[type]}`;
}

export function requestPath({ type, id }: RequestRef): string {
  return `${listPath(type)}/${encodeURIComponent(id)}`;
}
