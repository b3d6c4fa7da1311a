import { expect, test } from './support/fixtures';
import { button, field } from './support/forms';

async function saveLongClaim(company, count, changes = {}) {
  const employee = await company.as('employee');
  const receiptFileIds = [await employee.receipt()];
  const lines = Array.from({ length: count }, (_, index) => ({
    amount: index + 1,
    category: 'entertainment',
    receiptFileIds,
    ...changes[index],
  }));
  return { employee, claim: await employee.save('expense', await employee.claimFields(lines)) };
}

test('a failed submit goes to a faulty line far down a long claim', async ({ page, signIn, company }) => {
  const { employee, claim } = await saveLongClaim(company, 200, { 179: { amount: null } });
  await signIn('employee', `/claims/form?id=${claim.id}`);
  await button(page, 'Submit').click();
  await expect(page.getByText('This is required')).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Expense 180' })).toBeVisible();
  await field(page, 'Amount').fill('99');
  await expect.poll(async () => (await employee.reload(claim)).lines[179].amount).toBe(99);
});

test('a line copied near the top of a long claim opens at its end', async ({ page, signIn, company }) => {
  const { claim } = await saveLongClaim(company, 80);
  await signIn('employee', `/claims/form?id=${claim.id}`);
  await button(page, /^2\. /).click();
  await button(page, 'Copy this expense').click();
  await expect(page.getByRole('heading', { name: 'Expense 81' })).toBeInViewport();
  await expect(field(page, 'Amount')).toHaveValue('2');
  await button(page, 'Add expense').click();
  await expect(page.getByRole('heading', { name: 'Expense 82' })).toBeInViewport();
  await expect(button(page, /^\d+\. /).last()).toContainText('81. ');
});
