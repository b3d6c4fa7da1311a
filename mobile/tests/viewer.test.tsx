import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { startActivityAsync } from 'expo-intent-launcher';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { pathOf } from '../../server/tests/support/client';
import { launchAs, newCompany } from './support/app';
import { File } from './support/device/file-system';
import { press } from './support/steps';
import { blankPdf } from '../../server/tests/support/documents';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));

const pdf = Buffer.from(blankPdf());

async function bytesAt({ uri, headers }) {
  const answer = await fetch(uri, { headers });
  expect(answer.status).toBe(200);
  return Buffer.from(await answer.arrayBuffer());
}

Object.defineProperty(File.prototype, 'contentUri', {
  get() {
    return `content://${this.path}`;
  },
});
Object.assign(File, {
  downloadFileAsync: async (uri, target, { headers }) =>
    writeFileSync(target.path, await bytesAt({ uri, headers })),
});

test('an approver’s phone gets a receipt small first, then whole, and a PDF in its platform’s viewer', async () => {
  const company = await newCompany();
  const employee = await company.as('employee');
  const photo = await employee.receipt();
  const claim = await employee.submitClaim([
    { receiptFileIds: [photo, (await employee.tryUpload(pdf)).body.id] },
  ]);
  await launchAs(company, 'manager', `/approvals${pathOf(claim)}`);
  const sources = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source);
  await waitFor(() => expect(sources()).toHaveLength(1));

  await press('Open file 1 of 2');
  await waitFor(() => expect(sources()).toHaveLength(2));
  const [small, whole] = await Promise.all(sources().map(bytesAt));
  expect(whole).toEqual(await employee.get(`/files/${photo}`));
  expect(small.length).toBeLessThan(whole.length);
  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.cachePolicy)).toEqual([
    'memory',
    'memory',
  ]);
  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();

  await press('Next');
  if (Platform.OS === 'ios') {
    expect(await bytesAt((await screen.findByLabelText('PDF')).props.source)).toEqual(pdf);
    return;
  }
  await press('Open PDF');
  await waitFor(() => expect(startActivityAsync).toHaveBeenCalled());
  const copy = jest.mocked(startActivityAsync).mock.calls[0][1]!.data!.replace('content://', '');
  expect(readFileSync(copy)).toEqual(pdf);

  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await press('Open PDF');
  await screen.findByText('No app on this phone can show a PDF. Install one, then try again.');
  await press('Close');
  expect(existsSync(copy)).toBe(false);
});
