/** One employee's records, an approver who holds their requests, and everyone who must not reach them. */
import { randomUUID } from 'node:crypto';
import { setPassword } from '../../src/services/accounts/passwords';
import { leaving, setting } from '../requests/fixtures';
import { Company } from '../support/company';
import { codes, password } from '../support/sample-company';

/** In every record of the owner's. */
const marker = 'Confidential-7431';
const [pay, revenue] = ['18273.64', '91827364'];

export async function setScene(server) {
  const newCompany = () => Company.create(server.url, server.control, { withPasswords: false });
  const [company, otherCompany] = [await newCompany(), await newCompany()];
  const owner = await company.as('employee');
  const outsiders = {
    nobody: company.nobody,
    colleague: await company.as('newcomer'),
    'manager off the route': await company.as('head'),
    'former approver': await company.as('manager'),
    admin: await company.as('admin'),
    'deactivated user': await company.as('hr'),
    "another organisation's admin": await otherCompany.as('admin'),
    "another organisation's finance": await otherCompany.as('finance'),
  };
  await setPassword(
    server.backend,
    Object.values({ ...outsiders, owner }).flatMap(({ id }) => id || []),
    password,
  );

  const fileId = await owner.receipt();
  const fields = {
    trip: await owner.tripFields({ purpose: marker }),
    expense: await owner.claimFields([{ amount: 20, receiptFileIds: [fileId] }], { title: marker }),
    leave: await owner.leaveFields({ reason: marker, attachmentId: fileId }),
  };
  const [drafts, pending, returned]: Record<string, any>[] = [{}, {}, {}];
  for (const [type, typed] of Object.entries(fields)) {
    pending[type] = await owner.submit(type, typed);
    drafts[type] = await owner.save(
      type,
      type === 'leave' ? { ...typed, start: '2027-03-22', end: '2027-03-22' } : typed,
    );
  }

  // The requests pass from the manager to hr@, who then leaves, and so to the ceo.
  await company.import(setting('manager', { employee: codes.hr }));
  await company.import(leaving('hr'));
  const approver = await company.as('ceo');
  for (const [type, typed] of Object.entries(fields)) {
    pending[type] = await owner.reload(pending[type]);
    const another = type === 'leave' ? { ...typed, start: '2027-03-23', end: '2027-03-23' } : typed;
    returned[type] = await approver.act(await owner.submit(type, another), 'return', marker);
  }

  const later = { startDate: '2098-03-03', endDate: '2098-03-05', purpose: marker };
  const finance = await company.as('finance');
  const approvedClaim = async () =>
    company.approveFully(await owner.submitClaim([{ amount: 1 }], { title: marker }));
  const batched = await approvedClaim();
  const batch = await finance.ok('POST', '/batches', {});
  const approved = {
    expense: await approvedClaim(),
    trip: await company.approvedTrip('employee', later),
    leave: await company.approveFully(
      await owner.submit('leave', { ...fields.leave, start: '2098-03-03', end: '2098-03-03' }),
    ),
  };

  const deviceToken = randomUUID();
  await owner.ok('POST', '/device-tokens', { token: deviceToken, platform: 'ios' });

  const cards = [{ indicatorId: 'revenue', title: marker }];
  const dashboard = await owner.ok('PUT', `/dashboards/${randomUUID()}`, { name: marker, cards, version: 0 });
  await company.import({
    payslips: `employee,period,publishedAt,label,kind,amount\n${codes.employee},2024-05,2024-06-05,${marker},earning,${pay}`,
    'indicator-values': `indicator,period,value\nrevenue,2024-05,${revenue}`,
  });

  const records = [dashboard, batched, ...[drafts, pending, returned, approved].flatMap(Object.values)];
  const secrets: string[] = [marker, pay, fileId, ...records.map(({ id }) => id)];
  return {
    company,
    owner,
    approver,
    finance,
    batch,
    outsiders,
    fields,
    drafts,
    pending,
    returned,
    approved,
    fileId,
    deviceToken,
    dashboard,
    secrets,
    companySecrets: [revenue, company.code, owner.id],
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
