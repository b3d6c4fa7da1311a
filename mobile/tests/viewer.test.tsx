import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { existsSync, readFileSync } from 'node:fs';
import { pathOf } from '../../server/tests/support/client';
import { launchAs, newCompany } from './support/app';
import { pathOfUri } from './support/device/file-system';
import { press } from './support/steps';
import { blankPdf } from '../../server/tests/support/documents';

const pdf = Buffer.from(blankPdf());

async function bytesAt({ uri, headers }) {
  const answer = await fetch(uri, { headers });
  expect(answer.status).toBe(200);
  return Buffer.from(await answer.arrayBuffer());
}

test('an approver’s phone gets a receipt small first, then whole, and a PDF as a picture with its original', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  const photo = await employee.receipt();
  const claim = await employee.submitClaim([
    { receiptFileIds: [photo, (await employee.tryUpload(pdf)).body.id] },
  ]);
  await launchAs(company, 'manager', `/approvals${pathOf(claim)}`);
  const sources = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source);
  await waitFor(() => expect(sources()).toHaveLength(2));

  await press('Open file 1 of 2');
  await waitFor(() => expect(sources()).toHaveLength(3));
  const [small, , whole] = await Promise.all(sources().map(bytesAt));
  expect(whole).toEqual(await employee.get(`/files/${photo}`));
  expect(small.length).toBeLessThan(whole.length);
  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.cachePolicy)).toEqual([
    'memory',
    'memory',
    'memory',
  ]);
  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();

  await press('Next');
  await waitFor(() => expect(sources()[2]?.uri).toContain(claim.lines[0].receiptFileIds[1]));
  expect((await bytesAt(sources()[2])).subarray(0, 2)).toEqual(Buffer.from([0xff, 0xd8]));
  await press('Save the original');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const copy = pathOfUri(jest.mocked(shareAsync).mock.calls[0][0]);
  expect(readFileSync(copy)).toEqual(pdf);

  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share is in progress'));
  await press('Save the original');
  await screen.findByText(/This file couldn’t be opened/);
  await press('Close');
  expect(existsSync(copy)).toBe(false);
});
