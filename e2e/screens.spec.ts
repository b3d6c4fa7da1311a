import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { pathOf } from '../server/tests/support/client';
import { codes } from '../server/tests/support/sample-company';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, select, textsOf } from './support/forms';

const [approvals, requests, vocabulary] = ['approvals', 'requests', 'vocabulary'].map(textsOf);

test.use({ viewport: { width: 360, height: 640 } });

const longWord = 'Donaudampfschifffahrtsgesellschaftskapitaensanwaerterin';
const longText = `${longWord} 年度经销商大会及工厂验收测试`;

/** What reaches past the screen's sides. A row of chips is meant to, and scrolls. */
function overflowing(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('body *')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isChips =
          element.closest('[role=radiogroup]') || element.querySelector(':scope > [role=radiogroup]');
        return (left < -1 || right > document.body.clientWidth + 1) && !isChips;
      })
      .map((element) => element.outerHTML.slice(0, 200)),
  );
}

async function longestRequests(company) {
  await company.import({
    employees: `code,name\n${codes.employee},${longText}\n${codes.manager},${longText}`,
  });
  const employee = await company.as('employee');
  const line = {
    amount: 98_765_432.1,
    currency: 'USD',
    fxRate: 7.2345,
    description: longText,
    overReason: longText,
  };
  return {
    trip: await employee.submitTrip({
      destinationCityId: null,
      destinationName: longText,
      purpose: longText,
      hotelRate: 12_000,
      estimatedTotal: 123_456_789.5,
      reasons: { hotel: longText },
    }),
    claim: await employee.submitClaim([line], { title: longText }),
    leave: await employee.submitLeave({ reason: longText }),
  };
}

for (const language of ['en', 'zh'] as const) {
  test.describe(language, () => {
    test.use({ language });
    const { action } = vocabulary[language];
    const { fields } = requests[language];

    async function expectFits(page: Page, path: string) {
      await page.goto(`/app${path}`);
      await expect(page.getByText(longWord).first()).toBeVisible();
      expect(await overflowing(page), path).toEqual([]);
    }

    async function expectDialogFits(opener) {
      await opener.click();
      await expect(opener.page().getByRole('dialog')).toBeVisible();
      expect(await overflowing(opener.page())).toEqual([]);
      await opener.page().keyboard.press('Escape');
    }

    test('with the longest names and amounts, an applicant’s screens fit 360 points', async ({
      company,
      signIn,
    }) => {
      const submitted = await longestRequests(company);
      const page = await signIn('employee');
      await expectFits(page, '/');
      for (const request of Object.values(submitted)) {
        const list = pathOf(request).replace(`/${request.id}`, '');
        for (const path of [list, pathOf(request), `${list}/form?copyOf=${request.id}`])
          await expectFits(page, path);
      }

      await expectFits(page, `/trips/form?copyOf=${submitted.trip.id}`);
      await expectDialogFits(select(page, fields.destinationCityId));
      await expectDialogFits(field(page, fields.startDate));
      await expectDialogFits(select(page, fields.transportClass));
    });

    test('with the longest names and amounts, an approver’s screens fit 360 points', async ({
      company,
      signIn,
    }) => {
      const { claim } = await longestRequests(company);
      const page = await signIn('manager');
      await expectFits(page, '/approvals');
      await expectFits(page, `/approvals${pathOf(claim)}`);
      await expectDialogFits(button(page, /^(Open file|查看第)/));
      await field(page, approvals[language].comment).fill(longText);
      await expectDialogFits(button(page, action.reject));
    });
  });
}

test('the leave screens, the calendar and the offline state are accessible', async ({
  company,
  signIn,
  context,
}) => {
  await (await company.as('employee')).submitLeave();
  const page = await signIn('employee', '/leave-requests');
  await expect(page.getByRole('group', { name: 'Annual leave' })).toBeVisible();
  await expectAccessible(page);
  await button(page, /Family visit/).click();
  await expect(page.getByRole('group', { name: 'Timeline' })).toBeVisible();
  await expectAccessible(page);

  await page.goto('/app/leave-requests/form');
  await field(page, 'Start date').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^\w+ \d{4}$/ }).click();
  await expect(button(page, '2028')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('the claims list, empty and full, and a claim’s detail are accessible', async ({ company, signIn }) => {
  const page = await signIn('employee', '/claims');
  await expect(page.getByText('No claims yet')).toBeVisible();
  await expectAccessible(page);

  const { id: tripId } = await company.approvedTrip();
  const lines = [{ amount: 320, overReason: 'Dinner with the client' }, { category: 'entertainment' }];
  await (await company.as('employee')).submitClaim(lines, { tripId });
  await button(page, 'Refresh').click();
  await expect(button(page, /March expenses/)).toContainText('Over standard');
  await expectAccessible(page);
  await button(page, /March expenses/).click();
  await expect(page.getByRole('group', { name: 'Expenses (2)' })).toBeVisible();
  await expectAccessible(page);
});

test('a question, the searched Done tab and a failed load are accessible', async ({ company, signIn }) => {
  const trip = await (await company.as('employee')).submitTrip();
  const page = await signIn('manager', `/approvals${pathOf(trip)}`);
  await field(page, 'Comment').fill('Not this quarter');
  await button(page, 'Reject').click();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await page.getByRole('tab', { name: 'Done' }).click();
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('Chen');
  await expect(button(page, /You rejected this/)).toBeVisible();
  await expectAccessible(page);

  await page.goto(`/app/claims/${randomUUID()}`);
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await expectAccessible(page);
});

test.describe('with a mouse', () => {
  test.use({ isMobile: false, hasTouch: false });

  test('every filter is in view, since a row cannot be swiped', async ({ company, signIn }) => {
    await (await company.as('employee')).submitTrip();
    const page = await signIn('employee', '/trips');
    await expect(page.getByRole('radio', { name: 'Withdrawn' })).toBeInViewport({ ratio: 1 });
  });
});
