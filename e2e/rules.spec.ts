import type { Page } from '@playwright/test';
import { pathOf, type Client } from '../server/tests/support/client';
import { expect, expectAccessible, shellCached, test as base } from './support/fixtures';
import { button, field, rulesSynced, select, stored, textsOf } from './support/forms';

const test = base.extend<{ employee: Client; manager: Client }>({
  employee: async ({ company }, use) => use(await company.as('employee')),
  manager: async ({ company }, use) => use(await company.as('manager')),
});

const section = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const resubmit = async (applicant: Client, request, fields) =>
  applicant.act(await applicant.save(request.type, fields, request), 'submit');

test("the form checks a trip's hotel against the limit that the trip was submitted with", async ({
  company,
  employee,
  signIn,
}) => {
  const destinationCityId = await employee.idOf('cities', 'Hangzhou');
  const trip = await company.approvedTrip('employee', { destinationCityId });
  await company.import({ standards: 'grade,cityTier,category,limitAmount,unit\nG3,2,hotel,350,perNight' });
  const page = await signIn('employee', pathOf(trip));
  await button(page, 'Claim expenses').click();
  await field(page, 'Amount').fill('800');
  await expect(page.getByText(/Standard.*CNY\s400\.00/)).toBeVisible();
  await expect(page.getByText(/CNY\s800\.00 of CNY\s800\.00/).last()).toBeVisible();
  await expect(page.getByText(/over the (limit|allowance)/)).toHaveCount(0);
});

test('converted lines add up to the total on screen', async ({ employee, signIn }) => {
  const lines = [10.05, 20.05, 30.05].map((amount) => ({
    amount,
    category: 'transport',
    currency: 'USD',
    fxRate: 7.1,
  }));
  const page = await signIn('employee', pathOf(await employee.submitClaim(lines)));
  await expect(section(page, 'Expenses (3)')).toContainText(
    /CNY\s71\.36.*CNY\s142\.36.*CNY\s213\.35.*CNY\s427\.07/,
  );
});

for (const language of ['en', 'zh'] as const) {
  test.describe(language, () => {
    test.use({ language });
    const [changes, requests, route] = ['changes', 'requests', 'route'].map(
      (area) => textsOf(area)[language],
    );

    test('finance sees all that changed since it returned a claim, under its own comment', async ({
      company,
      employee,
      manager,
      signIn,
    }) => {
      const [march, april] = [
        await company.approvedTrip(),
        await company.approvedTrip('employee', {
          startDate: '2027-04-01',
          endDate: '2027-04-02',
          estimatedTotal: 5000,
        }),
      ];
      const fields = await employee.claimFields(
        [300, 250].map((amount) => ({ amount, category: 'entertainment' })),
        { tripId: march.id },
      );
      let claim = await manager.act(await employee.submit('expense', fields), 'approve');
      claim = await (await company.as('finance')).act(claim, 'return', 'Name the guests');
      const lines = [
        { ...fields.lines[0], amount: 3900, receiptFileIds: [await employee.receipt()] },
        fields.lines[1],
      ];
      const raised = { ...fields, tripId: april.id, lines };
      claim = await manager.act(await resubmit(employee, claim, raised), 'return', 'A clearer title');
      await manager.act(await resubmit(employee, claim, { ...raised, title: 'Client dinners' }), 'approve');

      const page = await signIn('finance', `/approvals${pathOf(claim)}`);
      const shown = section(page, changes.sinceOwnReturn);
      await expect(shown).toContainText(
        /Name the guests.*A clearer title.*550\.00.*4,150\.00.*March expenses.*Client dinners/,
      );
      await expect(shown).toContainText(new RegExp(`${march.number}.*${april.number}.*300\\.00.*3,900\\.00`));
      const receipts = (kind) =>
        section(page, `${requests.fields.receiptFileIds}: ${changes[kind]}`).getByRole('button');
      await expect(receipts('added')).toHaveCount(1);
      await expectAccessible(page);
      const opened = page.waitForResponse(
        new RegExp(`/files/${fields.lines[0].receiptFileIds[0]}\\?page=1$`),
      );
      await receipts('removed').click();
      expect((await opened).status()).toBe(200);
    });

    test('a returned request is dismissed, found under Returned, and brought back by an edit', async ({
      employee,
      manager,
      signIn,
    }) => {
      const trip = await manager.act(await employee.submitTrip(), 'return', 'Not this month');
      const page = await signIn('employee', '/trips');
      const card = button(page, /Visit the Beijing distributor/);
      // Opening the form leaves a copy on the device, which must neither stay listed nor conflict later.
      await card.click();
      await button(page, requests.actions.editReturned).click();
      await expect(field(page, requests.fields.purpose)).toBeVisible();
      await page.goBack();
      await button(page, requests.actions.dismiss).click();
      await page
        .getByRole('dialog')
        .or(page.getByRole('alertdialog'))
        .getByRole('button', { name: requests.actions.dismiss, exact: true })
        .click();
      await expect(section(page, route.timeline)).toContainText(
        route.did.dismiss.replace('%{name}', 'Chen Lu 陈露'),
      );

      await page.goBack();
      await expect(page.getByText(requests.trip.empty)).toBeVisible();
      await page.getByText(textsOf('vocabulary')[language].status.returned, { exact: true }).first().click();
      await expect(card).toContainText(requests.dismissed);
      await card.click();
      await button(page, requests.actions.editReturned).click();
      await field(page, requests.fields.purpose).fill('Going after all');
      await expect
        .poll(async () => (await employee.get('/trips')).items)
        .toMatchObject([{ id: trip.id, title: 'Going after all', dismissedAt: null }]);
    });

    test('leave shows its recount, and no days taken once it is withdrawn', async ({
      company,
      employee,
      signIn,
    }) => {
      const leave = await employee.submitLeave({ start: '2027-03-01', end: '2027-03-05' });
      await company.import({ holidays: 'date,name\n2027-03-03,Company day' });
      const page = await signIn('employee', pathOf(leave));
      await expect(section(page, route.timeline)).toContainText(
        { en: 'Holidays changed: now 4 days, not 5 days', zh: '节假日有调整：由 5 天改为 4 天' }[language],
      );
      const details = section(page, requests.detail.details);
      const taken = { en: '7 before, 3 days after', zh: '申请前 7 天，申请后 3 天' }[language];
      await expect(details).toContainText(taken);
      await employee.act(await employee.reload(leave), 'withdraw');
      await page.reload();
      await expect(details).toContainText(requests.detail.noCharge);
      await expect(details).not.toContainText(taken);
    });
  });
}

test('offline, the list and the city picker find what the server would', async ({
  employee,
  signIn,
  context,
}) => {
  const xian = await employee.submitTrip({
    destinationCityId: await employee.idOf('cities', "Xi'an"),
    purpose: 'Meet Noé',
  });
  await employee.submitTrip();
  const page = await signIn('employee', '/trips');
  await Promise.all([stored(page, xian.number), rulesSynced(page), shellCached(page)]);
  await context.setOffline(true);
  const search = page.getByLabel('Search trips', { exact: true });
  const cards = button(page, /Meet Noé|Visit the Beijing/);
  for (const [typed, count] of [
    ['noe xian', 1],
    [`EX-${xian.number.slice(3)}`, 0],
    ['ＴＲ－１', 2],
    [xian.number, 1],
  ] as const) {
    await search.fill(typed);
    await expect(cards, typed).toHaveCount(count);
  }
  await page.goto('/app/trips/form');
  await select(page, 'Destination').click();
  await page.keyboard.type('xian');
  await expect(page.getByRole('option')).toHaveText([/Xi'an/]);
});
