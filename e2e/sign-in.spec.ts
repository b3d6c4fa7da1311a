import type { Page } from '@playwright/test';
import { expect, expectAccessible, shellCached, test } from './support/fixtures';
import { button, rulesSynced } from './support/forms';
import { expectFocusHeld, press, type } from './support/keyboard';

const home = (page: Page) => page.getByRole('heading', { name: 'Hello, Chen Lu 陈露' });

async function tryPassword(page: Page, email: string, password: string) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await Promise.all([page.waitForResponse('**/auth/login'), button(page, 'Sign in').click()]);
}

async function askForCode(page: Page, company, link: string) {
  await button(page, link).click();
  await page.getByLabel('Email', { exact: true }).fill(company.email('employee'));
  await expectAccessible(page);
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Code', { exact: true })).toBeFocused();
  // The server answers before it sends, so that the wait does not tell which addresses it knows.
  await expect.poll(() => company.mailTo('employee')).not.toEqual([]);
  return /\b\d{6}\b/.exec((await company.mailTo('employee')).at(-1).text)![0];
}

async function resetPassword(page: Page, company, newPassword: string) {
  await page.getByLabel('Code', { exact: true }).fill(await askForCode(page, company, 'Forgot password'));
  await page.getByLabel('New password').fill(newPassword);
  await button(page, 'Set password and sign in').click();
}

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

test('acceptance 11: after Forgot password with the emailed code, the new password works and the old one fails', async ({
  page,
  company,
}) => {
  await page.goto('/');
  await resetPassword(page, company, 'lettersonly');
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters, with a letter and a digit');
  await expectAccessible(page);
  await page.getByLabel('New password').fill('a-new-one-42');
  await page.keyboard.press('Enter');
  await expect(home(page)).toBeVisible();
  await signOut(page);

  await tryPassword(page, company.email('employee'), company.password);
  await expect(page.getByRole('alert')).toContainText('Wrong email or password.');
  await tryPassword(page, company.email('employee'), 'a-new-one-42');
  await expect(home(page)).toBeVisible();
});

test('five wrong passwords lock out the right one too, until a reset', async ({ page, company }) => {
  await page.goto('/');
  for (let attempt = 1; attempt <= 5; attempt++)
    await tryPassword(page, company.email('employee'), `wrong-${attempt}`);
  await tryPassword(page, company.email('employee'), company.password);
  await expect(page.getByRole('alert')).toContainText(
    /Locked after too many failed attempts\. Try again in 1[45] minutes/,
  );

  await resetPassword(page, company, 'a-new-one-42');
  await expect(home(page)).toBeVisible();
});

test('a spent code is shown as expired, and a new one is offered after 60 seconds', async ({
  page,
  company,
}) => {
  await page.clock.install();
  await page.goto('/');
  const code = await askForCode(page, company, 'Sign in with an emailed code');
  await company.nobody.ok('POST', '/auth/code/verify', { email: company.email('employee'), code });
  await page.getByLabel('Code', { exact: true }).fill(code);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('This code has expired. Ask for a new one.');
  await expectAccessible(page);

  await expect(page.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();
  await page.clock.fastForward(60_000);
  await expect(button(page, 'Send a new code')).toBeEnabled();
});

test('a link from a mail asks for sign-in, then opens its request, with Home behind it', async ({
  page,
  company,
}) => {
  const trip = await (await company.as('employee')).submitTrip();
  await page.goto(`/app/approvals/trips/${trip.id}`);
  await tryPassword(page, company.email('manager'), company.password);
  await expect(button(page, 'Approve')).toBeVisible();
  await expect(page).toHaveURL(`/app/approvals/trips/${trip.id}`);
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Approvals, 1 pending' }).click();
  await expect(page).toHaveURL('/app/approvals');
  await expect(page.getByText('Chen Lu 陈露').first()).toBeVisible();
});

test('no script can read the session', async ({ page, context, company }) => {
  await page.goto('/');
  await tryPassword(page, company.email('employee'), company.password);
  await expect(home(page)).toBeVisible();
  const cookies = await context.cookies();
  expect(cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  expect(await page.evaluate(() => document.cookie + JSON.stringify(localStorage))).not.toContain(
    cookies[0].value,
  );
});

test('signing out while offline ends the session as soon as the server is back', async ({
  page,
  context,
  signIn,
}) => {
  await signIn('employee');
  await expect(home(page)).toBeVisible();
  await shellCached(page);
  await context.setOffline(true);
  await signOut(page);
  await context.setOffline(false);
  await expect
    .poll(async () => (await page.request.get('/me', { headers: { 'x-session': 'cookie' } })).status())
    .toBe(401);
  await page.goto('/app/trips');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('another tab does not stay on a user who has signed out', async ({ page, context, signIn }) => {
  await signIn('employee');
  const other = await context.newPage();
  await other.goto('/app/');
  await expect(home(other)).toBeVisible();
  await signOut(page);
  await expect(button(other, 'Sign in')).toBeVisible();
});

test('sign-in, Home and Profile are accessible, and the language chosen at sign-in reaches the account', async ({
  page,
  company,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: '中文' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
  await expectAccessible(page);
  await page.getByLabel('邮箱', { exact: true }).fill(company.email('manager'));
  await page.getByLabel('密码', { exact: true }).fill(company.password);
  await button(page, '登录').click();
  await expect(button(page, '审批')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: '我的' }).click();
  await expect(page.getByRole('switch', { name: '邮件通知' })).toBeChecked();
  await expectAccessible(page);

  const manager = await company.as('manager');
  await expect.poll(async () => (await manager.get('/me')).employee.language).toBe('zh');
  expect(
    await page.evaluate(() =>
      [...document.fonts].some((font) => font.unicodeRange.includes('3000') && font.status === 'loaded'),
    ),
  ).toBe(true);
});

test('with the keyboard open on a small phone, the field being typed in and then a refusal are in view', async ({
  page,
  company,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/');
  const code = await askForCode(page, company, 'Forgot password');
  await page.getByLabel('Code', { exact: true }).fill(code === '000000' ? '000001' : '000000');
  await page.getByLabel('New password').fill('a-new-one-42');
  await page.setViewportSize({ width: 360, height: 200 });
  await expect(page.getByLabel('New password')).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Set password and sign in').click();
  await expect(page.getByText(/^Wrong code/)).toBeInViewport({ ratio: 1 });
});

test('signing in, changing a setting and signing out work by keyboard alone', async ({ page, company }) => {
  await page.goto('/');
  await type(page.getByLabel('Email', { exact: true }), `${company.email('employee')}\n`);
  await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
  await page.keyboard.type(`${company.password}\n`);
  await press(page.getByRole('tab', { name: 'Profile' }));
  await press(page.getByRole('switch', { name: 'Email notifications' }), 'Space');
  const employee = await company.as('employee');
  await expect.poll(async () => (await employee.get('/me')).employee.notifyByEmail).toBe(false);
  await press(button(page, 'Sign out'));
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('signing out with an unsent draft asks first', async ({ page, context, signIn }) => {
  await signIn('employee', '/trips/form');
  await shellCached(page);
  await rulesSynced(page);
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Purpose' }).fill('Not sent yet');
  await button(page, 'Save draft').click();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await page.goto('/app/profile');
  await expectFocusHeld(button(page, 'Sign out'));
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
});

test('an unknown address says so, and leads on', async ({ page, signIn }) => {
  await signIn('employee', '/no/such/page');
  await expect(page.getByText('Page not found')).toBeVisible();
  await expectAccessible(page);
  await press(button(page, 'Go to Home'));
  await expect(home(page)).toBeVisible();
});
