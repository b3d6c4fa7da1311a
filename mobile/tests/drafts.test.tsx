import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import storedDraft from './fixtures/draft-format-1.json';
import {
  appModule,
  currentPath,
  device,
  launchAs,
  navigate,
  offerFile,
  restartApp,
  setConnected,
} from './support/app';
import { company, employee, listed, onlyOne, pickPhotos, setUpSample } from './support/sample';
import { allSaved, press, rulesSynced, signInWith, signOut, type } from './support/steps';

beforeEach(setUpSample);

const storedDrafts = () => [...device.storage.keys()].filter((key) => key.startsWith('draft/'));

async function addPhotos(count) {
  await pickPhotos(count);
  await screen.findByLabelText(`Open file ${count} of ${count}`);
}

/** Fails the calls that `pick` chooses by their count: before they leave, or after the server has acted. */
function breakCalls(method, path: RegExp, pick: (nth: number) => 'unsent' | 'replyLost' | undefined) {
  let seen = 0;
  device.intercept = async (call, send) => {
    const fate = call.method === method && path.test(call.path) ? pick(++seen) : undefined;
    if (!fate) return send();
    if (fate === 'replyLost') await send();
    throw new TypeError('Network request failed');
  };
  return () => seen;
}

test('acceptance 10: a draft saved in airplane mode survives a restart and uploads once back online', async () => {
  await launchAs(company, 'employee', '/trips/form');
  await screen.findByLabelText('Purpose');
  await rulesSynced();
  await setConnected(false);
  await type('Purpose', 'Audit the Chengdu plant');
  await type('Estimated total', '１,280.50');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await press('Save draft');
  await screen.findByText(/It will upload when you’re back online/);

  await restartApp('/trips');
  await screen.findByText('Audit the Chengdu plant');
  await screen.findByText('Waiting to upload');
  expect(await listed('trips')).toEqual([]);

  await setConnected(true);
  await waitFor(() => expect(screen.queryByText('Waiting to upload')).not.toBeOnTheScreen());
  expect(await onlyOne('trips')).toMatchObject({
    purpose: 'Audit the Chengdu plant',
    estimatedTotal: 1280.5,
    costCentre: 'CC-210',
  });
});

test('an untouched form leaves no draft', async () => {
  await launchAs(company, 'employee', '/claims/form');
  await screen.findByLabelText('Amount');
  await press('Back');
  await screen.findByText('No claims yet');
  expect(storedDrafts()).toEqual([]);
});

test('a lost reply leaves one draft with all its lines, those typed after it included', async () => {
  await launchAs(company, 'employee', '/claims/form');
  const saves = breakCalls('PUT', /^\/claims/, (nth) => (nth === 1 ? 'replyLost' : undefined));
  await type('Amount', '10');
  await press('Add expense');
  await type('Amount', '20');
  await waitFor(() => expect(saves()).toBeGreaterThan(0));
  await press('Add expense');
  await type('Amount', '30');
  await allSaved();

  expect((await onlyOne('claims')).lines.map((line) => line.amount)).toEqual([10, 20, 30]);
  const [lost, repeated] = device.calls.filter(({ method }) => method === 'PUT');
  expect(repeated.headers['idempotency-key']).toBe(lost.headers['idempotency-key']);
});

test('three receipts each arrive once though the network drops twice', async () => {
  await launchAs(company, 'employee', '/claims/form');
  const uploads = breakCalls('POST', /^\/files/, (nth) => ({ 2: 'unsent', 4: 'replyLost' })[nth] as any);
  await addPhotos(3);
  await allSaved();

  const claim = await onlyOne('claims');
  expect(uploads()).toBe(5);
  expect(claim.lines[0].receiptFileIds).toHaveLength(3);
  expect(claim.files.map((file) => file.id).sort()).toEqual([...claim.lines[0].receiptFileIds].sort());
});

test.each([
  [
    'edited',
    /also changed on another device/,
    ['From the laptop', 'From the phone'],
    async (trip) => employee.save('trip', await employee.tripFields({ purpose: 'From the laptop' }), trip),
  ],
  [
    'submitted',
    /already been submitted/,
    ['From the phone', 'Original'],
    (trip) => employee.act(trip, 'submit'),
  ],
  [
    'deleted',
    /deleted on another device/,
    ['From the phone'],
    (trip) => employee.ok('DELETE', `/trips/${trip.id}`),
  ],
])(
  'unsent edits become a draft of their own when the request was %s elsewhere',
  async (_, message, titles, elsewhere) => {
    const trip = await employee.save('trip', await employee.tripFields({ purpose: 'Original' }));
    await launchAs(company, 'employee', `/trips/form?id=${trip.id}`);
    await allSaved();
    await setConnected(false);
    await type('Purpose', 'From the ph');
    await elsewhere(trip);
    await setConnected(true);
    await screen.findByText(message);
    await type('Purpose', 'From the phone');
    await allSaved();

    expect((await listed('trips')).map(({ title }) => title).sort()).toEqual(titles);
    expect(storedDrafts()).toHaveLength(1);
  },
);

test('a synced draft opens offline, and shows a newer copy from another device once online', async () => {
  const trip = await employee.save('trip', await employee.tripFields({ purpose: 'Original' }));
  await launchAs(company, 'employee', `/trips/form?id=${trip.id}`);
  await allSaved();
  await rulesSynced();
  await setConnected(false);
  await employee.save('trip', await employee.tripFields({ purpose: 'From the laptop' }), trip);
  await restartApp(`/trips/form?id=${trip.id}`);
  await screen.findByDisplayValue('Original');
  await setConnected(true);
  await screen.findByDisplayValue('From the laptop');
  expect(await listed('trips')).toHaveLength(1);
});

test('a submit whose reply is lost happens once, and ends on the detail', async () => {
  const trip = await employee.save('trip', await employee.tripFields());
  await launchAs(company, 'employee', `/trips/form?id=${trip.id}`);
  breakCalls('POST', /submit$/, () => 'replyLost');
  await press('Submit');
  await waitFor(() => expect(currentPath()).toBe(`/trips/${trip.id}`));
  expect((await onlyOne('trips')).timeline.map(({ action }) => action)).toEqual(['submit']);
  expect(storedDrafts()).toEqual([]);
});

test('a file that the server refuses keeps its draft, and holds up no other', async () => {
  await launchAs(company, 'employee', '/claims/form');
  await type('Title', 'Has a broken file');
  offerFile(Buffer.from('not a PDF at all'), 'application/pdf');
  await press('Files');
  await screen.findByText(/File 1 of expense 1 wasn’t accepted/);
  navigate('/trips/form');
  await type('Purpose', 'Goes through');
  await waitFor(async () => expect(await listed('trips')).toHaveLength(1));
  await press('Back');
  await press('Remove file 1');
  await press('Remove');
  await waitFor(async () => expect((await onlyOne('claims')).title).toBe('Has a broken file'));
});

test('a failed storage write is shown, and the draft still reaches the server', async () => {
  await launchAs(company, 'employee', '/trips/form');
  await screen.findByLabelText('Purpose');
  const store = device.storage.set.bind(device.storage);
  device.storage.set = (key, value) => {
    if (key.startsWith('draft/')) throw new Error('database or disk is full');
    return store(key, value);
  };
  await type('Purpose', 'No room left');
  await screen.findByText(/couldn’t store the draft/);
  await allSaved();
  expect((await onlyOne('trips')).purpose).toBe('No room left');
});

test('an expired session keeps drafts for their owner, and the next user neither sees nor sends them', async () => {
  await launchAs(company, 'employee', '/claims/form');
  breakCalls('POST', /^\/files/, () => 'unsent');
  await addPhotos(1);
  await type('Title', 'Private matter');
  const { authorization } = appModule('@/services/session/credential').credentialHeaders();
  await company.nobody.ok('POST', '/auth/logout', undefined, { authorization });
  device.intercept = null;

  await signInWith(company.email('newcomer'), company.password);
  await screen.findByRole('tab', { name: 'Profile' });
  navigate('/claims');
  await screen.findByText('No claims yet');
  await press('Back');
  await signOut();
  expect((await (await company.as('newcomer')).get('/claims')).items).toEqual([]);

  await signInWith(company.email('employee'), company.password);
  await waitFor(async () =>
    expect(await onlyOne('claims')).toMatchObject({ title: 'Private matter', files: [{}] }),
  );
});

test('deleting a draft takes it off the server, and its receipts off the device', async () => {
  await launchAs(company, 'employee', '/claims/form');
  await addPhotos(2);
  await allSaved();
  await press('Delete draft');
  await press('Delete');
  await screen.findByText('No claims yet');
  expect(await listed('claims')).toEqual([]);
  expect(readdirSync(join(device.folder, 'document/receipts', employee.id))).toEqual([]);
});

// Devices hold unsent work in this format. Add a fixture for a new format; never change this one.
test('a draft stored in format 1 opens as typed, and its unanswered save is finished', async () => {
  // Request ids are unique across the server.
  const id = randomUUID();
  device.storage.set(`draft/${employee.id}/${id}`, JSON.stringify({ ...storedDraft, id }));
  device.storage.set(`draft/${employee.id}/${randomUUID()}`, '{"format":1,"id":"cut off');
  await launchAs(company, 'employee', `/claims/form?id=${id}`);
  await screen.findByDisplayValue('12,5');
  await screen.findByText('Use a point for decimals, such as 12.5');
  await screen.findByText('Not saved: correct “Amount” in expense 1');
  await waitFor(async () =>
    expect(await onlyOne('claims')).toMatchObject({
      title: 'Written on the train',
      lines: [{ amount: null, fxRate: 7.2, description: '午餐' }],
    }),
  );
  expect(storedDrafts()).toHaveLength(2);
});

test('a denied camera permission is explained, with a way to Settings', async () => {
  device.permissions.camera = 'denied';
  await launchAs(company, 'employee', '/claims/form');
  const openSettings = jest.spyOn(appModule('react-native').Linking, 'openSettings').mockClear();
  await press('Camera');
  await screen.findByText(/use the camera in Settings/);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a picture that cannot be converted is reported, and the draft and the other pictures are kept', async () => {
  await launchAs(company, 'employee', '/claims/form');
  await type('Amount', '42');
  offerFile(Buffer.from('not a picture'), 'image/heic');
  await addPhotos(1);
  await screen.findByText(/A picture couldn’t be read/);
  await press('Close');
  await allSaved();
  expect(await onlyOne('claims')).toMatchObject({
    lines: [{ amount: 42 }],
    files: [{ mime: 'image/jpeg' }],
  });
});
