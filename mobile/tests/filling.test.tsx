import { screen, waitFor } from '@testing-library/react-native';
import { invoiceXml } from '../../server/tests/support/documents';
import {
  currentPath,
  device,
  launchAs,
  navigate,
  offerFile,
  restartApp,
  setConnected,
  storedText,
} from './support/app';
import { claims, company, employee, setUpSample } from './support/sample';
import { allSaved, press, rulesSynced, type } from './support/steps';

beforeEach(async () => {
  await setUpSample();
  await launchAs(company, 'employee');
  await rulesSynced();
});

afterEach(() => jest.restoreAllMocks());

const readUploads = () => company.control.readReceiptsOf(employee.id);

async function addInvoices(...totals: number[]) {
  await press('Add receipts');
  for (const total of totals) offerFile(Buffer.from(invoiceXml(`INV-2026-${total}`, total)), 'text/xml');
  await press('Files');
  await screen.findByRole('button', { name: `View the receipt of expense ${totals.length}` });
}

test('receipts that are added offline fill in after a restart, with the form closed, around what was typed', async () => {
  await setConnected(false);
  await addInvoices(95, 40);
  expect(screen.getByText('2 receipts will be read when you’re back online')).toBeOnTheScreen();
  await press(/^2\. /);
  await type('Amount', '35');
  await waitFor(() => expect(storedText()).toContain('"amount":"35"'));

  device.connected = true;
  await restartApp();
  await waitFor(async () => expect(await claims()).toHaveLength(1));
  await readUploads();
  const date = '2026-03-05';
  await waitFor(async () =>
    expect(await claims()).toMatchObject([
      {
        title: 'Expenses · 5 Mar 2026',
        lines: [
          { amount: 95, date },
          { amount: 35, date },
        ],
      },
    ]),
  );
  expect(currentPath()).toBe('/');
});

test('a reading that comes after another device has submitted the claim makes no second draft', async () => {
  await addInvoices(95);
  await allSaved();
  const [draft] = await claims();
  const fields = await employee.claimFields([{ amount: 90, receiptFileIds: draft.lines[0].receiptFileIds }]);
  const saved = await employee.save('expense', fields, draft);
  await employee.act(saved, 'submit');
  await readUploads();

  await waitFor(() => expect(currentPath()).toBe(`/claims/${draft.id}`));
  expect(device.calls.filter(({ method }) => method === 'PUT')).toHaveLength(2);
  expect(await claims()).toMatchObject([{ status: 'pending', total: 90 }]);
  expect(storedText()).not.toContain('draft/');
});

test('the camera opens again after each shot until it is closed, and the shots take the blank line’s place', async () => {
  const picker = jest.requireMock('expo-image-picker');
  const shoot = picker.launchCameraAsync;
  const shots = await Promise.all(['One', 'Two', 'Three'].map((text) => employee.drawReceipt(text)));
  const camera = jest.spyOn(picker, 'launchCameraAsync').mockImplementation(() => {
    if (shots.length > 0) offerFile(shots.pop(), 'image/jpeg');
    return shoot();
  });
  navigate('/claims/form');
  await screen.findByLabelText('Amount');
  await press('Add receipts');
  await press('Camera');
  await waitFor(() => expect(camera).toHaveBeenCalledTimes(4));
  await waitFor(async () => expect((await claims())[0]?.files).toHaveLength(3));
  expect(screen.getByText('Expenses (3)')).toBeOnTheScreen();
});
