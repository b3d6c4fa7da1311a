import type { Page } from '@playwright/test';
import { pathOf } from '../server/tests/support/client';
import { invoiceXml } from '../server/tests/support/documents';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field } from './support/forms';
import { layouts } from './support/layouts';

const dialog = (page: Page) => page.getByRole('dialog');
const confirm = (page: Page, name: string) => dialog(page).getByRole('button', { name, exact: true }).click();
const alert = (page: Page, text: string | RegExp) => page.getByRole('alert').filter({ hasText: text });

for (const [name, layout] of Object.entries(layouts)) {
  test.describe(name, () => {
    test.use(layout);

    test('an approver asks without deciding, and the inbox shows when the answer has come', async ({
      company,
      signIn,
      newDevice,
    }) => {
      const employee = await company.as('employee');
      const claim = await employee.submitClaim();
      const manager = await signIn('manager', `/approvals${pathOf(claim)}`);
      await field(manager, 'Comment').fill('Who else came?');
      await button(manager, 'Ask without deciding').click();
      await expect(alert(manager, /Waiting for Chen Lu.*to answer/)).toBeVisible();
      await expect(field(manager, 'Comment')).toHaveValue('');

      const applicant = await signIn('employee', '/claims', await newDevice(layout));
      await button(applicant, /March expenses.*Question for you/).click();
      await expect(alert(applicant, 'Who else came?')).toBeVisible();
      await expect(button(applicant, 'Send a reminder')).toHaveCount(0);
      await button(applicant, 'Reply').first().click();
      await field(applicant, 'Message').fill('Two buyers');
      await confirm(applicant, 'Send');
      await expect(applicant.getByRole('group', { name: 'Timeline' })).toContainText(
        /Who else came\?.*Two buyers/,
      );

      await manager.goto('/app/approvals');
      await button(manager, /Chen Lu.*Answered/).click();
      await expect(alert(manager, /answered\s+Two buyers/)).toBeVisible();
      expect(await employee.reload(claim)).toMatchObject({ status: 'pending', version: claim.version });
    });

    test('one tap reduces a line to the standard, and the applicant sees claimed, approved and why', async ({
      company,
      signIn,
    }) => {
      const [employee, finance] = [await company.as('employee'), await company.as('finance')];
      const stay = { category: 'hotel', amount: 1300, nights: 2, overReason: 'Trade fair week' };
      const claim = await employee.submitClaim([stay, { amount: 96 }], {
        tripId: (await company.approvedTrip()).id,
      });
      const page = await signIn('manager', `/approvals${pathOf(claim)}`);
      await button(page, 'Reduce to the standard, expense 1').click();
      await expect(page.getByText(/You are approving CNY\s1,096\.00 of CNY\s1,396\.00/)).toBeVisible();

      await button(page, 'Reduce, expense 2').click();
      await field(page, 'Amount to approve').fill('960');
      await confirm(page, 'Reduce');
      await expect(field(page, 'Amount to approve')).toHaveAccessibleDescription('Enter less than 96');
      await field(page, 'Amount to approve').fill('¥60');
      await field(page, 'Reason').fill('Without the wine');
      await confirm(page, 'Reduce');
      await expect(page.getByText(/You are approving CNY\s1,060\.00/)).toBeVisible();
      await expectAccessible(page);
      await button(page, 'Approve').click();
      await expect(page.getByText('Nothing is waiting for you')).toBeVisible();
      await finance.act(await finance.reload(claim), 'approve');

      await page.context().clearCookies();
      await signIn('employee', pathOf(claim));
      const told = alert(page, /Claimed CNY\s1,396\.00\s+Approved amount CNY\s1,060\.00/);
      await expect(told).toContainText(/from CNY\s96\.00 to CNY\s60\.00: Without the wine/);
    });

    test('twenty clean claims take three taps, a flagged one is left, and one that moved on is named', async ({
      company,
      signIn,
    }) => {
      const [employee, manager] = [await company.as('employee'), await company.as('manager')];
      const flagged = await employee.submitClaim([{ amount: 150, overReason: 'With a customer' }]);
      const claims = [];
      for (let day = 1; day <= 21; day++) {
        const { body: receipt } = await employee.tryUpload(Buffer.from(invoiceXml(`INV-${1000 + day}`, 50)));
        const date = `2026-03-${String(day).padStart(2, '0')}`;
        claims.push(await employee.submitClaim([{ date, amount: 50, receiptFileIds: [receipt.id] }]));
      }
      await company.control.readReceiptsOf(employee.id);

      const page = await signIn('manager', '/approvals');
      await button(page, 'Select clean requests').click();
      await expect(page.getByRole('checkbox').first()).toBeChecked();
      await expect(page.getByText(flagged.number)).toHaveCount(0);
      await button(page, 'Approve 21').click();
      await expect(dialog(page)).toContainText(/Expenses \(21\)CNY\s1,050\.00/);
      await employee.act(claims[3], 'withdraw');
      await confirm(page, 'Approve');

      await expect(dialog(page)).toContainText('20 of 21 approved');
      await expect(dialog(page)).toContainText(new RegExp(`${claims[3].number}.*already processed`));
      expect((await manager.get('/approvals')).items).toMatchObject([{ id: flagged.id }]);
    });
  });
}
