export const requestTypes = ['trip', 'expense', 'leave'] as const;
export type RequestType = (typeof requestTypes)[number];

/** The path segment of each type, in the API and in the app's links. */
export const requestPaths = { trip: 'trips', expense: 'claims', leave: 'leave-requests' } as const;

export const statuses = ['draft', 'pending', 'returned', 'approved', 'rejected', 'withdrawn'] as const;
export type Status = (typeof statuses)[number];

/** Where an approved claim's money is. `batched` is with finance and unpaid; `exported` never counts as owed. */
export const paymentStates = ['waiting', 'batched', 'paid', 'exported', 'void'] as const;
export type PaymentState = (typeof paymentStates)[number];

export const decisions = ['approve', 'reject', 'return'] as const;
export type Decision = (typeof decisions)[number];

export const actions = ['submit', 'withdraw', ...decisions] as const;
export type Action = (typeof actions)[number];

/** The roles that are held by `approvesAs`, whoever applies. */
export const offices = ['finance', 'hr', 'executive'] as const;
export type Office = (typeof offices)[number];

export const approverRoles = ['manager', 'deptHead', ...offices] as const;
export type ApproverRole = (typeof approverRoles)[number];

export const employeeRoles = ['employee', 'approver', 'analyst', 'admin'] as const;
export type EmployeeRole = (typeof employeeRoles)[number];

/** Those that a trip has an allowance for. */
export const standardCategories = ['hotel', 'transport', 'meal', 'other'] as const;
export type StandardCategory = (typeof standardCategories)[number];

export const categories = [...standardCategories, 'entertainment'] as const;
export type Category = (typeof categories)[number];

export const standardUnits = ['perNight', 'perDay', 'perTrip'] as const;
export type StandardUnit = (typeof standardUnits)[number];

/** Entertainment's unit, and no other category's. */
export const units = [...standardUnits, 'perPerson'] as const;
export type Unit = (typeof units)[number];

export const transportLevels = {
  coach: 1,
  railSecond: 1,
  airEconomy: 1,
  railFirst: 2,
  airPremium: 2,
  railBusiness: 3,
  airBusiness: 3,
  airFirst: 4,
} as const;
export type TransportClass = keyof typeof transportLevels;
export const transportClasses = Object.keys(transportLevels) as TransportClass[];

export const halves = ['full', 'am', 'pm'] as const;
export type Half = (typeof halves)[number];

export const languages = ['en', 'zh'] as const;
export type Language = (typeof languages)[number];

export const requestNumberPrefixes: Record<RequestType, string> = { trip: 'TR', expense: 'EX', leave: 'LV' };

export function requestNumber(type: RequestType, serial: number): string {
  return `${requestNumberPrefixes[type]}-${serial}`;
}
