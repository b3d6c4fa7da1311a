import { setTimeout as pause } from 'node:timers/promises';
import { groupBy } from '@expense-approval/core/collections';
import { withBackend } from '../../../scripts/scratch-store';
import { createMigratedStore } from '../support/migrated-store';
import { Chance } from '../../../scripts/chance';
import { countRows, readBack } from './evidence';
import { Fleet } from './fleet';
import { violationsIn } from './invariants';
import { Network, type Write } from './network';
import { enrol } from './people';
import { Workload } from './workload';

export interface Plan {
  seed: string;
  operations: number;
  kills: number;
  /** Where to create a database for two processes to share. Without it, one process runs the embedded one. */
  clusterUrl?: string;
  /** Ends the run early, leaving no process or store behind. */
  signal?: AbortSignal;
}

const clients = 12;

/** Kills fall evenly over the run, while calls are under way. */
async function workThroughKills(workload: Workload, fleet: Fleet, { seed, operations, kills }: Plan) {
  const { journal } = workload.network;
  const gap = operations / (kills + 1);
  // Clients rest halfway to the next kill until the last victim is back, so that no kill falls behind.
  let restAt = Infinity;
  const going = () => journal.length < operations && !fleet.crash;

  async function client(chance: Chance) {
    while (going()) await (journal.length < restAt ? workload.step(chance) : pause(10));
  }

  async function killer(chance: Chance) {
    for (let kill = 1; kill <= kills; kill++) {
      while (journal.length < kill * gap && going()) await pause(1 + chance.below(5));
      if (fleet.crash) return;
      restAt = (kill + 0.5) * gap;
      await fleet.kill(chance.pick([...fleet.running]));
      await fleet.start();
      restAt = Infinity;
    }
  }

  const tasks = [killer, ...Array(clients).fill(client)];
  await Promise.all(
    tasks.map((task, index) =>
      task(new Chance(`${seed} ${index}`)).catch((error) => (fleet.crash ??= error)),
    ),
  );
  if (fleet.crash) throw fleet.crash;
}

function tally(writes: Write[], keyOf: (write: Write) => string) {
  return Object.fromEntries([...groupBy(writes, keyOf)].map(([key, group]) => [key, group.length]).sort());
}

export async function runFaults(plan: Plan) {
  const store = await createMigratedStore(plan.clusterUrl);
  const fleet = new Fleet(store);
  plan.signal?.addEventListener('abort', () => (fleet.crash = new Error('Interrupted')));
  const network = new Network(fleet);
  const chance = new Chance(plan.seed);
  try {
    const people = await withBackend(store, enrol);
    await Promise.all(Array.from({ length: plan.clusterUrl ? 2 : 1 }, () => fleet.start()));
    const reference = await network.read(people[0], '/reference', chance);
    await workThroughKills(new Workload(network, people, reference), fleet, plan);

    // The evidence comes from a process that took no part, so that nothing is answered from memory.
    await fleet.killAll();
    const rows = await withBackend(store, countRows);
    await fleet.start();
    const evidence = { ...(await readBack(network, people, chance)), rows };

    const { journal, faults, violations } = network;
    return {
      operations: journal.length,
      acknowledged: tally(
        journal.filter(({ status }) => status < 300),
        ({ name }) => name,
      ),
      refused: tally(
        journal.filter(({ status }) => status >= 300),
        ({ answer }) => answer.code,
      ),
      ...faults,
      requests: rows.requests,
      violations: [...violations, ...violationsIn(evidence)],
    };
  } finally {
    await fleet.killAll();
    await store.remove();
  }
}
