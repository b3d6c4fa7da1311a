import type { Page } from '@playwright/test';
import { pathOf, type Client } from '../server/tests/support/client';
import { expect, test as base } from './support/fixtures';
import { button, whileSending } from './support/forms';

const test = base.extend<{ employee: Client }>({
  employee: async ({ company }, use) => use(await company.as('employee')),
});

const pollMs = 15_000;
const cards = (page: Page) => button(page, /Visit \d+/);
const card = (page: Page, number: number) => button(page, new RegExp(`Visit ${number}(?!\\d)`));
const chip = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

/** Submits "Visit 1" and so on, in that order. */
async function submitTrips(employee: Client, count: number) {
  const trips: any[] = [];
  const fields = await employee.tripFields();
  for (let number = 1; number <= count; number++)
    trips.push(await employee.submit('trip', { ...fields, purpose: `Visit ${number}.` }));
  return trips;
}

async function scrollTo(page: Page, number: number) {
  await expect(async () => {
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 600);
    await expect(card(page, number)).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000, intervals: [250] });
}

test('a long list goes on past its first page when it is reopened, and when it is filtered', async ({
  employee,
  signIn,
}) => {
  await submitTrips(employee, 25);
  const page = await signIn('employee');
  await button(page, /^Travel/).click();
  await expect(card(page, 25)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Travel/).click();
  await scrollTo(page, 1);

  await chip(page, 'Pending').click();
  await scrollTo(page, 1);
});

test('reaching the end of a list while it is being refreshed still loads the next page', async ({
  employee,
  signIn,
}) => {
  await submitTrips(employee, 25);
  const page = await signIn('employee', '/trips');
  await expect(card(page, 25)).toBeVisible();
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(
    (url) => url.pathname === '/trips',
    (route) => answered.then(() => route.continue()),
  );
  await button(page, 'Refresh').click();
  await scrollTo(page, 6);
  await button(page, 'Show more').scrollIntoViewIfNeeded();
  answer();
  await expect(card(page, 1)).toBeAttached();
});

test('a change of filter starts at the top, and cards show the request’s number', async ({
  employee,
  signIn,
  newDevice,
}) => {
  const trips = await submitTrips(employee, 12);
  const own = await signIn('employee', '/trips');
  await scrollTo(own, 1);
  await chip(own, 'Pending').click();
  await expect(card(own, 12)).toBeInViewport();
  await expect(card(own, 12)).toContainText(trips[11].number);

  const inbox = await signIn('manager', '/approvals', await newDevice());
  await scrollTo(inbox, 12);
  await chip(inbox, /^Trips/).click();
  await expect(card(inbox, 1)).toBeInViewport();
  await expect(card(inbox, 1)).toContainText(trips[0].number);
});

test('after the last request of a page, a decision leads to the first of the next', async ({
  employee,
  signIn,
}) => {
  const trips = await submitTrips(employee, 22);
  const page = await signIn('manager', `/approvals${pathOf(trips[19])}`);
  await button(page, 'Approve').click();
  await expect(page.getByText('Visit 21.')).toBeVisible();
});

test('“Next” goes on from the reader’s place when their request has left the inbox', async ({
  employee,
  signIn,
}) => {
  const trips = await submitTrips(employee, 4);
  const page = await signIn('manager', '/approvals');
  await card(page, 3).click();
  await expect(button(page, 'Approve')).toBeEnabled();
  await whileSending(page, 'approve', () => employee.act(trips[2], 'withdraw'));
  const inboxReloaded = page.waitForResponse(/\/approvals\?/);
  await button(page, 'Approve').click();
  await (await inboxReloaded).finished();
  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
  await button(page, 'Next pending request').click();
  await expect(page).toHaveURL(new RegExp(trips[3].id));
});

test('a decision on a request that was searched for leads to the next one found', async ({
  employee,
  signIn,
}) => {
  const trips = await submitTrips(employee, 2);
  const found = await employee.submitTrip({ purpose: 'Visit 3, for the audit' });
  await employee.submitTrip({ purpose: 'Visit 4.' });
  const nextFound = await employee.submitTrip({ purpose: 'Visit 5, for the audit' });
  const page = await signIn('manager', '/approvals');
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('audit');
  await expect(cards(page)).toHaveCount(2);
  await card(page, 3).click();
  await button(page, 'Approve').click();
  await expect(page).toHaveURL(new RegExp(nextFound.id));
  expect((await employee.reload(found)).currentStep).toBe(2);
  expect((await employee.reload(trips[0])).currentStep).toBe(1);
});

test('with push turned off, one’s own list and an open request keep up by themselves', async ({
  company,
  employee,
  page,
  signIn,
}) => {
  await employee.ok('PATCH', '/me', { notifyByPush: false });
  const [trip] = await submitTrips(employee, 1);
  await page.clock.install();
  await signIn('employee', '/trips');
  await expect(card(page, 1)).toContainText('Zhou Min');
  const atFinance = await (await company.as('manager')).act(trip, 'approve');
  await page.clock.fastForward(pollMs);
  await expect(card(page, 1)).toContainText('Xu Lan');

  const opened = page.waitForResponse((answer) => answer.url().endsWith(pathOf(trip)));
  await card(page, 1).click();
  await (await opened).finished();
  await (await company.as('finance')).act(atFinance, 'reject', 'Not this quarter');
  await page.clock.fastForward(pollMs);
  await expect(page.getByText(/^Rejected by/)).toBeVisible();
});
