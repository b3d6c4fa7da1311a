import { devices } from '@playwright/test';
import { expect, expectAccessible, shellCached, test } from './support/fixtures';
import { button } from './support/forms';

const home = (page) => page.getByRole('heading', { name: /^Hello/ });

test('Home keeps an address that opens offline, and the browser’s back and forward follow the screens', async ({
  page,
  context,
  signIn,
}) => {
  await signIn('employee', '/sign-in');
  await expect(home(page)).toBeVisible();
  await page.goto('/app/trips');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/');
  await button(page, 'Expenses').click();
  await expect(page).toHaveURL('/app/claims');
  await page.goBack();
  await expect(home(page)).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('heading', { name: 'Expenses', exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/');
  await shellCached(page);
  await context.setOffline(true);
  await page.reload();
  await expect(home(page)).toBeVisible();
});

test('a browser that has cleared the site’s storage but kept its cookie stays signed in', async ({
  page,
  signIn,
}) => {
  await signIn('employee');
  await expect(home(page)).toBeVisible();
  await page.goto('/health');
  await page.evaluate(() => localStorage.clear());
  await page.goto('/app/');
  await expect(home(page)).toBeVisible();
});

test('a sign-out that the server has not heard of is not undone by the cookie', async ({ page, signIn }) => {
  await page.route('**/auth/logout', (route) => route.abort());
  await signIn('employee', '/profile');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test.describe('on an iPhone', () => {
  test.use({ userAgent: devices['iPhone 15'].userAgent });

  test('a link from mail offers the app, until the offer is closed', async ({ page, company, signIn }) => {
    const trip = await (await company.as('employee')).submitTrip();
    const path = `approvals/trips/${trip.id}`;
    await signIn('manager');
    await expect(home(page)).toBeVisible();
    await expect(button(page, 'Open in the app')).toBeHidden();

    await page.goto(`/app/${path}`);
    await expect(button(page, 'Approve')).toBeInViewport();
    await expectAccessible(page);
    // Chromium here has no app to hand the link to, so it is caught as it leaves the page.
    await page.evaluate(() =>
      (window as any).navigation.addEventListener('navigate', (event) => {
        document.title = event.destination.url;
        event.preventDefault();
      }),
    );
    await button(page, 'Open in the app').click();
    await expect(page).toHaveTitle(`expenseapproval://${path}`);

    await button(page, 'Stay in the browser').click();
    await page.goto('/health');
    await page.goto(`/app/${path}`);
    await expect(button(page, 'Approve')).toBeVisible();
    await expect(button(page, 'Open in the app')).toBeHidden();
  });
});
