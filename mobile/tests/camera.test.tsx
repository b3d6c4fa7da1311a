import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { device, launchAs, offerFile, restartApp, storedText } from './support/app';
import { claims, company, employee, setUpSample } from './support/sample';
import { allSaved, press, signOut, type } from './support/steps';

const onAndroid = process.env.EXPO_OS === 'android' ? test : test.skip;

beforeEach(setUpSample);

afterEach(() => jest.restoreAllMocks());

async function endAppInCamera() {
  const camera = jest.spyOn(jest.requireMock('expo-image-picker'), 'launchCameraAsync');
  camera.mockReturnValueOnce(new Promise(() => {}));
  await press('Camera');
  await waitFor(() => expect(camera).toHaveBeenCalled());
}

onAndroid.each([
  ['an untouched form', null],
  ['a draft', 42],
])('a photo for %s arrives though Android ended the app while the camera was open', async (_, amount) => {
  await launchAs(company, 'employee', '/claims/form');
  if (amount) await type('Amount', String(amount));
  await endAppInCamera();
  offerFile(await employee.drawReceipt('Taxi'), 'image/jpeg');
  await restartApp();

  await screen.findByRole('button', { name: 'Open file 1 of 1' });
  await allSaved();
  expect(await claims()).toMatchObject([{ lines: [{ amount, receiptFileIds: [expect.any(String)] }] }]);
  expect(storedText()).not.toContain('open-camera');
});

onAndroid('a camera that was closed with no photo after the app was ended leaves no draft', async () => {
  await launchAs(company, 'employee', '/claims/form');
  await endAppInCamera();
  expect(storedText()).toContain('open-camera');
  await restartApp();
  await screen.findByText(/^Hello/);
  await waitFor(() => expect(storedText()).not.toMatch(/open-camera|draft\//));
});

test('the photo library opens with no permission, and is asked for pictures that any decoder reads', async () => {
  await launchAs(company, 'employee', '/claims/form');
  const library = jest.spyOn(jest.requireMock('expo-image-picker'), 'launchImageLibraryAsync');
  await press('Photos');
  await waitFor(() =>
    expect(library).toHaveBeenCalledWith(
      expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
    ),
  );
});

test('signing out removes the files that a picker has left in the cache', async () => {
  await launchAs(company, 'employee');
  offerFile(await employee.drawReceipt('Never kept'), 'image/jpeg');
  await signOut();
  await screen.findByLabelText('Email');
  expect(readdirSync(join(device.folder, 'cache'))).toEqual([]);
});
