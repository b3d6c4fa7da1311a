import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { currentPath, device, launchAs, navigate, restartApp, storedText } from './support/app';
import { company, employee, onlyOne, pickPhotos, setUpSample } from './support/sample';
import { allSaved, press, type } from './support/steps';

beforeEach(setUpSample);

const never = () => new Promise<never>(() => {});
const callsTo = (method, path: RegExp) =>
  device.calls.filter((call) => call.method === method && path.test(call.path));

/** Opens a saved trip, and waits until the form has stopped asking about it. */
async function openTrip(fields = {}) {
  const trip = await employee.save('trip', await employee.tripFields(fields));
  await launchAs(company, 'employee', `/trips/form?id=${trip.id}`);
  await allSaved();
  await type('Purpose', 'Opened');
  await allSaved();
  return employee.reload(trip);
}

function problem(status, code, extra = {}) {
  return new Response(JSON.stringify({ status, code, title: code, errors: [], ...extra }), { status });
}

test.each([
  ['Estimated total', '2000,50', 'estimatedTotal'],
  ['Estimated total', 'US$50', 'estimatedTotal'],
  ['Purpose', 'x'.repeat(501), 'purpose'],
  ['End date', '2027-13-45', 'endDate'],
])(
  '%s that cannot be read (%#) stays on the device, and the server keeps its last good value',
  async (label, text, name) => {
    const trip = await openTrip({ estimatedTotal: 2000 });
    await type(label, text);
    await type('Hotel rate per night', '123');
    await waitFor(async () => expect((await employee.reload(trip)).hotelRate).toBe(123));
    expect((await employee.reload(trip))[name]).toBe(trip[name]);

    await restartApp(`/trips/form?id=${trip.id}`);
    await screen.findByDisplayValue(text);
    await screen.findByText(`Not saved: correct “${label}”`);
    expect(screen.queryByText('All changes saved')).not.toBeOnTheScreen();
  },
);

test.each([
  [
    'an edit',
    /also changed on another device/,
    async (trip) => employee.save('trip', await employee.tripFields(), trip),
  ],
  ['a deletion', /deleted on another device before/, (trip) => employee.ok('DELETE', `/trips/${trip.id}`)],
])(
  'text that cannot be read outlives %s on another device, as a draft of its own',
  async (_, message, elsewhere) => {
    const trip = await openTrip();
    await type('Estimated total', '2000,50');
    await waitFor(async () => expect((await employee.reload(trip)).version).toBe(trip.version + 1));
    await waitFor(() => expect(storedText()).toContain('"saving":null'));
    await elsewhere(await employee.reload(trip));
    await restartApp(`/trips/form?id=${trip.id}`);
    await screen.findByText(message);
    expect(screen.getByDisplayValue('2000,50')).toBeOnTheScreen();
  },
);

test('photos that were still being prepared at a restart reach the server', async () => {
  await launchAs(company, 'employee', '/claims/form');
  device.beforeDecoding = never;
  await pickPhotos(3);
  await screen.findByText('Preparing 3 files…');
  expect(screen.queryByText('All changes saved')).not.toBeOnTheScreen();
  const path = currentPath();

  device.beforeDecoding = async () => undefined;
  await restartApp(path);
  await screen.findByLabelText('Open file 3 of 3');
  await allSaved();
  expect((await onlyOne('claims')).files).toHaveLength(3);
  expect(readdirSync(join(device.folder, 'document/originals', employee.id))).toEqual([]);
});

test('a photo whose shrunk copy cannot be stored stays on the draft, and goes once it can', async () => {
  await launchAs(company, 'employee', '/claims/form');
  await screen.findByLabelText('Amount');
  const inTheWay = join(device.folder, 'document/receipts');
  writeFileSync(inTheWay, '');
  await pickPhotos(1);
  await screen.findByText(/couldn’t store a file/);
  rmSync(inTheWay);
  await press('Close');
  await allSaved();
  expect((await onlyOne('claims')).files).toHaveLength(1);
});

test('a stalled upload holds up no other request, and can be tried again', async () => {
  const trip = await employee.save('trip', await employee.tripFields());
  await launchAs(company, 'employee', '/claims/form');
  device.intercept = (call, send) => (call.path === '/files' ? never() : send());
  await pickPhotos(1);
  await screen.findByText('Uploading… 0%');
  navigate(`/trips/form?id=${trip.id}`);
  await type('Purpose', 'Not held up');
  await press('Submit');
  await waitFor(() => expect(currentPath()).toBe(`/trips/${trip.id}`));

  await press('Back');
  await screen.findByText(/File 1 of expense 1 isn’t getting through/);
  device.intercept = null;
  await press('Try again');
  await allSaved();
  expect((await onlyOne('claims')).files).toHaveLength(1);
});

test('removing a stalled file lets the rest of its draft go, and submits nothing behind the user’s back', async () => {
  const claim = await employee.save('expense', await employee.claimFields([{}]));
  await launchAs(company, 'employee', `/claims/form?id=${claim.id}`);
  device.intercept = (call, send) => (call.path === '/files' ? never() : send());
  await type('Title', 'Typed beside it');
  await pickPhotos(1);
  await screen.findByLabelText('Open file 2 of 2');
  await press('Submit');
  await press('Remove file');
  await press('Remove');
  await allSaved();
  expect(await onlyOne('claims')).toMatchObject({
    status: 'draft',
    title: 'Typed beside it',
    files: claim.files,
  });
});

test('a file that the server has cleared is sent again', async () => {
  await launchAs(company, 'employee', '/claims/form');
  // The first upload is answered but leaves nothing on the server, as when it has been cleared since.
  device.intercept = async (call, send) =>
    call.path === '/files' && callsTo('POST', /^\/files/).length === 1 ? new Response('{}') : send();
  await pickPhotos(1);
  await allSaved();
  expect((await onlyOne('claims')).files).toHaveLength(1);
  expect(callsTo('POST', /^\/files/)).toHaveLength(2);
});

test('a file that neither side has any more is named, and the draft goes once it is removed', async () => {
  await launchAs(company, 'employee', '/claims/form');
  device.beforeDecoding = never;
  await type('Title', 'Lost its file');
  await pickPhotos(1);
  await screen.findByText('Preparing 1 file…');
  const path = currentPath();
  rmSync(join(device.folder, 'document/originals'), { recursive: true });

  await restartApp(path);
  await screen.findByText(/File 1 of expense 1 is neither on the server nor on this device/);
  await press('Remove file');
  await press('Remove');
  await allSaved();
  expect((await onlyOne('claims')).title).toBe('Lost its file');
});

test('a file past the upload allowance is kept, and goes at a later try', async () => {
  await launchAs(company, 'employee', '/claims/form');
  device.intercept = async (call, send) =>
    call.path === '/files' ? problem(413, 'quotaExceeded', { retryAfterSeconds: 86_400 }) : send();
  await pickPhotos(1);
  await screen.findByText(/File 1 of expense 1 wasn’t accepted.*upload/);
  device.intercept = null;
  await press('Try again');
  await allSaved();
  expect((await onlyOne('claims')).files).toHaveLength(1);
});

describe.each(['Save draft', 'Submit'])('%s with no new edits', (button) => {
  test('says that another device deleted the draft, and offers to keep it', async () => {
    const trip = await openTrip();
    await employee.ok('DELETE', `/trips/${trip.id}`);
    await press(button);
    await screen.findByText('This draft was deleted on another device.');
    expect((await employee.get('/trips')).items).toEqual([]);

    await press('Keep as a new draft');
    await allSaved();
    expect((await employee.get('/trips')).items).toMatchObject([{ title: 'Opened', status: 'draft' }]);
  });

  test('says that another device submitted it, and shows the request', async () => {
    const { id, number } = await employee.act(await openTrip(), 'submit');
    await press(button);
    await screen.findByText(`This was already submitted on another device, as ${number}`);
    expect(currentPath()).toBe(`/trips/${id}`);
  });

  test('says that another device edited it, and shows that version unsubmitted', async () => {
    const trip = await openTrip();
    await employee.save('trip', await employee.tripFields({ purpose: 'From the laptop' }), trip);
    await press(button);
    await screen.findByText(/was changed on another device, and this is that version/);
    expect(screen.getByDisplayValue('From the laptop')).toBeOnTheScreen();
    expect((await employee.reload(trip)).status).toBe('draft');
  });
});
