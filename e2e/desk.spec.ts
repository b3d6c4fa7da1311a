import { pathOf } from '../server/tests/support/client';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field } from './support/forms';
import { layouts } from './support/layouts';

test.use(layouts.desk);

const queueOf = (page) => page.getByRole('region', { name: 'Approval queue' });
const paneOf = (page) => page.getByRole('complementary', { name: 'Attachments' });
const link = (page, name) => page.getByRole('link', { name });

/** Waits until the request can be decided, and its row is marked. */
async function expectOpen(page, { id, number }) {
  await expect(page).toHaveURL(new RegExp(id));
  await expect(queueOf(page).locator('[aria-current=true]')).toContainText(number);
  await expect(page.getByRole('main').getByText(number, { exact: true })).toBeVisible();
  await expect(button(page, 'Approve')).toBeEnabled();
}

test('by keys alone an approver goes through the queue, and only Enter decides', async ({
  company,
  signIn,
}) => {
  const employee = await company.as('employee');
  const first = await employee.submitClaim([{ amount: 11 }]);
  const second = await employee.submitClaim([{ amount: 12 }]);
  const third = await employee.submitClaim([{ amount: 13 }]);
  const page = await signIn('manager', '/approvals');
  const { keyboard } = page;
  await expect(queueOf(page)).toContainText(third.number);

  await keyboard.press('j');
  await expectOpen(page, first);
  await keyboard.press('j');
  await expectOpen(page, second);
  await keyboard.press('x');
  await expect(field(page, 'Comment')).toBeFocused();
  await keyboard.press('Escape');
  await keyboard.press('k');
  await expectOpen(page, first);

  await keyboard.press('a');
  await expect(page.getByText(`Approve ${first.number}?`)).toBeVisible();
  await expectAccessible(page);
  expect((await employee.reload(first)).currentStep).toBe(1);
  await keyboard.press('Enter');
  await expectOpen(page, second);
  expect((await employee.reload(first)).currentStep).toBe(2);

  await keyboard.press('r');
  await keyboard.press('Enter');
  await expect(field(page, 'Comment')).toHaveAttribute('aria-invalid', 'true');
  await keyboard.type('Ajax taxi: check the fare');
  await keyboard.press('Enter');
  await expectOpen(page, third);
  expect((await employee.reload(second)).timeline.at(-1)).toMatchObject({
    action: 'return',
    comment: 'Ajax taxi: check the fare',
  });

  await keyboard.press('x');
  await keyboard.type('A private meal');
  await keyboard.press('Enter');
  await expect(page.getByText('Nothing is waiting for you')).toBeVisible();
  expect((await employee.reload(third)).status).toBe('rejected');
});

test('keys do nothing in a field, under a dialog, after a click elsewhere, or once turned off', async ({
  company,
  signIn,
}) => {
  const employee = await company.as('employee');
  const claim = await employee.submitClaim();
  await employee.submitClaim([{ amount: 12 }]);
  const page = await signIn('manager', `/approvals${pathOf(claim)}`);
  const { keyboard } = page;
  const question = page.getByText(`Approve ${claim.number}?`);
  await expectOpen(page, claim);

  await keyboard.press('a');
  await expect(question).toBeVisible();
  await field(page, 'Comment').click();
  await keyboard.type('ja\nk');
  await expect(field(page, 'Comment')).toHaveValue('ja\nk');

  await button(page, 'Enlarge the receipt').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await keyboard.type('aj');
  await button(page, 'Close').click();
  await button(page, 'Turn off keys').click();
  await keyboard.type('aj');
  await expect(button(page, 'Turn on keys')).toBeVisible();

  await expect(question).toBeHidden();
  await expectOpen(page, claim);
  expect((await employee.reload(claim)).version).toBe(claim.version);
});

test('the chosen line’s receipt stands beside a claim, and resizing, reload and back lose nothing', async ({
  company,
  signIn,
}) => {
  const employee = await company.as('employee');
  await employee.submitTrip();
  const claim = await employee.submitClaim([
    { description: 'Noodles' },
    { date: '2027-03-02', amount: 70, description: 'Dumplings' },
  ]);
  const page = await signIn('manager');
  const search = page.getByLabel('Search by name, number or title');
  await link(page, /^Approvals/).click();
  await button(page, 'Search').click();
  await search.fill('March');
  await button(page, /March expenses/).click();
  await expect(paneOf(page)).toContainText('CNY 60.00');
  await page.getByText('Dumplings').click();
  await expect(paneOf(page).locator(`img[src*="${claim.lines[1].receiptFileIds[0]}"]`)).toBeVisible();

  await field(page, 'Comment').fill('Half a thought');
  await page.setViewportSize({ width: 999, height: 800 });
  await expect(queueOf(page)).toBeHidden();
  await expect(paneOf(page)).toBeHidden();
  await expect(field(page, 'Comment')).toBeFocused();
  await page.setViewportSize({ width: 1000, height: 800 });
  await expect(field(page, 'Comment')).toHaveValue('Half a thought');
  await expect(search).toHaveValue('March');
  await expect(paneOf(page)).toContainText('CNY 70.00');

  await page.goBack();
  await expect(page.getByText('Choose a request')).toBeVisible();
  await page.goForward();
  await expectOpen(page, claim);
  await page.reload();
  await expectOpen(page, claim);
  await expect(search).toHaveValue('March');
  await expect(link(page, /^Approvals/)).toHaveAttribute('aria-current', 'page');
});

test('the claim form shows the open line’s receipt beside it, and keeps its typing at any width', async ({
  company,
  signIn,
}) => {
  const employee = await company.as('employee');
  const draft = await employee.save(
    'expense',
    await employee.claimFields([{}, { amount: 70, description: 'Dumplings' }]),
  );
  const page = await signIn('employee', `/claims/form?id=${draft.id}`);
  await expect(paneOf(page)).toContainText('1 of 2');
  await button(page, /Dumplings/).click();
  await expect(paneOf(page).locator(`img[src*="${draft.lines[1].receiptFileIds[0]}"]`)).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Amount').fill('7');
  await page.setViewportSize({ width: 800, height: 900 });
  await expect(paneOf(page)).toBeHidden();
  await page.keyboard.type('5');
  await expect(field(page, 'Amount')).toHaveValue('75');
});
