/** What the clients do. They share a few applicants, dates and open requests, so that they often collide. */
import { localDateToDay, shiftDay } from '@expense-approval/core/calendar';
import { pathOf } from '../support/client';
import { codes } from '../support/sample-company';
import type { Chance } from '../../../scripts/chance';
import type { Network } from './network';
import type { Person } from './people';
import { invoiceXml } from '../support/documents';

/** Between them they meet every kind of route: skipped steps, a stand-in, and one approver twice. */
const applicantCodes = [codes.employee, codes.newcomer, codes.head, codes.finance2, codes.ceo];
const awayCodes = [codes.manager, codes.head, codes.ceo, codes.finance, codes.finance2];
/** Leave lies in the future, where it makes nobody away. */
const firstYear = new Date().getFullYear() + 1;
const mostOpenRequests = 30;
const operationsPerYear = 400;

const isApproverOf = ({ route, currentStep }, { id }: Person) =>
  route[currentStep - 1]?.approvers.some((approver) => approver.id === id);

export class Workload {
  network: Network;
  people: Person[];
  reference: any;
  /** The latest that any client has seen of each request that can still move. */
  open = new Map<string, any>();
  seenVersions = new Map<string, number>();

  constructor(network: Network, people: Person[], reference) {
    this.network = network;
    this.people = people;
    this.reference = reference;
  }

  /** Answers the function that takes the clients back to this moment, as a restore does the store. */
  remember() {
    const { journal, lostWrites } = this.network;
    const { length } = journal;
    const [open, seenVersions] = [[...this.open], [...this.seenVersions]];
    return () => {
      lostWrites.push(...journal.splice(length));
      this.open = new Map(open);
      this.seenVersions = new Map(seenVersions);
    };
  }

  person(id: string) {
    return this.people.find((person) => person.id === id);
  }

  notice(request) {
    if (!request || request.version <= (this.seenVersions.get(request.id) ?? 0)) return;
    this.seenVersions.set(request.id, request.version);
    if (['draft', 'pending', 'returned'].includes(request.status)) this.open.set(request.id, request);
    else this.open.delete(request.id);
  }

  async upload(by: Person, chance: Chance) {
    const id = chance.uuid();
    const body = new FormData();
    body.set('id', id);
    body.set('file', new Blob([invoiceXml(id)]), 'invoice.xml');
    await this.network.write('upload', { by, method: 'POST', path: '/files', body }, chance);
    return id;
  }

  /** The year moves on as the run does, so that balances and daily limits never stay used up. */
  async fieldsFor(type: string, by: Person, chance: Chance) {
    const year = firstYear + (Math.floor(this.network.journal.length / operationsPerYear) % 100);
    const march = (day: number) => `${year}-03-${day + 10}`;
    const mark = chance.uuid();
    if (type === 'leave') {
      const first = chance.below(14);
      const leaveTypeId = this.reference.leaveTypes.find(({ name }) => name === 'Annual leave').id;
      const startHalf = chance.pick(['full', 'pm']);
      return {
        leaveTypeId,
        start: march(first),
        startHalf,
        end: march(first + chance.below(8)),
        reason: mark,
      };
    }
    if (type === 'trip') {
      return {
        destinationCityId: chance.pick<any>(this.reference.cities).id,
        purpose: mark,
        startDate: `${year}-06-01`,
        endDate: `${year}-06-03`,
        transportClass: 'coach',
        estimatedTotal: chance.pick([900, 12_000]),
        costCentre: 'CC-100',
      };
    }
    const receiptFileIds = [await this.upload(by, chance)];
    const lines = Array.from({ length: 1 + chance.below(2) }, () => ({
      id: chance.uuid(),
      date: march(chance.below(3)),
      category: 'other',
      amount: 30 + chance.below(40),
      receiptFileIds,
      overReason: chance.pick([null, 'Urgent courier', 'Urgent courier']),
    }));
    return { title: mark, lines };
  }

  async change(name: string, request, by: Person, body: object, chance: Chance) {
    const path = pathOf(request) + (name === 'save' ? '' : `/${name}`);
    const method = name === 'save' ? 'PUT' : 'POST';
    const call = {
      by,
      method,
      path,
      key: chance.uuid(),
      patient: name !== 'save' && by.id !== request.employeeId && !isApproverOf(request, by),
      body: { ...body, version: request.version },
    } as const;
    const { status, answer } = await this.network.write(name, call, chance);
    if (status === 200) this.notice(answer);
    if (status === 409) this.notice(await this.network.read(by, pathOf(request), chance));
    // The applicant gives up on half of what the rules refuse.
    if (status === 422 && chance.below(2) === 0) this.open.delete(request.id);
    return status === 200 ? answer : undefined;
  }

  async save(request, by: Person, chance: Chance) {
    return this.change('save', request, by, await this.fieldsFor(request.type, by, chance), chance);
  }

  act(action: string, request, by: Person, chance: Chance) {
    const reduces = action === 'approve' && request.type === 'expense' && chance.below(2) === 0;
    const reductions = reduces ? [this.reductionOf(request, chance)] : undefined;
    return this.change(action, request, by, { comment: chance.uuid(), reductions }, chance);
  }

  /** Some are no lower than the line, or than an earlier reduction of it. */
  reductionOf({ lines }, chance: Chance) {
    const line = chance.pick<any>(lines);
    return { lineId: line.id, amount: chance.below(line.amount + 5), reason: chance.uuid() };
  }

  /** By the applicant, or by anyone who has had the request. */
  comment(request, chance: Chance) {
    const readers = [...request.timeline.map(({ actorId }) => actorId), request.waitingOn?.approvers[0]?.id];
    const by = this.person(chance.pick(readers.filter(Boolean)));
    const path = `${pathOf(request)}/comments`;
    const call = { by, method: 'POST', path, key: chance.uuid(), body: { text: chance.uuid() } } as const;
    return this.network.write('comments', call, chance);
  }

  /** One or two new requests of one person and type, submitted together. */
  async file(chance: Chance) {
    const by = chance.pick(this.people.filter(({ code }) => applicantCodes.includes(code)));
    const type = chance.pick(['trip', 'expense', 'expense', 'leave', 'leave']);
    const blanks = Array.from({ length: 1 + chance.below(2) }, () => ({
      id: chance.uuid(),
      type,
      version: 0,
    }));
    const drafts = await Promise.all(blanks.map((blank) => this.save(blank, by, chance)));
    await Promise.all(drafts.map((draft) => draft && this.act('submit', draft, by, chance)));
  }

  move(request, chance: Chance) {
    const owner = this.person(request.employeeId);
    if (request.status !== 'draft' && chance.below(8) === 0) return this.comment(request, chance);
    if (request.status !== 'pending')
      return chance.below(3) === 0
        ? this.save(request, owner, chance)
        : this.act('submit', request, owner, chance);
    const roll = chance.below(20);
    if (roll < 2) return this.act('withdraw', request, owner, chance);
    // Now and then someone tries to approve their own request, or one that is not at their step.
    if (roll < 4) return this.act('approve', request, roll === 2 ? owner : chance.pick(this.people), chance);
    const approver = this.person(chance.pick<any>(request.waitingOn.approvers).id);
    return this.act(roll < 6 ? 'reject' : roll < 9 ? 'return' : 'approve', request, approver, chance);
  }

  /** An approver goes away, names another cover or comes back. */
  changeAway(chance: Chance, code = chance.pick(awayCodes), isBack = chance.below(3) === 0) {
    const by = this.people.find((person) => person.code === code);
    const today = localDateToDay(new Date());
    const coverId = chance.pick([null, chance.pick(this.people.filter((person) => person !== by)).id]);
    const body = isBack ? undefined : { from: shiftDay(today, -9), to: shiftDay(today, 9), coverId };
    return this.network.write(
      'away',
      { by, method: isBack ? 'DELETE' : 'PUT', path: '/me/away', body },
      chance,
    );
  }

  /** So that covers have work from the start. */
  async sendApproversAway(chance: Chance) {
    for (const code of [codes.manager, codes.ceo]) await this.changeAway(chance, code, false);
  }

  async untilClaimIsApproved(chance: Chance) {
    const { journal } = this.network;
    const start = journal.length;
    const isApprovedClaim = ({ answer }) => answer.type === 'expense' && answer.status === 'approved';
    while (!journal.slice(start).some(isApprovedClaim)) await this.step(chance);
  }

  async step(chance: Chance) {
    if (chance.below(30) === 0) return this.changeAway(chance);
    if (chance.below(mostOpenRequests) >= this.open.size) return this.file(chance);
    const request = chance.pick([...this.open.values()]);
    const holders = request.waitingOn?.approvers ?? [];
    if (holders.some(({ coverFor }) => coverFor) && chance.below(3) === 0)
      return Promise.all(holders.map(({ id }) => this.act('approve', request, this.person(id), chance)));
    await Promise.all(Array.from({ length: chance.pick([1, 1, 1, 2]) }, () => this.move(request, chance)));
  }
}
