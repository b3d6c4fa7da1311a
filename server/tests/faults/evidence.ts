import { unique } from '@expense-approval/core/collections';
import type { Backend } from '../../src/services/backend';
import { pathOf, paths } from '../support/client';
import type { Chance } from '../../../scripts/chance';
import type { PaidFile } from './finance';
import type { Network, Write } from './network';
import type { Person } from './people';
import { select } from '../support/store';

export interface Evidence {
  journal: Write[];
  lostWrites: Write[];
  paidFiles: PaidFile[];
  /** Every request in anyone's list, as its owner reads it. */
  requests: any[];
  /** The content of each acknowledged upload, as its owner reads it. */
  files: Map<string, string | undefined>;
  /** The ids in each person's pending inbox. */
  inboxes: Map<string, string[]>;
  /** Each person's badge of pending approvals. */
  badges: Map<string, number>;
  awayIds: Set<string>;
  balances: any[];
  rows: { requests: number; files: number; outcomeNotifications: number };
}

/** Reads everything back through the API, as the people it belongs to. */
export async function readBack(network: Network, people: Person[], chance: Chance) {
  const { journal } = network;
  const found: Omit<Evidence, 'rows' | 'lostWrites' | 'paidFiles'> = {
    journal,
    requests: [],
    files: new Map(),
    inboxes: new Map(),
    badges: new Map(),
    awayIds: new Set(),
    balances: [],
  };

  async function readOwn(person: Person) {
    const read = (path: string) => network.read(person, path, chance);
    const allPages = async (path: string, cursor = '') => {
      const { items, nextCursor } = await read(`${path}?cursor=${cursor}`);
      return nextCursor ? [...items, ...(await allPages(path, nextCursor))] : items;
    };
    const own = [];
    for (const kind of Object.values(paths))
      for (const row of await allPages(`/${kind}`)) own.push(await read(pathOf(row)));
    found.requests.push(...own);
    found.inboxes.set(
      person.id,
      (await allPages('/approvals')).map(({ id }) => id),
    );
    const { badges, away } = await read('/me');
    found.badges.set(person.id, badges.approvals);
    if (away) found.awayIds.add(person.id);
    for (const year of unique(own.flatMap(({ start }) => start?.slice(0, 4) ?? []))) {
      const { items } = await read(`/leave-balances?year=${year}`);
      found.balances.push(...items.map((balance) => ({ ...balance, employeeId: person.id })));
    }
    for (const { name, by, status, answer } of journal)
      if (name === 'upload' && by === person && status < 300)
        found.files.set(answer.id, await read(`/files/${answer.id}`));
  }

  await Promise.all(people.map(readOwn));
  return found;
}

/** What the API cannot show: records that nobody was told of. */
export async function countRows(backend: Backend): Promise<Evidence['rows']> {
  const [rows] = await select(
    backend,
    `select (select count(*)::int from requests) as requests, (select count(*)::int from files) as files,
      (select count(*)::int from notifications where event in ('approved', 'rejected', 'returned')) as "outcomeNotifications"`,
  );
  return rows;
}
