import { act, screen, waitFor } from '@testing-library/react-native';
import { currentPath, device, launchAs, navigate, newCompany, offerFile, setConnected } from './support/app';
import { allSaved, press, type } from './support/steps';

let company;
let employee;

beforeEach(async () => {
  company = await newCompany();
  employee = await company.as('employee');
});

function gate() {
  let resolve;
  const promise = new Promise((open) => (resolve = open));
  return { promise, resolve };
}

async function openClaim(lines, overrides = {}) {
  const claim = await employee.save('expense', await employee.claimFields(lines, overrides));
  await launchAs(company, 'employee', `/claims/form?id=${claim.id}`);
  await allSaved();
  return claim;
}

test('a photo that is ready after its form was closed joins the draft, and undoes no later typing', async () => {
  const claim = await openClaim([{}]);
  const { promise: released, resolve: release } = gate();
  device.beforeDecoding = () => released;
  offerFile(await employee.drawReceipt('late'), 'image/jpeg');
  await press('Photos');
  await screen.findByText(/Preparing/);
  await press('Back');
  navigate(`/claims/form?id=${claim.id}`);
  await type('Title', 'Typed meanwhile');

  await act(async () => release());
  await screen.findByLabelText('Open file 2 of 2');
  await allSaved();
  expect(await employee.reload(claim)).toMatchObject({ title: 'Typed meanwhile', files: [{}, {}] });
});

test('a form takes no edit while it is being submitted', async () => {
  const claim = await openClaim([{}]);
  const { promise: released, resolve: release } = gate();
  device.intercept = (call, send) => (call.path.endsWith('/submit') ? released.then(send) : send());
  await press('Submit');
  await waitFor(() => expect(device.calls.some(({ path }) => path.endsWith('/submit'))).toBe(true));
  await press('Add expense');
  expect(screen.getByText('Expenses (1)')).toBeOnTheScreen();

  await act(async () => release());
  await waitFor(() => expect(currentPath()).toBe(`/claims/${claim.id}`));
  expect((await employee.get('/claims')).items).toMatchObject([{ status: 'pending' }]);
});

test('offline, a trip’s bars count the claim that was just submitted', async () => {
  const trip = await company.approvedTrip();
  const claim = await employee.save('expense', await employee.claimFields([{}], { tripId: trip.id }));
  await launchAs(company, 'employee', `/trips/${trip.id}`);
  await screen.findByText(/CNY.0\.00 of CNY.300\.00/);
  await press('Back');
  navigate(`/claims/form?id=${claim.id}`);
  await press('Submit');
  await waitFor(() => {
    const { queries } = JSON.parse(device.storage.get(`synced-copy:${employee.id}`)).clientState;
    expect(queries.find(({ queryKey }) => queryKey[1] === trip.id).state.data.spending[0].spent).toBe(60);
  });

  await setConnected(false);
  navigate(`/trips/${trip.id}`);
  expect(await screen.findByText(/CNY.60\.00 of CNY.300\.00/)).toBeOnTheScreen();
});

test('a form names the role that nobody fills, in place of its route', async () => {
  await company.import({
    employees: `code,name,email,department,grade,manager,roles,approvesAs,active
      0008,Tang Yu,${company.email('hr')},HR,G4,0001,employee,,false
      0009,Song Ke,${company.email('admin')},HQ,G3,0001,employee,,false`,
  });
  await launchAs(company, 'ceo', '/leave-requests/form');
  expect(await screen.findByText(/Nobody can approve the “.+” step/)).toBeOnTheScreen();
});

test('a form says which line’s receipt is already in another claim', async () => {
  const earlier = await employee.submitClaim([{ receiptFileIds: [await employee.receipt('taxi')] }]);
  await openClaim([
    { date: '2027-03-02' },
    { date: '2027-03-03', receiptFileIds: [await employee.receipt('taxi')] },
  ]);
  expect(
    await screen.findByText(`Expense 2: The same receipt is in another claim. See ${earlier.number}.`),
  ).toBeOnTheScreen();
});

test('a copied line keeps all but its receipts, and removing a line asks first and takes only that one', async () => {
  const claim = await openClaim([{ amount: 45, description: 'Noodles' }]);
  await press('Copy this expense');
  await screen.findByText('Expense 2');
  await type('Amount', '46');
  await allSaved();
  const [original, copy] = (await employee.reload(claim)).lines;
  expect(original).toMatchObject({ amount: 45, receiptFileIds: claim.lines[0].receiptFileIds });
  expect(copy).toMatchObject({ category: 'meal', amount: 46, description: 'Noodles', receiptFileIds: [] });

  await press(/^1\. Meals/);
  await press('Remove this expense');
  expect(screen.getByText('Expenses (2)', { includeHiddenElements: true })).toBeOnTheScreen();
  await press('Remove');
  await screen.findByText('Expenses (1)');
  await allSaved();
  expect((await employee.reload(claim)).lines).toMatchObject([{ id: copy.id }]);
});
