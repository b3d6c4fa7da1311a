import { payslips, payslipTrace } from '../server/tests/support/sample-figures';
import { expect, expectAccessible, shellCached, test } from './support/fixtures';
import { button } from './support/forms';
import { press, tabTo, type } from './support/keyboard';

test('acceptance 8: a payslip asks for verification, adds up, and leaves nothing in the browser', async ({
  page,
  context,
  company,
  signIn,
}) => {
  await company.import({ payslips });
  await signIn('employee');
  await page.getByRole('button', { name: /Payslips/ }).click();
  await page.getByRole('button', { name: /May 2024/ }).click();
  await expect(page.getByText('Confirm it’s you')).toBeVisible();
  await expect(page.getByText(payslipTrace)).toHaveCount(0);
  await expectAccessible(page);

  await page.getByLabel('Password', { exact: true }).fill(company.password);
  await page.getByRole('button', { name: 'Show payslip' }).click();
  for (const [label, amount] of [
    ['Gross pay', '15,600.00'],
    ['Total deductions', '3,212.50'],
    ['Net pay', '12,387.50'],
  ]) {
    await expect(page.getByText(label).locator('..')).toContainText(amount);
  }
  await expectAccessible(page);

  await shellCached(page);
  const stored = JSON.stringify(await context.storageState({ indexedDB: true }));
  expect(stored).toContain('2024-05');
  expect(stored).not.toMatch(payslipTrace);
  const rest = await page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const cached = (await Promise.all(opened.map((cache) => cache.keys()))).flat();
    return {
      session: JSON.stringify([sessionStorage, history.state]),
      paths: cached.map(({ url }) => new URL(url).pathname),
    };
  });
  expect(rest.session).not.toMatch(payslipTrace);
  expect(rest.paths).not.toEqual([]);
  expect(rest.paths.filter((path) => !path.startsWith('/app/'))).toEqual([]);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByText('Confirm it’s you')).toBeVisible();
  await expect(page.getByText(payslipTrace)).toHaveCount(0);
});

test('on a short screen a payslip is opened and read to its end by keyboard alone', async ({
  page,
  company,
  signIn,
}) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await signIn('employee', '/payslips');
  await expect(page.getByText('No payslips yet')).toBeVisible();
  await expectAccessible(page);
  await company.import({ payslips });
  await press(button(page, 'Refresh'));
  await tabTo(button(page, /May 2024/));
  await expectAccessible(page);
  await page.keyboard.press('Enter');

  const password = page.getByLabel('Password', { exact: true });
  await type(password, 'wrong');
  await page.keyboard.press('Enter');
  await expect(password).toHaveAccessibleDescription(/^Wrong password/);
  await expectAccessible(page);
  await tabTo(password);
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type(`${company.password}\n`);
  await tabTo(page.getByRole('group', { name: 'May 2024' }));
  await page.keyboard.press('End');
  await expect(page.getByText('Total deductions')).toBeInViewport();
  await expectAccessible(page);
});

const lockedBy = {
  async 'going offline'(page) {
    await page.context().setOffline(true);
    await expect(page.getByText('Payslips can’t be opened offline')).toBeVisible();
    await page.context().setOffline(false);
  },
  'a reload': (page) => page.reload(),
};

for (const [cause, lock] of Object.entries(lockedBy)) {
  test(`a payslip locked by ${cause} opens again only for the right password`, async ({
    page,
    company,
    signIn,
  }) => {
    async function enter(password: string) {
      await page.getByLabel('Password', { exact: true }).fill(password);
      await button(page, 'Show payslip').click();
    }
    await company.import({ payslips });
    await signIn('employee', '/payslips');
    await button(page, /May 2024/).click();
    await enter(company.password);
    await expect(page.getByText('Net pay')).toBeVisible();

    await lock(page);
    await expect(page.getByText('Confirm it’s you')).toBeVisible();
    await expect.poll(async () => (await page.request.get('/payslips/2024-05')).status()).toBe(403);
    await enter('not-the-password-1');
    await expect(page.getByText(/^Wrong password/)).toBeVisible();
    await button(page, 'Back').click();
    await button(page, /May 2024/).click();
    await expect(page.getByText('Confirm it’s you')).toBeVisible();
    await expect(page.getByText(payslipTrace)).toHaveCount(0);

    await enter(company.password);
    await expect(page.getByText('Net pay')).toBeVisible();
  });
}
