import { expect } from 'vitest';
import { setPassword } from '../../src/services/accounts/passwords';
import { outcome, test as base } from '../requests/fixtures';
import { password } from '../support/sample-company';
import { payslips } from '../support/sample-figures';

const test = base.extend<{ verify: (client) => Promise<void> }>({
  verify: [
    async ({ server, company }, use) => {
      await company.import({ payslips });
      await use(async (client) => {
        await setPassword(server.backend, [client.id], password);
        await client.ok('POST', '/auth/reverify', { password });
      });
    },
    { auto: true },
  ],
});

const open = (client, period = '2024-05') => client.call('GET', `/payslips/${period}`);

test('the month list is newest first and carries no amounts', async ({ employee, manager }) => {
  expect((await employee.get('/payslips')).items).toEqual(
    ['2024-06', '2024-05'].map((period) => ({ period, publishedAt: expect.any(String) })),
  );
  expect((await manager.get('/payslips')).items).toEqual([]);
});

test('gross and net come from the lines, and the answer may not be stored', async ({ employee, verify }) => {
  await verify(employee);
  const { body, headers } = await open(employee);
  expect(body).toMatchObject({ gross: 15600, deductions: 3212.5, net: 12387.5, currency: 'CNY' });
  expect(body.lines).toHaveLength(5);
  expect(headers.get('cache-control')).toBe('no-store');
});

test('a payslip opens for five minutes, in the session that verified', async ({
  server,
  company,
  employee,
  verify,
}) => {
  expect(outcome(await open(employee))).toBe('403 reverifyRequired');
  await verify(employee);
  const { token } = await company.control.session(company.email('employee'));
  expect(outcome(await open(company.clientWith(token)))).toBe('403 reverifyRequired');

  const verifiedAt = server.backend.now().getTime();
  const after = (seconds) => server.control.setClock(new Date(verifiedAt + seconds * 1000).toISOString());
  await after(240);
  expect((await open(employee)).body.visibleForSeconds).toBeLessThanOrEqual(60);
  await after(300);
  expect(outcome(await open(employee))).toBe('403 reverifyRequired');
});

test('locking ends the verification of that session alone', async ({ company, employee, verify }) => {
  const other = company.clientWith((await company.control.session(company.email('employee'))).token);
  await verify(employee);
  await other.ok('POST', '/auth/reverify', { password });
  await employee.ok('DELETE', '/auth/reverify');
  expect(outcome(await open(employee))).toBe('403 reverifyRequired');
  expect((await open(other)).status).toBe(200);
});

test("neither a manager nor an admin reads an employee's payslip", async ({ manager, admin, verify }) => {
  for (const client of [manager, admin]) {
    await verify(client);
    expect(outcome(await open(client))).toBe('404 notFound');
  }
});

test('a payslip is hidden until it is published', async ({ server, company, employee, verify }) => {
  await company.import({
    payslips: 'employee,period,publishedAt,label,kind,amount\n0004,2027-04,2027-04-16,Pay,earning,1',
  });
  await verify(employee);
  expect((await employee.get('/payslips')).items[0].period).toBe('2024-06');
  expect(outcome(await open(employee, '2027-04'))).toBe('404 notFound');
  await server.control.setClock('2027-04-16T04:00:00Z');
  expect((await employee.get('/payslips')).items[0].period).toBe('2027-04');
});
