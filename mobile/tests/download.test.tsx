import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { pathOf } from '../../server/tests/support/client';
import { launchAs, newCompany } from './support/app';
import { pathOfUri } from './support/device/file-system';
import { device } from './support/device/state';
import { press } from './support/steps';

test('a trip’s PDF goes to the share sheet under its number, and a refusal is put in words', async () => {
  const company = await newCompany();
  const trip = await (await company.as('employee')).submitTrip();
  await launchAs(company, 'employee', pathOf(trip));
  const problem = { status: 429, code: 'tooManyRequests', title: 'Too many', errors: [] };
  device.intercept = async ({ path }, send) =>
    path.includes('/pdf') ? new Response(JSON.stringify(problem), { status: 429 }) : send();
  await press('Save as PDF');
  await screen.findByText('Too many attempts. Try again in a minute.');
  expect(shareAsync).not.toHaveBeenCalled();

  device.intercept = null;
  // The printer's first start can outlast the app's patience on a busy machine.
  await (await company.as('employee')).get(`${pathOf(trip)}/pdf`);
  await press('Save as PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 120_000 });
  const [[uri]] = jest.mocked(shareAsync).mock.calls;
  expect(uri).toMatch(new RegExp(`/cache/downloads/${trip.number}\\.pdf$`));
  expect(readFileSync(pathOfUri(uri), 'latin1')).toMatch(/^%PDF-[^]*%%EOF\n$/);
});
