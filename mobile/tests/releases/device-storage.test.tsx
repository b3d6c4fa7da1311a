/** What each release left on devices, written by that release's app on its demo. Never change these fixtures. */
import { screen } from '@testing-library/react-native';
import { decodeDraft } from '@/services/drafts/stored-format';
import { parseValues } from '@/services/drafts/values/parse-values';
import drafts from '../fixtures/drafts-0.3.0.json';
import copyOf020 from '../fixtures/synced-copy-0.2.0.json';
import financeCopy from '../fixtures/synced-copy-0.3.0-finance.json';
import copyOf030 from '../fixtures/synced-copy-0.3.0.json';
import { device, launchAs, navigate, newCompany } from '../support/app';

async function launchOffline(copy, storedDrafts: { id: string }[] = []) {
  const company = await newCompany();
  const { id } = await company.as('employee');
  device.storage.set(`synced-copy:${id}`, JSON.stringify({ ...copy, timestamp: Date.now() }));
  for (const draft of storedDrafts) device.storage.set(`draft/${id}/${draft.id}`, JSON.stringify(draft));
  device.connected = false;
  await launchAs(company, 'employee');
}

function idOf(copy, key: string, type?: string) {
  return copy.clientState.queries.find(
    ({ queryKey, state }) => queryKey[0] === key && state.data.type === type,
  ).queryKey[1];
}

async function expectAt(path: string, text: string | RegExp) {
  navigate(path);
  await screen.findAllByText(text);
}

test.each([
  ['0.2.0', copyOf020],
  ['0.3.0', copyOf030],
])('an employee’s synced copy of %s opens offline: Home, lists and details', async (_, copy) => {
  await launchOffline(copy);
  await screen.findByRole('button', { name: 'Expenses, 2 in progress' });
  await expectAt('/trips', /Contract talks with Nanshan/);
  await expectAt(`/trips/${idOf(copy, 'request', 'trip')}`, 'Timeline');
  await expectAt('/claims', /Dinner with Xihu Pharma/);
  await expectAt(`/claims/${idOf(copy, 'request', 'expense')}`, /Hotels near the fair/);
  await expectAt('/leave-requests', /A long weekend in the mountains/);
});

test('finance’s synced copy of 0.3.0 opens offline, with an unsent comment and reduction', async () => {
  await launchOffline(financeCopy);
  await screen.findByRole('button', { name: 'Finance' });
  await expectAt('/approvals', /Annual visits to the northern accounts/);
  await expectAt(`/approvals/claims/${idOf(financeCopy, 'comment')}`, /You are approving CNY\s3,007\.50/);
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Name the customer');
  await expectAt(idOf(financeCopy, 'readings'), 'Order value');
});

test('the drafts of 0.3.0 open offline as typed, and mean what they meant', async () => {
  await launchOffline(copyOf030, Object.values(drafts));
  await screen.findByRole('button', { name: /^Travel/ });
  for (const [path, value] of [
    [`/trips/form?id=${drafts.trip.id}`, '380'],
    [`/claims/form?id=${drafts.expense.id}`, 'Unsent 草稿'],
    [`/leave-requests/form?id=${drafts.leave.id}`, 'Unsent leave'],
  ]) {
    navigate(path);
    await screen.findByDisplayValue(value);
  }

  const [trip, claim] = [drafts.trip, drafts.expense].map((stored) => {
    const { type, values } = decodeDraft(JSON.stringify(stored))!;
    return parseValues(type, values).fields;
  });
  expect(trip).toMatchObject({ hotelRate: 650, stops: [{ from: '2027-03-03', hotelRate: 380 }] });
  expect(claim).toMatchObject({
    lines: [
      { amount: 68, receiptFileIds: drafts.expense.uploadedFileIds },
      { amount: 20, currency: 'USD', chargedAmount: 143.5 },
    ],
  });
});
