import type { Page } from '@playwright/test';
import { pathOf, type Client } from '../server/tests/support/client';
import { codes } from '../server/tests/support/sample-company';
import { expect, expectAccessible, shellCached, test as base } from './support/fixtures';
import { button, field, stored, synced, whileSending } from './support/forms';
import { blankPdf } from '../server/tests/support/documents';

const test = base.extend<{ employee: Client; trip: any }>({
  employee: async ({ company }, use) => use(await company.as('employee')),
  /** The employee's, waiting for their manager. */
  trip: async ({ employee }, use) => use(await employee.submitTrip()),
});

const section = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const commentBox = (page: Page) => field(page, 'Comment');
const emptyInbox = (page: Page) => page.getByText('Nothing is waiting for you');
const reviewPath = (request) => `/approvals${pathOf(request)}`;

test('acceptance 3: after the manager approves, the trip is pending at step 2 and finance sees it', async ({
  employee,
  trip,
  signIn,
  newDevice,
}) => {
  const page = await signIn('manager', '/approvals');
  await button(page, /Chen Lu.*CNY\s3,000\.00.*Trip · Beijing/).click();
  await button(page, 'Approve').click();
  await expect(emptyInbox(page)).toBeVisible();
  expect(await employee.reload(trip)).toMatchObject({ status: 'pending', currentStep: 2 });

  await page.getByRole('tab', { name: 'Done' }).click();
  await expect(button(page, /Chen Lu/)).toContainText('You approved this');

  const finance = await signIn('finance', '/approvals', await newDevice());
  await expect(finance.getByRole('heading', { name: 'Trips (1)' })).toBeVisible();
  await expect(button(finance, /Chen Lu/)).toContainText('Visit the Beijing distributor');
  await expectAccessible(finance);
});

test('acceptance 4: rejecting without a comment shows an error and changes nothing', async ({
  employee,
  trip,
  signIn,
}) => {
  const page = await signIn('manager', reviewPath(trip));
  await button(page, 'Reject').click();
  await expect(commentBox(page)).toHaveAccessibleDescription('A comment is required');
  await expect(commentBox(page)).toBeFocused();
  expect(await employee.reload(trip)).toMatchObject({ status: 'pending', version: trip.version });

  await commentBox(page).fill('The visit can be a call');
  await button(page, 'Reject').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(emptyInbox(page)).toBeVisible();
  const { status, timeline } = await employee.reload(trip);
  expect([status, timeline.at(-1).comment]).toEqual(['rejected', 'The visit can be a call']);
});

test('acceptance 12: approving a request withdrawn on another device says "already processed" and reloads', async ({
  employee,
  trip,
  signIn,
}) => {
  const page = await signIn('manager', reviewPath(trip));
  await commentBox(page).fill('Have a good trip');
  await whileSending(page, 'approve', () => employee.act(trip, 'withdraw'));
  await button(page, 'Approve').click();

  await expect(page.getByText('This request was already processed')).toBeVisible();
  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
  await expect(section(page, 'Timeline')).toContainText('Chen Lu 陈露 withdrew');
  await expect(page.getByText('Your comment wasn’t sent: Have a good trip')).toBeVisible();
  await expect(button(page, 'Approve')).toHaveCount(0);
});

test('a decision leads to the next pending request without a fetch, and a double tap decides only one', async ({
  employee,
  trip,
  signIn,
}) => {
  const claim = await employee.submitClaim();
  const page = await signIn('manager', '/approvals');
  await button(page, /Trip · Beijing/).click();
  await expect(button(page, 'Approve')).toBeEnabled();
  await synced(page, ['request', claim.id]);
  await page.route(`**${pathOf(claim)}`, () => {});

  // The second tap lands at the worst moment: as soon as the next request is drawn.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      if (![...document.querySelectorAll('h2')].some((heading) => heading.textContent === 'March expenses'))
        return;
      observer.disconnect();
      document.querySelector<HTMLElement>('[aria-label="Approve"]')!.click();
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });
  await button(page, 'Approve').click();
  await expect(page.getByRole('heading', { name: 'March expenses' })).toBeVisible();
  await expect(page).toHaveURL(`/app${reviewPath(claim)}`);
  await expect(button(page, 'Approve')).toBeEnabled();
  expect((await employee.reload(trip)).currentStep).toBe(2);
  expect((await employee.reload(claim)).currentStep).toBe(1);

  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'Trips (0)' })).toBeVisible();
  await expect(button(page, /Chen Lu/)).toHaveCount(1);
});

test('a returned claim shows the comment on top, and its approver then sees what changed', async ({
  employee,
  signIn,
  newDevice,
}) => {
  const fields = await employee.claimFields([
    { amount: 150, overReason: 'Dinner with the client' },
    { category: 'other', amount: 30, description: 'Umbrella' },
  ]);
  const claim = await employee.submit('expense', fields);
  const page = await signIn('manager', reviewPath(claim));
  await expect(section(page, 'Over standard')).toContainText(
    'CNY 150.00 that day is CNY 50.00 over the limit of CNY 100.00.',
  );
  await expect(section(page, 'Over standard')).toContainText('Dinner with the client');
  await expectAccessible(page);
  await commentBox(page).fill('Claim your own share only');
  await button(page, 'Return').click();
  await expect(emptyInbox(page)).toBeVisible();

  const own = await signIn('employee', pathOf(claim), await newDevice());
  await expect(own.getByRole('alert').first()).toHaveText(
    /Returned by Zhou Min 周敏\s*Claim your own share only/,
  );
  await expect(button(own, 'Edit and resubmit')).toBeVisible();

  const [taxi] = (await employee.claimFields([{ category: 'transport', amount: 45, description: 'Taxi' }]))
    .lines;
  const lines = [{ ...fields.lines[0], amount: 75 }, taxi];
  await employee.act(
    await employee.save('expense', { title: 'March, corrected', lines }, await employee.reload(claim)),
    'submit',
  );

  await button(page, 'Refresh').click();
  await button(page, /March, corrected/).click();
  const changes = section(page, 'Changed since it was returned');
  await expect(changes).toContainText('Claim your own share only');
  await expect(section(page, 'Title changed from March expenses to March, corrected')).toBeVisible();
  await expect(section(page, 'Amount changed from CNY 150.00 to CNY 75.00')).toBeVisible();
  await expect(changes).toContainText(/Added\s*CNY\s45\.00 · Taxi/);
  await expect(changes).toContainText(/Removed\s*CNY\s30\.00 · Umbrella/);
  await expect(button(page, 'Approve')).toBeEnabled();
  await expectAccessible(page);
});

test('a comment that was typed but never sent is not offered in the next round', async ({
  company,
  employee,
  trip,
  signIn,
}) => {
  const page = await signIn('manager', reviewPath(trip));
  await commentBox(page).fill('Far too expensive');
  await stored(page, 'Far too expensive');
  const returned = await (await company.as('manager')).act(trip, 'return', 'Check the estimate');
  await employee.act(
    await employee.save('trip', await employee.tripFields({ estimatedTotal: 900 }), returned),
    'submit',
  );

  await page.reload();
  await button(page, 'I’ve read it again').click();
  await expect(commentBox(page)).toHaveValue('');
  await button(page, 'Approve').click();
  await expect(emptyInbox(page)).toBeVisible();
  expect((await employee.reload(trip)).timeline.at(-1)).toMatchObject({ action: 'approve', comment: null });
});

test('a request that moves to a stand-in says so in its timeline, and its former approver loses it', async ({
  company,
  trip,
  signIn,
  newDevice,
}) => {
  const page = await signIn('manager', reviewPath(trip));
  await expect(button(page, 'Approve')).toBeEnabled();
  await whileSending(page, 'approve', () =>
    company.import({ employees: `code,manager\n${codes.employee},${codes.hr}` }),
  );
  await button(page, 'Approve').click();
  await expect(page.getByText('This request is no longer waiting for you.')).toBeVisible();
  await expect(page.getByText('Visit the Beijing distributor')).toHaveCount(0);

  await company.import({ employees: `code,active\n${codes.hr},false` });
  const own = await signIn('employee', pathOf(trip), await newDevice());
  await expect(section(own, 'Timeline').getByRole('listitem')).toHaveText([
    /Chen Lu 陈露 submitted/,
    /Moved from Zhou Min 周敏 to Tang Yu 唐雨/,
    /Moved from Tang Yu 唐雨 to Gao Yuan 高远/,
    /Gao Yuan 高远\s*Step 1 · Manager \(stand-in\)\s*Waiting since/,
    /Department head: skipped\s*Only needed for CNY\s10,000\.00 or more/,
    /(Xu Lan 许兰 or He Ping 何平|He Ping 何平 or Xu Lan 许兰)\s*Step 2 · Finance/,
  ]);
});

test('the link in an approver’s mail opens that request after signing in', async ({
  company,
  trip,
  page,
}) => {
  const [mail] = await company.mailTo('manager');
  await page.goto(/https?:\/\/\S+/.exec(mail.text)![0]);
  await page.getByLabel('Email', { exact: true }).fill(company.email('manager'));
  await page.getByLabel('Password', { exact: true }).fill(company.password);
  await button(page, 'Sign in').click();

  await expect(page.getByText(trip.number)).toBeVisible();
  await button(page, 'Approve').click();
  await expect(emptyInbox(page)).toBeVisible();
});

test('receipts open full-screen, zoom, and page through the whole claim', async ({
  company,
  employee,
  signIn,
  context,
}) => {
  const pdf = (await employee.tryUpload(Buffer.from(blankPdf()))).body.id;
  const photo = await employee.receipt();
  const claim = await employee.submitClaim([
    { receiptFileIds: [photo] },
    { category: 'transport', receiptFileIds: [pdf] },
  ]);
  const fetched: string[] = [];
  context.on('request', (request) => fetched.push(request.url().replace(company.url, '')));
  const page = await signIn('manager', reviewPath(claim));
  await expect
    .poll(() => fetched.filter((path) => path.startsWith('/files')).sort())
    .toEqual([photo, pdf].map((id) => `/files/${id}?page=1&size=thumb`).sort());

  await button(page, 'Open file 1 of 1').first().click();
  const viewer = page.getByRole('dialog');
  const picture = viewer.getByRole('img', { name: /Expense 1 · Meals/ });
  await expect(viewer.getByRole('progressbar')).toHaveCount(0);
  await expect(viewer).toContainText('1 of 2');
  const width = async () => Math.round((await picture.boundingBox())!.width);
  const fitted = await width();
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBe(Math.round(fitted * 1.6));
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 100);
  await expect.poll(width).toBe(fitted);
  await page.mouse.dblclick(195, 400, { delay: 30 });
  await expect.poll(width).toBeGreaterThan(fitted * 2);
  await expectAccessible(page);

  await button(page, 'Next').click();
  await expect(viewer).toContainText('Expense 2 · Transport');
  await expect.poll(() => fetched).toContain(`/files/${pdf}?page=1`);
  const download = page.waitForEvent('download');
  await button(page, 'Save the original').click();
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  await page.keyboard.press('Escape');
  await expect(viewer).toHaveCount(0);
});

test('offline after a cold start, the inbox and an unopened request can be read but not decided', async ({
  employee,
  signIn,
  context,
}) => {
  const claim = await employee.submitClaim();
  const page = await signIn('manager', '/approvals');
  await synced(page, ['request', claim.id]);
  await shellCached(page);
  await context.setOffline(true);
  await page.reload();

  await button(page, /March expenses/).click();
  await expect(section(page, 'Expenses (1)')).toContainText('CNY 60.00');
  await commentBox(page).fill('Read on the train');
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  for (const name of ['Approve', 'Return', 'Reject']) await expect(button(page, name)).toBeDisabled();

  await context.setOffline(false);
  await expect(button(page, 'Approve')).toBeEnabled();
  await expect(commentBox(page)).toHaveValue('Read on the train');
});
