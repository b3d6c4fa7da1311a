/** What must hold after any run. Each check answers its violations, and uses none of the product's rules. */
import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '@expense-approval/core/collections';
import { amountsOf, approvingInvariants } from './approving-invariants';
import { coverInvariants } from './cover-invariants';
import type { Evidence } from './evidence';
import type { Write } from './network';
import { paymentInvariants } from './payment-invariants';
import { invoiceXml } from '../support/documents';

const otherPerDay = 80;

const isDecision = ({ action }) => ['approve', 'reject', 'return'].includes(action);
const isMove = ({ action }) => action !== 'comment';
/** Every action is sent with a comment, which the further steps that one tap passes do not repeat. */
const isFurtherStep = ({ action, comment }) => action === 'approve' && comment === null;
const counts = ({ status }) => status === 'pending' || status === 'approved';
const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const unless = (holds: boolean, violation: string) => (holds ? [] : [violation]);

function holdsAll(stored, sent): boolean {
  if (typeof sent !== 'object' || sent === null) return stored === sent;
  if (Array.isArray(sent) && stored?.length !== sent.length) return false;
  return Object.keys(sent).every((key) => holdsAll(stored?.[key], sent[key]));
}

function writesExistOnce({ journal, requests, rows }: Evidence) {
  const changes = journal.filter(({ name }) => !['upload', 'comments', 'away'].includes(name));
  const byRequest = groupBy(changes, ({ path }) => path.split('/')[2]);
  const stored = new Set(requests.map(({ id }) => id));
  const entryOf = ({ name, by, body }: Write) => `${name} ${by.id} ${body.comment}`;
  return [
    ...unless(
      rows.requests === requests.length,
      `${rows.requests} requests stored, ${requests.length} listed`,
    ),
    ...[...byRequest.keys()].flatMap((id) => unless(stored.has(id), `${id} is lost`)),
    ...requests.flatMap((request) => {
      const timeline = request.timeline
        .filter((entry) => isMove(entry) && !isFurtherStep(entry))
        .map(({ action, actorId, comment }) => `${action} ${actorId} ${comment}`);
      // A submit that the rules refused may yet have passed, if its abandoned attempt arrived later.
      const slippedIn = (write: Write) =>
        write.abandoned && write.status === 422 && timeline.includes(entryOf(write));
      const done = (byRequest.get(request.id) ?? [])
        .filter((write) => write.status === 200 || slippedIn(write))
        .sort((a, b) => a.body.version - b.body.version);
      const { version, ...lastSaved } = done.findLast(({ name }) => name === 'save')?.body ?? {};
      const versions = done.map(({ body }) => body.version);
      return [
        ...unless(
          isDeepStrictEqual(versions, [...Array(request.version).keys()]),
          `${request.id} is at version ${request.version}, after writes on versions ${versions}`,
        ),
        ...unless(
          isDeepStrictEqual(timeline, done.filter(({ name }) => name !== 'save').map(entryOf)),
          `${request.id} has a timeline other than its acknowledged actions`,
        ),
        ...unless(
          holdsAll(request, lastSaved),
          `${request.id} does not hold what was saved on version ${version}`,
        ),
      ];
    }),
  ];
}

function filesExistOnce({ journal, files, rows }: Evidence) {
  const uploads = journal.filter(({ name }) => name === 'upload').length;
  return [
    ...unless(
      rows.files === uploads && files.size === uploads,
      `${rows.files} files stored, ${uploads} sent`,
    ),
    ...[...files].flatMap(([id, content]) => unless(content === invoiceXml(id), `${id} is damaged`)),
  ];
}

function eachStepHasOneDecision({ requests }: Evidence) {
  const letters = { submit: 's', approve: 'a', reject: 'x', return: 'r', withdraw: 'w' };
  return requests.flatMap(({ id, status, currentStep, route, timeline }) => {
    const history = timeline
      .filter(isMove)
      .map(({ action }) => letters[action])
      .join('');
    const lastRound = {
      draft: '',
      pending: `sa{${currentStep - 1}}`,
      approved: `sa{${route.length}}`,
      rejected: 'sa*x',
      returned: 'sa*r',
      withdrawn: 'sw',
    }[status];
    const rounds = [...groupBy<any, number>(timeline.filter(isDecision), ({ round }) => round).values()];
    const inOrder = rounds.every((decisions) => decisions.every(({ step }, index) => step === index + 1));
    const legal = new RegExp(`^(sa*r)*${lastRound}$`).test(history);
    return unless(
      inOrder && legal,
      `${id} is ${status} after ${timeline.map(({ action, step }) => action + step)}`,
    );
  });
}

function nobodyDecidesTheirOwn({ requests }: Evidence) {
  return requests
    .filter(({ employeeId, timeline }) =>
      timeline.filter(isDecision).some(({ actorId }) => actorId === employeeId),
    )
    .map(({ id }) => id);
}

function pendingIsInAnInbox({ requests, inboxes }: Evidence) {
  return requests.flatMap(({ id, status, waitingOn }) => {
    const holders = [...inboxes].flatMap(([person, ids]) =>
      ids.filter((held) => held === id).map(() => person),
    );
    const due = status === 'pending' ? waitingOn.approvers.map((person) => person.id) : [];
    const right = isDeepStrictEqual(holders.sort(), due.sort()) && (status !== 'pending' || due.length > 0);
    return unless(right, `${id} is ${status} and in ${holders.length} inboxes`);
  });
}

function badgesCountInboxes({ inboxes, badges }: Evidence) {
  return [...inboxes].flatMap(([person, { length }]) =>
    unless(
      badges.get(person) === length,
      `${person} has ${length} pending and a badge of ${badges.get(person)}`,
    ),
  );
}

function balancesEqualRequests({ requests, balances }: Evidence) {
  return balances.flatMap(({ employeeId, leaveTypeId, year, entitled, used, pending, remaining }) => {
    const charged = requests.filter(
      (leave) =>
        leave.employeeId === employeeId && leave.leaveTypeId === leaveTypeId && leave.start.startsWith(year),
    );
    const days = (wanted: string) =>
      total(charged.filter(({ status }) => status === wanted).map((leave) => leave.days));
    const agrees =
      used === days('approved') && pending === days('pending') && remaining === entitled - used - pending;
    return unless(
      agrees && remaining >= 0,
      `${employeeId} has ${entitled} − ${used} − ${pending} days in ${year}`,
    );
  });
}

function leaveNeverOverlaps({ requests }: Evidence) {
  const leave = requests.filter((request) => request.type === 'leave' && counts(request));
  // The workload's leave always ends in the evening, so any shared date is a shared afternoon.
  const clash = (a, b) => a !== b && a.employeeId === b.employeeId && a.start <= b.end && b.start <= a.end;
  return leave.filter((one) => leave.some((other) => clash(one, other))).map(({ id }) => id);
}

function noExcessIsUnflagged({ requests }: Evidence) {
  const unflagged = requests
    .filter((request) => request.type === 'expense' && counts(request))
    .flatMap((claim) =>
      claim.lines.map((line) => ({
        ...line,
        employeeId: claim.employeeId,
        amount: amountsOf(claim, line).at(-1),
      })),
    )
    .filter(({ overStandard }) => !overStandard);
  return [...groupBy(unflagged, ({ employeeId, date }) => `${employeeId} on ${date}`)].flatMap(
    ([day, lines]) => unless(total(lines.map(({ amount }) => amount)) <= otherPerDay, day),
  );
}

function outcomesAreToldOnce({ requests, rows }: Evidence) {
  const refusals = requests
    .flatMap(({ timeline }) => timeline)
    .filter(({ action }) => ['reject', 'return'].includes(action));
  const outcomes = refusals.length + requests.filter(({ status }) => status === 'approved').length;
  return unless(
    rows.outcomeNotifications === outcomes,
    `${rows.outcomeNotifications} for ${outcomes} outcomes`,
  );
}

function numbersAreUnique({ requests }: Evidence) {
  const submitted = requests.filter(({ status }) => status !== 'draft');
  return [...groupBy(submitted, ({ number }) => number)].flatMap(([number, sharing]) =>
    unless(number !== null && sharing.length === 1, `${number}`),
  );
}

const invariants = {
  'Every acknowledged write exists once': writesExistOnce,
  'Every acknowledged file exists once': filesExistOnce,
  'Each step of each round has one decision': eachStepHasOneDecision,
  'Nobody decides their own request': nobodyDecidesTheirOwn,
  "Every pending request is in its approvers' inboxes": pendingIsInAnInbox,
  'Badges count the inboxes': badgesCountInboxes,
  'Leave balances equal their requests, and are not overdrawn': balancesEqualRequests,
  'Leave never overlaps': leaveNeverOverlaps,
  'No excess is unflagged': noExcessIsUnflagged,
  'Each outcome has one notification': outcomesAreToldOnce,
  'Each submitted request has its own number': numbersAreUnique,
  ...approvingInvariants,
  ...coverInvariants,
  ...paymentInvariants,
};

export function violationsIn(evidence: Evidence): string[] {
  return Object.entries(invariants).flatMap(([name, check]) =>
    check(evidence).map((detail) => `${name}: ${detail}`),
  );
}
