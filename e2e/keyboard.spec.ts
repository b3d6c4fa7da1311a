import type { Page } from '@playwright/test';
import { pathOf } from '../server/tests/support/client';
import { expect, test } from './support/fixtures';
import { button, field, select } from './support/forms';
import { expectFocusHeld, press, tabTo, type } from './support/keyboard';
import { layouts } from './support/layouts';

test.use(layouts.desk);

async function choose(page: Page, label: string, option: string) {
  await press(select(page, label), 'Space');
  await press(page.getByRole('option', { name: option }), 'Space');
  await expect(select(page, label)).toBeFocused();
}

async function submit(page: Page) {
  await press(button(page, 'Submit'));
  await expect(button(page, 'Withdraw')).toBeVisible();
  return new URL(page.url()).pathname.replace('/app', '');
}

test('by keyboard alone, an employee signs in and submits an over-standard trip and a claim', async ({
  page,
  company,
}) => {
  const employee = await company.as('employee');
  await page.goto('/app/');
  await type(field(page, 'Email'), company.email('employee'));
  await type(page.getByLabel('Password', { exact: true }), company.password);
  await page.keyboard.press('Enter');

  await press(button(page, 'Travel'));
  await expect(page.getByText('No trips yet')).toBeVisible();
  await press(button(page, 'New trip request'));
  await choose(page, 'Destination', 'Beijing');
  await type(field(page, 'Purpose'), 'Trade fair');
  await type(field(page, 'Start date'), '2027-03-01');
  await type(field(page, 'End date'), '2027-03-03');
  await choose(page, 'Transport class', 'Rail, second class');
  await type(field(page, 'Hotel rate per night'), '650');
  await type(field(page, 'Reason for the hotel rate'), 'Fair week prices');
  await type(field(page, 'Estimated total'), '3000');
  expect(await employee.get(await submit(page))).toMatchObject({
    status: 'pending',
    overStandard: [{ value: 650, reason: 'Fair week prices' }],
  });

  await press(page.getByRole('link', { name: 'Expenses' }));
  await expect(page.getByText('No claims yet')).toBeVisible();
  await press(button(page, 'New expense claim'));
  await type(field(page, 'Title'), 'Lunch');
  await choose(page, 'Category', 'Meals');
  await type(field(page, 'Amount'), '60');
  const chooser = page.waitForEvent('filechooser');
  await press(button(page, 'Photos'));
  const buffer = await employee.drawReceipt('Lunch');
  await (await chooser).setFiles({ name: 'lunch.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Open file 1 of 1')).toBeVisible();
  expect(await employee.get(await submit(page))).toMatchObject({ status: 'pending', total: 60, files: [{}] });
});

test('by keyboard alone, a manager approves one request and returns the next with a comment', async ({
  company,
  signIn,
}) => {
  const employee = await company.as('employee');
  const trip = await employee.submitTrip();
  const claim = await employee.submitClaim();
  const page = await signIn('manager');
  await press(page.getByRole('link', { name: /^Approvals/ }));
  await press(button(page, /Trip · Beijing/));
  await press(button(page, 'Approve'));

  await expect(page.getByRole('heading', { name: 'March expenses' })).toBeVisible();
  await press(button(page, 'Return'));
  await expect(field(page, 'Comment')).toBeFocused();
  await page.keyboard.type('The receipt is cut off');
  await press(button(page, 'Return'));
  await expect(page.getByText('Nothing is waiting for you')).toBeVisible();
  expect((await employee.reload(trip)).currentStep).toBe(2);
  const { status, timeline } = await employee.reload(claim);
  expect([status, timeline.at(-1).comment]).toEqual(['returned', 'The receipt is cut off']);
});

test('every kind of dialog keeps the focus inside, and gives it back on Escape', async ({
  company,
  signIn,
}) => {
  const claim = await (await company.as('employee')).submitClaim();
  const page = await signIn('employee', pathOf(claim));
  await expectFocusHeld(button(page, 'Enlarge the receipt'));
  await expectFocusHeld(button(page, 'Withdraw'));

  await page.goto('/app/trips/form');
  await expectFocusHeld(select(page, 'Destination'));
  await expectFocusHeld(button(page, 'Open calendar').first());
  await expectFocusHeld(select(page, 'Transport class'));
});

test('Tab skips the calendar’s years until they are shown', async ({ signIn }) => {
  const page = await signIn('employee', '/trips/form');
  await type(field(page, 'Start date'), '2027-03-01');
  await press(button(page, 'Open calendar').first());
  await tabTo(button(page, 'Close'));
  const stops: string[] = [];
  while (stops.at(-1) !== 'Close' && stops.length < 200) {
    await page.keyboard.press('Tab');
    stops.push(await page.locator(':focus').evaluate((stop) => stop.ariaLabel ?? stop.textContent));
  }
  expect(stops.filter((name) => /^\d{4}$/.test(name))).toEqual([]);
  expect(stops).toEqual(expect.arrayContaining(['March 2027', 'Close']));

  await press(button(page, 'March 2027'));
  await button(page, '2028').press('Tab');
  await expect(button(page, '2029')).toBeFocused();
});

test('Tab reaches no field while the form is being submitted', async ({ company, signIn }) => {
  const employee = await company.as('employee');
  const draft = await employee.save('trip', await employee.tripFields());
  const page = await signIn('employee', `/trips/form?id=${draft.id}`);
  await page.route('**/submit', () => undefined);
  const submitting = page.waitForRequest('**/submit');
  await press(button(page, 'Submit'));
  await submitting;
  for (let stop = 0; stop < 12; stop++) {
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('input:focus, textarea:focus')).toHaveCount(0);
  }
});

test('the field being typed in stays in view when an on-screen keyboard takes half the window', async ({
  signIn,
}) => {
  const page = await signIn('employee', '/trips/form');
  await page.setViewportSize({ width: 360, height: 640 });
  await tabTo(field(page, 'Estimated total'));
  await page.setViewportSize({ width: 360, height: 320 });
  await expect(field(page, 'Estimated total')).toBeInViewport({ ratio: 1 });
});
