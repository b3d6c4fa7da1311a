import { expect, test } from './support/fixtures';
import { attach, button, choose, field, finish, textsOf } from './support/forms';

const [common, forms, receipts, requests, vocabulary] = [
  'common',
  'forms',
  'receipts',
  'requests',
  'vocabulary',
].map(textsOf);

/** With the hotel's two, twelve receipts. Meals come to 326 against 300, and only the 2nd is over its 100. */
const expenses = [
  ['meal', 1, '40'],
  ['meal', 1, '50'],
  ['transport', 1, '553'],
  ['transport', 2, '20', 'USD'],
  ['other', 2, '10', 'USD'],
  ['transport', 3, '553'],
  ['meal', 3, '30'],
  ['meal', 3, '46'],
  ['meal', 2, '60'],
  ['meal', 2, '100'],
] as const;

test.use({ language: 'zh' });

test('a three-day trip with twelve receipts in two currencies is returned once and then approved', async ({
  page,
  signIn,
  company,
}) => {
  test.slow();
  const employee = await company.as('employee');
  const { fields, actions } = requests.zh;
  const words = vocabulary.zh;
  let drawn = 0;
  async function addReceipts(count) {
    const buffers = await Promise.all(
      Array.from({ length: count }, () => employee.drawReceipt(`No. ${++drawn}`)),
    );
    await attach(
      page,
      receipts.zh.source.library,
      buffers.map((buffer) => ({ buffer, mimeType: 'image/jpeg' })),
    );
    await expect(page.getByRole('button', { name: /^查看第/ })).toHaveCount(count);
  }

  await signIn('employee', '/trips');
  await button(page, requests.zh.trip.add).last().click();
  await choose(page, fields.destinationCityId, '北京');
  await field(page, fields.purpose).fill('Trade fair 展会');
  await field(page, fields.startDate).fill('2027-03-01');
  await field(page, fields.endDate).fill('2027-03-03');
  await choose(page, fields.transportClass, words.transportClass.railSecond);
  await field(page, fields.hotelRate).fill('550');
  await field(page, fields.reasons.hotel).fill('客户指定酒店');
  await field(page, fields.estimatedTotal).fill('3000');
  await company.approveFully(await employee.get(`/trips/${await finish(page, words.action.submit)}`));

  await page.reload();
  await button(page, actions.claim).click();
  await expect(field(page, fields.nights)).toHaveValue('2');
  await field(page, fields.amount).fill('1,100');
  await button(page, /沿用出差申请的理由/).click();
  await addReceipts(2);
  for (const [category, day, amount, currency] of expenses) {
    await button(page, forms.zh.claim.addLine).click();
    await choose(page, fields.category, words.category[category]);
    await field(page, fields.date).fill(`2027-03-0${day}`);
    await field(page, fields.amount).fill(amount);
    if (currency) await choose(page, fields.currency, currency);
    if (currency && category === 'transport') await field(page, fields.fxRate).fill('7.2');
    if (currency) await expect(field(page, fields.fxRate)).toHaveValue('7.2');
    await addReceipts(1);
  }
  await field(page, fields.overReason).fill('Dinner with the client');
  await expect(button(page, words.action.submit)).toBeDisabled();
  await button(page, /将此理由用于其余 1 笔/).click();
  await button(page, common.zh.done).click();
  const path = `/claims/${await finish(page, words.action.submit)}`;
  const submitted = await employee.get(path);
  expect(submitted.total).toBe(2748);
  expect(submitted.files).toHaveLength(12);

  await (await company.as('manager')).act(submitted, 'return', 'The first lunch was 35');
  await page.reload();
  await button(page, actions.editReturned).click();
  await expect(field(page, fields.title)).toBeVisible();
  await expect(page.getByText('The first lunch was 35').last()).toBeInViewport();
  await button(page, /^2\. /).click();
  await field(page, fields.amount).fill('35');
  await finish(page, words.action.submit);
  expect(await company.approveFully(await employee.get(path))).toMatchObject({
    status: 'approved',
    round: 2,
    total: 2743,
  });
});
