import { payslips, payslipTrace } from '../server/tests/support/sample-figures';
import { expect, expectAccessible, shellCached, test } from './support/fixtures';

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
