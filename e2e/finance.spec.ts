import { buffer } from 'node:stream/consumers';
import { readXlsx } from 'hucre/xlsx';
import { digitalInvoiceXml } from '../server/src/receipts/specimens/specimens';
import { approvedClaim } from '../server/tests/finance/fixtures';
import { dinner } from '../server/tests/receipts/fixtures';
import { pathOf } from '../server/tests/support/client';
import { unzip } from '../server/tests/support/unzip';
import { expect, expectAccessible, test } from './support/fixtures';
import { attach, button, choose, field, finish, textsOf } from './support/forms';
import { layouts } from './support/layouts';

const [forms, receipts] = ['forms', 'receipts'].map(textsOf);
const main = (page) => page.getByRole('main');
const confirm = (page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

async function download(page, name: string) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  return buffer(await (await started).createReadStream());
}

const rowsOf = async (workbook: Buffer) => (await readXlsx(workbook)).sheets[0].rows;

test('a claim goes from its receipt to paid with no command line', async ({
  page,
  signIn,
  newDevice,
  company,
}) => {
  test.slow();
  const employee = await company.as('employee');
  await signIn('employee');
  await button(page, receipts.en.add.title).click();
  const invoice = digitalInvoiceXml({ ...dinner, total: 88 });
  await attach(page, receipts.en.source.files, [{ buffer: invoice, mimeType: 'text/xml' }]);
  await expect(page.getByText(forms.en.progress.saved)).toBeVisible({ timeout: 60_000 });
  await company.control.readReceiptsOf(employee.id);
  await expect(page.getByText('CNY 88.00').last()).toBeVisible();
  const claim = await employee.get(`/claims/${await finish(page, 'Submit')}`);

  const office = await newDevice();
  await signIn('manager', `/approvals${pathOf(claim)}`, office);
  await button(office, 'Approve').click();
  await expect(office).toHaveURL(/\/approvals$/);
  const desk = await signIn('finance', `/approvals${pathOf(claim)}`, await newDevice());
  await button(desk, 'Approve').click();
  await expect(desk).toHaveURL(/\/approvals$/);

  await page.goto('/app/claims');
  await expect(page.getByText('Still owed to you')).toBeVisible();
  await desk.goto('/app/');
  await button(desk, 'Finance').click();
  await button(desk, 'Make a batch of all').click();
  await confirm(desk, 'Make batch');
  await expect(desk.getByRole('heading', { name: 'Batch 1' })).toBeVisible();
  const [, line] = await rowsOf(await download(desk, 'Workbook'));
  expect(line).toEqual(expect.arrayContaining([claim.number, 88, dinner.number]));
  // The printer's first start can outlast the wait for a download on a busy machine.
  await employee.get(`${pathOf(claim)}/pdf`);
  const zipped = await unzip(await download(desk, 'Zip with receipts'));
  const stem = `${claim.number}/${claim.number}`;
  expect(Object.keys(zipped)).toEqual(['batch-1.xlsx', `${stem}.pdf`, `${stem}-receipt-1.xml`]);
  const [workbook, pdf, receipt] = Object.values(zipped);
  expect((await rowsOf(workbook))[1]).toEqual(line);
  expect(pdf.toString('latin1')).toMatch(/^%PDF-[^]*%%EOF\n$/);
  expect(receipt).toEqual(invoice);
  await button(desk, 'Mark as paid').click();
  await field(desk, 'Reference').fill('TT-4471');
  await confirm(desk, 'Mark as paid');
  await expect(button(desk, 'Correct the payment')).toBeVisible();
  await expectAccessible(desk);

  await page.reload();
  await page.getByRole('button', { name: /Paid on/ }).click();
  await expect(page.getByText('Reference: TT-4471')).toBeVisible();
  await expect(page.getByText('Still owed to you')).toHaveCount(0);
  const subjects = (await company.mailTo('employee')).map(({ subject }) => subject);
  expect(subjects.join()).toContain(`was paid for your expense claim ${claim.number}`);
});

test('finance batches some claims, and marks another not to be paid', async ({ page, signIn, company }) => {
  const [employee, newcomer] = [await company.as('employee'), await company.as('newcomer')];
  const [chosen, unpaid] = [
    await approvedClaim(company, employee),
    await approvedClaim(company, newcomer, [{ amount: 45 }]),
  ];
  await signIn('finance', '/finance');
  await page.getByRole('button', { name: unpaid.number }).click();
  await button(page, 'Not to be paid').click();
  await field(page, 'Reason').fill('Paid by company card');
  await confirm(page, 'Don’t pay');
  await expect(
    page.getByRole('alert').filter({ hasText: 'Xu Lan 许兰 marked it not to be paid' }),
  ).toContainText('Paid by company card');
  await button(page, 'Back').click();
  await expect(page.getByRole('checkbox', { name: unpaid.number })).toHaveCount(0);

  await page.getByRole('checkbox', { name: 'Chen Lu 陈露' }).click();
  await expect(page.getByRole('checkbox', { name: chosen.number })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Make a batch').click();
  await (await company.as('finance2')).ok('POST', '/batches', {});
  await confirm(page, 'Make batch');
  await expect(page.getByText(/^No batch was made/)).toBeVisible();
  await confirm(page, 'Cancel');
  await expect(page.getByText('Nothing is waiting for a batch')).toBeVisible();
});

test('a batch of all is what finance was shown', async ({ page, signIn, company }) => {
  const employee = await company.as('employee');
  await approvedClaim(company, employee);
  await signIn('finance', '/finance');
  await button(page, 'Make a batch of all').click();
  await approvedClaim(company, employee, [{ amount: 15 }]);
  await confirm(page, 'Make batch');
  await expect(page.getByText(/^No batch was made/)).toBeVisible();
  await confirm(page, 'Cancel');
  await expect(page.getByText('2 claims', { exact: true }).first()).toBeVisible();
  await button(page, 'Make a batch of all').click();
  await confirm(page, 'Make batch');
  await expect(page.getByText('Not paid yet')).toBeVisible();
});

for (const [name, layout] of Object.entries(layouts)) {
  test.describe(name, () => {
    test.use(layout);

    test('the register is filtered, searched and downloaded', async ({ page, signIn, company }) => {
      const [employee, hr] = [await company.as('employee'), await company.as('hr')];
      await employee.submitTrip();
      const approved = await approvedClaim(company, employee, [{ amount: 80 }]);
      const pending = await hr.submitClaim([{ amount: 45 }], { title: 'Job fair' });
      const rows = main(page).getByRole('button', { name: /(EX|TR)-\d+/ });

      await signIn('finance', '/finance');
      await page.getByRole('tab', { name: 'Register' }).click();
      await expect(page.getByText('CNY 125.00').first()).toBeVisible();
      await expect(rows).toHaveCount(3);
      await expect(page.getByText('Applicant', { exact: true })).toHaveCount(name === 'desk' ? 1 : 0);

      await button(page, 'Filters').click();
      await choose(page, 'Payment', 'Still owed');
      await expect(page.getByText('1 claim', { exact: true })).toBeVisible();
      await expectAccessible(page);
      expect((await rowsOf(await download(page, 'Download'))).map(([number]) => number)).toEqual([
        'number',
        approved.number,
      ]);
      await button(page, 'Clear').click();
      await button(page, 'Filters').click();

      await page.getByRole('searchbox').fill('job fair');
      await expect(rows).toHaveText([new RegExp(pending.number)]);
      await expect(page).toHaveURL(/q=job/);
      await page.reload();
      await expect(page.getByRole('searchbox')).toHaveValue('job fair');
      await rows.click();
      await expect(page.getByRole('heading', { name: 'Job fair' })).toBeVisible();
    });
  });
}
