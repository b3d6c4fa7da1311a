import { expect } from 'vitest';
import { codes } from '../support/sample-company';
import { inboxOf, test as base } from '../requests/fixtures';

/** The company's clock is Shanghai's. Sessions last 30 days, so these tests stay within March 2027. */
export const test = base.extend<{
  march: (day: number, time?: string) => Promise<void>;
  holdersOf: (request) => Promise<string>;
}>({
  march: [
    async ({ company }, use) => {
      const march = (day: number, time = '10:00:00') =>
        company.control.setClock(`2027-03-${String(day).padStart(2, '0')}T${time}+08:00`);
      await march(2);
      await use(march);
    },
    { auto: true },
  ],
  /** Everyone who has the request in their inbox. The applicant must be shown the same, and badges must agree. */
  holdersOf: ({ company }, use) =>
    use(async (request) => {
      const [names, ids] = [[], []];
      let shown;
      for (const who of Object.keys(codes)) {
        const client = await company.as(who);
        const me = await client.call('GET', '/me');
        if (me.status === 401) continue;
        const inbox = await inboxOf(client);
        expect(me.body.badges.approvals).toBe(inbox.length);
        if (client.id === request.employeeId) shown = (await client.reload(request)).waitingOn?.approvers;
        if (!inbox.includes(request.id)) continue;
        names.push(who);
        ids.push(client.id);
      }
      expect((shown ?? []).map(({ id }) => id).sort()).toEqual(ids.sort());
      return names.sort().join(' and ');
    }),
});

/** From Monday 8 to Friday 12 March. */
export function goAway(approver, cover?, days = {}) {
  return approver.ok('PUT', '/me/away', {
    from: '2027-03-08',
    to: '2027-03-12',
    coverId: cover?.id,
    ...days,
  });
}

export async function takeLeave(company, who, days = {}) {
  return company.approveFully(await who.submitLeave({ start: '2027-03-08', end: '2027-03-12', ...days }));
}
