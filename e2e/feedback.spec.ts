import type { Locator, Page } from '@playwright/test';
import { pathOf } from '../server/tests/support/client';
import { payslips } from '../server/tests/support/sample-figures';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, select, stored } from './support/forms';

async function expectBetween(toast: Locator, title: Locator, bar: Locator) {
  await expect(toast).toBeVisible();
  await expect(async () => {
    const { y, height } = (await toast.locator('../..').boundingBox())!;
    const heading = (await title.boundingBox())!;
    expect(y).toBeGreaterThan(heading.y + heading.height);
    expect(y + height).toBeLessThan((await bar.boundingBox())!.y);
  }).toPass({ timeout: 3_000 });
}

test('a toast covers neither the title, nor the actions, nor the tabs', async ({ company, signIn }) => {
  const employee = await company.as('employee');
  const [trip, claim] = [await employee.submitTrip(), await employee.submitClaim()];
  const page = await signIn('manager', '/approvals');
  await button(page, /Trip · Beijing/).click();
  const title = page.getByRole('heading', { level: 1 });
  await button(page, 'Approve').click();
  await expectBetween(page.getByText(`${trip.number} approved`), title, field(page, 'Comment'));
  await button(page, 'Approve').click();
  await expectBetween(page.getByText(`${claim.number} approved`), title, page.getByRole('navigation'));
});

test('news of a request offers to open it', async ({ page, company, signIn }) => {
  const trip = await (await company.as('employee')).submitTrip();
  await page.clock.install();
  await signIn('employee', '/trips');
  await stored(page, '"deliveredIds":[');
  await (await company.as('manager')).act(trip, 'return', 'Which customer?');
  await page.clock.fastForward(15_000);
  await button(page, 'Open').click();
  await expect(page).toHaveURL(`/app${pathOf(trip)}`);
});

test('a decision that failed for want of a connection stops saying so when it is back', async ({
  company,
  signIn,
}) => {
  const trip = await (await company.as('employee')).submitTrip();
  const page = await signIn('manager', `/approvals${pathOf(trip)}`);
  await expect(button(page, 'Approve')).toBeEnabled();
  await page.route('**', (route) => route.abort());
  await button(page, 'Approve').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.unroute('**');
  await expect(button(page, 'Approve')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a refresh that failed is tried again, and its banner leaves', async ({ page, company, signIn }) => {
  await company.import({ payslips });
  await page.clock.install();
  await signIn('employee', '/payslips');
  await expect(button(page, /May 2024/)).toBeVisible();
  await page.route('**/payslips', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await button(page, 'Refresh').click();
  await expect(page.getByText('This may be out of date')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(page.getByText('This may be out of date')).toHaveCount(0);
});

test('a language that the account did not take is named, and can be sent again', async ({
  company,
  signIn,
}) => {
  const employee = await company.as('employee');
  const language = async () => (await employee.get('/me')).employee.language;
  const page = await signIn('employee', '/profile');
  await stored(page, '"unsent":false');
  await page.route('**/me', (route) =>
    route.request().method() === 'PATCH' ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await page.getByRole('radio', { name: '中文' }).click();
  await expect(page.getByText('语言未能保存到你的账号')).toBeVisible();
  expect(await language()).toBe('en');
  await page.unroute('**/me');
  await button(page, '重试').click();
  await expect.poll(language).toBe('zh');
  await expectAccessible(page);
});

/** Two taps 150 ms apart by their own clocks, however long the page takes over the first. */
const doubleTaps = {
  async finger(page: Page, x: number, y: number, between: () => Promise<void>) {
    const session = await page.context().newCDPSession(page);
    const start = Date.now() / 1000;
    for (const delay of [0, 0.15]) {
      const timestamp = start + delay;
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ x, y }],
        timestamp,
      });
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: timestamp + 0.05,
      });
      if (delay === 0) await between();
    }
  },
  async mouse(page: Page, x: number, y: number, between: () => Promise<void>) {
    await page.mouse.click(x, y);
    await between();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
  },
};

for (const [pointer, tapTwice] of Object.entries(doubleTaps)) {
  test(`a double tap with a ${pointer} does one thing, whatever comes to lie under it`, async ({
    signIn,
  }) => {
    async function doubleTap(control: Locator, result: Locator) {
      await control.click({ trial: true });
      const { x, y, width, height } = (await control.boundingBox())!;
      await tapTwice(control.page(), x + width / 2, y + height / 2, () => expect(result).toBeVisible());
      await control.page().evaluate(() => new Promise((settled) => setTimeout(settled, 500)));
      await expect(result).toBeVisible();
    }
    const page = await signIn('employee');
    await button(page, 'Travel').click();
    await button(page, 'New trip request').click();

    await doubleTap(field(page, 'Start date'), page.getByRole('dialog'));
    await page.keyboard.press('Escape');
    await expect(field(page, 'Start date')).toHaveValue('');
    await doubleTap(select(page, 'Transport class'), page.getByRole('listbox'));
    await page.keyboard.press('Escape');
    await doubleTap(button(page, 'Back'), page.getByRole('heading', { name: 'Travel' }));
  });
}
