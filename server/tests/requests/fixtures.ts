/** A `test` that hands each test a fresh sample company, and any of its people by name. */
import { test as base } from 'vitest';
import { type Client, pathOf } from '../support/client';
import { Company } from '../support/company';
import { codes } from '../support/sample-company';
import { startTestServer } from '../support/test-server';

type Who = Exclude<keyof typeof codes, 'leaver'>;
type Fixtures = { server: Awaited<ReturnType<typeof startTestServer>>; company: Company } & Record<
  Who,
  Client
>;

const person =
  (who: Who) =>
  async ({ company }, use) =>
    use(await company.as(who));

export const test = base.extend<Fixtures>({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  company: async ({ server }, use) => {
    await server.control.setClock('2027-04-15T04:00:00Z');
    await use(await Company.create(server.url, server.control, { withPasswords: false }));
  },
  ceo: person('ceo'),
  head: person('head'),
  manager: person('manager'),
  employee: person('employee'),
  newcomer: person('newcomer'),
  finance: person('finance'),
  finance2: person('finance2'),
  hr: person('hr'),
  admin: person('admin'),
});

/** An answer as `409 alreadyProcessed`, or `200`. */
export function outcome({ status, body }) {
  return status < 300 ? String(status) : `${status} ${body.code}`;
}

export async function statusFor(reader: Client, request) {
  return (await reader.call('GET', pathOf(request))).status;
}

export function idsOf(records) {
  return records.map(({ id }) => id);
}

export async function inboxOf(approver: Client, query = '') {
  return idsOf((await approver.get(`/approvals?${query}`)).items);
}

/** A route as `manager → finance or finance2`, with a stand-in's step in brackets. */
export async function routeOf(company: Company, request) {
  const nameOf = async ({ id }) => (await company.control.emailOf(id)).split('@')[0];
  const steps = request.route.map(async ({ approvers, standIn }) => {
    const names = (await Promise.all(approvers.map(nameOf))).sort().join(' or ');
    return standIn ? `(${names})` : names;
  });
  return (await Promise.all(steps)).join(' → ');
}

export function actionsOf(request) {
  return request.timeline.map(({ action }) => action);
}

export function flagsOf(claim) {
  return claim.lines.map(({ overStandard }) => overStandard);
}

/** The sheet that sets one column for some of the sample's people. */
export function setting(column: string, values: Partial<Record<keyof typeof codes, string>>) {
  const rows = Object.entries(values).map(([who, value]) => `${codes[who]},${value}`);
  return { employees: [`code,${column}`, ...rows].join('\n') };
}

export function leaving(...people: Who[]) {
  return setting('active', Object.fromEntries(people.map((who) => [who, 'false'])));
}

export function chain(type: string, ...roles: string[]) {
  const rows = roles.map((role, index) => `${type},${index + 1},${role},`);
  return { chains: ['requestType,order,approverRole,amountOver', ...rows].join('\n') };
}

export function hotelLimit(limit: number) {
  return { standards: `grade,cityTier,category,limitAmount,unit\nG3,1,hotel,${limit},perNight` };
}
