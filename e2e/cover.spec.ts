import { dayIn, shiftDay } from '@expense-approval/core/calendar';
import { codes } from '../server/tests/support/sample-company';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, select } from './support/forms';
import { layouts } from './support/layouts';

const dayOf = (moment: string, later: number) => shiftDay(dayIn('Asia/Shanghai', new Date(moment)), later);

for (const [name, layout] of Object.entries(layouts)) {
  test.describe(name, () => {
    test.use(layout);

    test('a manager names a cover, the applicant reminds them both, and the cover approves', async ({
      page,
      signIn,
      newDevice,
      company,
    }) => {
      const trip = await (await company.as('employee')).submitTrip();
      await signIn('manager', '/profile');
      await button(page, 'Set days away').click();
      await field(page, 'First day away').fill(dayOf(trip.submittedAt, -3));
      await field(page, 'Last day away').fill(dayOf(trip.submittedAt, -2));
      await expect(page.getByText('That day has passed')).toBeVisible();
      await field(page, 'Last day away').fill(dayOf(trip.submittedAt, 5));
      await select(page, 'Cover').click();
      await page.getByRole('searchbox').fill('tang');
      await page.getByRole('option', { name: /Tang Yu/ }).click();
      await expect(select(page, 'Cover')).toContainText('Tang Yu');
      await expectAccessible(page);
      await button(page, 'Save').click();
      await expect(button(page, 'Change')).toBeVisible();

      const employee = await signIn('employee', `/trips/${trip.id}`, await newDevice(layout));
      await expect(
        employee.getByText(/^With Zhou Min 周敏 or Tang Yu 唐雨 \(for Zhou Min 周敏\)/),
      ).toBeVisible();
      await button(employee, 'Send a reminder').click();
      await expect(employee.getByText('Chen Lu 陈露 sent a reminder')).toBeVisible();

      const cover = await newDevice(layout);
      await cover.clock.setSystemTime(`${dayOf(trip.submittedAt, 3)}T12:00:00+08:00`);
      await signIn('hr', '/approvals', cover);
      await button(cover, /Covering for Zhou Min 周敏.*Waiting 3 days/).click();
      await button(cover, 'Approve').click();
      await expect(cover.getByText('Covering for')).toHaveCount(0);
      await employee.reload();
      await expect(employee.getByText('Tang Yu 唐雨 (for Zhou Min 周敏) approved')).toBeVisible();

      await button(page, 'Change').click();
      await button(page, 'Remove').click();
      await expect(button(page, 'Set days away')).toBeVisible();
    });

    test('one tap passes a person’s steps of a claim, and its last goes to a second person', async ({
      page,
      signIn,
      company,
    }) => {
      await company.import({
        chains: 'requestType,order,approverRole\nexpense,1,manager\nexpense,2,deptHead\nexpense,3,executive',
        employees: `code,approvesAs\n${codes.head},executive`,
      });
      const claim = await (await company.as('manager')).submitClaim();
      await signIn('head', `/approvals/claims/${claim.id}`);
      await button(page, 'Approve').click();
      await expect(button(page, 'Approve')).toHaveCount(0);
      await page.goto(`/app/approvals/claims/${claim.id}`);
      await expect(page.getByText('Lin Qing 林青 approved')).toHaveCount(2);
      await expect(page.getByText('Step 3 · Executive (stand-in)')).toBeVisible();
      await expect(page.getByText(/^With Gao Yuan 高远/)).toBeVisible();
    });
  });
}
