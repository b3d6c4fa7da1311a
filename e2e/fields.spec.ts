import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, textsOf } from './support/forms';

test('a date can be typed, or tapped in the calendar, and an impossible one is named', async ({
  page,
  signIn,
}) => {
  await signIn('employee', '/trips/form');
  const start = page.getByRole('textbox', { name: 'Start date' });
  await start.fill('2027-02-30');
  await start.blur();
  await expect(page.getByText('Enter a date such as 2027-03-01')).toBeVisible();
  await expect(start).toHaveValue('2027-02-30');

  await start.fill('2027/3/1');
  await start.blur();
  await expect(start).toHaveValue('2027-03-01');

  await start.click();
  await page.getByTestId('react-native-paper-dates-day-2027-2-15').click();
  await expect(start).toHaveValue('2027-03-15');
});

test('both kinds of list can be worked by keyboard, and are accessible while open', async ({
  page,
  signIn,
}) => {
  await signIn('employee', '/trips/form');
  const destination = page.getByRole('combobox', { name: 'Destination' });
  await destination.press('Enter');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('西安');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(destination).toContainText("Xi'an");

  const transport = page.getByRole('combobox', { name: 'Transport class' });
  await transport.press('Enter');
  await expect(page.getByRole('option')).toHaveCount(8);
  await expectAccessible(page);
  await page.getByRole('option', { name: 'Air, economy' }).press('Enter');
  await expect(transport).toContainText('Air, economy');
});

test('the list of years opens at the year that is shown', async ({ signIn }) => {
  const page = await signIn('employee', '/trips/form');
  await field(page, 'Start date').fill('2027-03-01');
  await field(page, 'Start date').click();
  await button(page, 'March 2027').click();
  await expect(button(page, '2027')).toBeInViewport();
  await button(page, '2028').click();
  await page.getByTestId('react-native-paper-dates-day-2028-2-15').click();
  await expect(field(page, 'Start date')).toHaveValue('2028-03-15');
});

test.describe('in Chinese', () => {
  test.use({ language: 'zh' });

  test('the calendar’s heading puts the year first, and follows the month', async ({ signIn }) => {
    const page = await signIn('employee', '/trips/form');
    const start = field(page, textsOf('requests').zh.fields.startDate);
    await start.fill('2027-01-15');
    await start.click();
    await expect(page.getByText('2027年1月')).toBeVisible();
    await expect(page.getByText('一月 2027')).toHaveCSS('opacity', '0');
    await page.getByTestId('react-native-paper-dates-prev-month').click();
    await expect(page.getByText('2026年12月')).toBeVisible();
    await expectAccessible(page);
  });
});
