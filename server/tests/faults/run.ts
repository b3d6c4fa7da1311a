import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { groupBy } from '@expense-approval/core/collections';
import { Chance } from '../../../scripts/chance';
import { withBackend } from '../../../scripts/scratch-store';
import { run } from '../operations/program';
import { createMigratedStore } from '../support/migrated-store';
import { countRows, readBack } from './evidence';
import { Finance } from './finance';
import { Fleet } from './fleet';
import { violationsIn } from './invariants';
import { Network, type Write } from './network';
import { enrol } from './people';
import { Workload } from './workload';

export interface Plan {
  seed: string;
  operations: number;
  kills: number;
  restores: number;
  /** Where to create a database for two processes to share. Without it, one process runs the embedded one. */
  clusterUrl?: string;
  /** Ends the run early, leaving no process or store behind. */
  signal?: AbortSignal;
}

const clients = 12;

/** What follows each stretch of work. The second restore of every three uses the same backup as the first. */
function stagesOf({ restores }: Plan) {
  const episodes = Array.from({ length: restores }, (_, index) =>
    index % 3 === 1 ? ['restore', 'liftHold'] : ['backUp', 'restore', 'liftHold'],
  );
  return [...episodes.flat(), 'finish'] as const;
}

class Run {
  plan: Plan;
  fleet: Fleet;
  network: Network;
  finance: Finance;
  workload: Workload;
  chance: Chance;
  kills = 0;
  backup: { file: string; rewind: () => void };

  constructor(plan: Plan, fleet: Fleet, folder: string) {
    this.plan = plan;
    this.fleet = fleet;
    this.network = new Network(fleet);
    this.finance = new Finance(fleet, folder);
    this.chance = new Chance(plan.seed);
  }

  async startServers() {
    await Promise.all(Array.from({ length: this.plan.clusterUrl ? 2 : 1 }, () => this.fleet.start()));
  }

  /** Kills fall evenly over the whole run, while calls and exports are under way. */
  async workUntil(end: number) {
    const { fleet, network, finance, plan } = this;
    const gap = plan.operations / (plan.kills + 1);
    // Clients rest halfway to the next kill until the last victim is back, so that no kill falls behind.
    let restAt = Infinity;
    const going = () => network.writeCount < end && !fleet.crash;

    const client = async (chance: Chance) => {
      while (going()) await (network.writeCount < restAt ? this.workload.step(chance) : pause(10));
    };
    const killer = async (chance: Chance) => {
      while (going()) {
        await pause(1 + chance.below(5));
        if (this.kills === plan.kills || network.writeCount < (this.kills + 1) * gap) continue;
        restAt = (++this.kills + 0.5) * gap;
        await fleet.kill(chance.pick([...fleet.running]));
        await fleet.start();
        restAt = Infinity;
      }
    };
    const exporter = async (chance: Chance) => {
      while (going()) await (chance.below(2) === 0 ? finance.export(chance) : finance.exportAndKill(chance));
    };

    const tasks = [killer, exporter, exporter, ...Array(clients).fill(client)];
    await Promise.all(
      tasks.map((task, index) =>
        task(new Chance(`${plan.seed} ${end} ${index}`)).catch((error) => (fleet.crash ??= error)),
      ),
    );
    if (fleet.crash) throw fleet.crash;
  }

  async command(...args: string[]) {
    const { code, output } = await run(this.fleet.store, ...args);
    assert.equal(code, 0, output);
  }

  /** With a claim waiting, so that there is a batch to interrupt. */
  async interruptExport(moment: string) {
    await this.workload.untilClaimIsApproved(this.chance);
    await this.finance.exportAndKill(this.chance, moment);
  }

  /** The clients are at rest, so that it is known which of their writes the backup has. */
  async backUp() {
    await this.interruptExport('made');
    this.backup = { file: join(this.finance.folder, 'backup.tar.gz'), rewind: this.workload.remember() };
    await this.command('backup', this.backup.file);
  }

  /** The store is lost, after finance has paid what it could. */
  async restore() {
    await this.finance.exportAll(this.chance);
    await this.fleet.killAll();
    await this.fleet.store.remove();
    this.fleet.store = await createMigratedStore(this.plan.clusterUrl);
    await this.command('restore', this.backup.file);
    this.backup.rewind();
    await this.startServers();
  }

  liftHold() {
    return this.finance.liftHold(this.chance);
  }

  async finish() {
    await this.interruptExport('renamed');
    await this.finance.payTheRest(this.chance);
  }
}

function tally(writes: Write[], keyOf: (write: Write) => string) {
  return Object.fromEntries([...groupBy(writes, keyOf)].map(([key, group]) => [key, group.length]).sort());
}

export async function runFaults(plan: Plan) {
  const fleet = new Fleet(await createMigratedStore(plan.clusterUrl));
  const folder = await mkdtemp(join(tmpdir(), 'expense-approval-paid-'));
  plan.signal?.addEventListener('abort', () => (fleet.crash = new Error('Interrupted')));
  const faultRun = new Run(plan, fleet, folder);
  const { network, finance, chance } = faultRun;
  try {
    const people = await withBackend(fleet.store, enrol);
    await faultRun.startServers();
    faultRun.workload = new Workload(network, people, await network.read(people[0], '/reference', chance));
    await faultRun.workload.sendApproversAway(chance);
    const stages = stagesOf(plan);
    for (const [index, stage] of stages.entries()) {
      await faultRun.workUntil((plan.operations * (index + 1)) / stages.length);
      await faultRun[stage]();
    }

    // The evidence comes from a process that took no part, so that nothing is answered from memory.
    await fleet.killAll();
    const rows = await withBackend(fleet.store, countRows);
    await fleet.start();
    const { journal, lostWrites, faults, violations } = network;
    const paidFiles = await finance.paidFiles();
    const evidence = { ...(await readBack(network, people, chance)), rows, lostWrites, paidFiles };

    const writes = [...journal, ...lostWrites];
    return {
      operations: writes.length,
      acknowledged: tally(
        writes.filter(({ status }) => status < 300),
        ({ name }) => name,
      ),
      refused: tally(
        writes.filter(({ status }) => status >= 300),
        ({ answer }) => answer.code,
      ),
      reductions: writes.filter(({ status, body }) => status === 200 && body?.reductions).length,
      decidedByCover: evidence.requests.flatMap(({ timeline }) => timeline).filter(({ coverFor }) => coverFor)
        .length,
      kills: faultRun.kills,
      ...faults,
      requests: rows.requests,
      lostByRestores: lostWrites.length,
      ...finance.figures,
      paidFiles: paidFiles.length,
      paidClaims: paidFiles.flatMap((file) => file.rows).filter(({ line }) => line === 1).length,
      violations: [...violations, ...finance.violations, ...violationsIn(evidence)],
    };
  } finally {
    await fleet.killAll();
    await fleet.store.remove();
    await rm(folder, { recursive: true });
  }
}
