import { consecutiveDays } from '../core/src/calendar';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, finish, select, textsOf } from './support/forms';

const sheets = {
  standards: [
    'grade,cityTier,category,limitAmount,unit',
    ...[1, 2, 3].map((tier) => `G3,${tier},entertainment,300,perPerson`),
  ].join('\n'),
  // The line's date is further back than the rates that a device keeps.
  'exchange-rates': [
    'currency,from,rate',
    'SGD,2026-02-01,5.45',
    ...consecutiveDays('2026-04-01', 60).map((day) => `SGD,${day},5.6`),
  ].join('\n'),
};

test.use({ language: 'zh' });

const [{ action }, rates, { fields }] = ['vocabulary', 'rates', 'requests'].map((area) => textsOf(area).zh);

test("a foreign dinner takes the company's rate, then a typed one, then the card's charge", async ({
  company,
  signIn,
}) => {
  await company.import(sheets);
  const employee = await company.as('employee');
  const dinner = {
    category: 'entertainment',
    date: '2026-03-02',
    amount: 200,
    currency: 'SGD',
    description: '',
  };
  const draft = await employee.save('expense', await employee.claimFields([dinner]));
  const page = await signIn('employee', `/claims/form?id=${draft.id}`);
  const rate = field(page, fields.fxRate);
  await expect(rate).toHaveValue('5.45');
  await expect(page.getByText(/1,090\.00/).first()).toBeVisible();

  await rate.fill('8.5');
  await expect(page.getByText(/8\.5.*5%/).first()).toBeVisible();
  await field(page, fields.attendees).fill('3');
  await expect(page.getByText(/1,700\.00.*900\.00/)).toBeVisible();
  await expectAccessible(page);

  await button(page, rates.enterCharged).click();
  await field(page, fields.chargedAmount).fill('1,101.37');
  await field(page, fields.attendees).fill('4');
  await field(page, rates.guests).fill('Ms Wu of Acme');
  await finish(page, action.submit);
  await expect(page.getByText(rates.charged, { exact: true })).toBeVisible();
  expect(await employee.reload(draft)).toMatchObject({ status: 'pending', total: 1101.37, notices: [] });

  await page.goto(page.url().replace(/claims.*/, 'trips/form'));
  await select(page, fields.destinationCityId).click();
  await page.keyboard.type('北京市');
  await expect(page.getByRole('option').first()).toContainText('Beijing');
});
