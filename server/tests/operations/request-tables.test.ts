import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { apportion } from '@expense-approval/core/money';
import { describe, expect, onTestFinished, test } from 'vitest';
import { withBackend } from '../../../scripts/scratch-store';
import { readArchive } from '../../src/services/backup/archive';
import { openBackup, loadBackup } from '../../src/services/backup/restore';
import { readMigrations } from '../../src/storage/migrate';
import { openEngine } from '../../src/storage/open';
import { createEmptyStore } from '../support/migrated-store';
import { select } from '../support/store';

const awkwardLines = [
  [10.05, 20.05, 30.05].map((amount) => ({ amount, fxRate: 7.1 })),
  Array(6).fill({ amount: 0.01, fxRate: 0.5 }),
];

/** Gives an approved claim on a trip more rounds, which the demo company has no case of. */
async function addUnlinkedRounds(old, claim, exportBatch) {
  const { startDate, endDate } = claim.assessment.spending[0];
  const days = [
    { date: startDate, category: 'hotel' },
    { date: endDate, category: 'hotel' },
    { date: endDate, category: 'meal' },
  ];
  for (const [index, lines] of [days, ...awkwardLines].entries()) {
    const fields = {
      ...claim.fields,
      tripId: null,
      lines: lines.map((line) => ({ ...claim.fields.lines[0], id: randomUUID(), ...line })),
    };
    await select(
      old,
      `insert into rounds (request_id, round, fields, headline, search_text, assessment, files)
      select request_id, ${10 + index}, $json$${JSON.stringify(fields)}$json$, headline, search_text, assessment, files
      from rounds where request_id = '${claim.id}' and round = ${claim.round}`,
    );
  }
  await select(
    old,
    `update requests set export_batch = ${exportBatch}, exported_at = ${exportBatch && 'now()'} where id = '${claim.id}'`,
  );
}

const claimRounds = `
  select requests.id, rounds.round, rounds.fields, assessment, status, departments.name, cost_centre
  from requests join rounds on request_id = requests.id
  join employees on employees.id = employee_id join departments on departments.id = department_id
  where type = 'expense' order by 1, 2`;

/** The fixture as its release stored it. */
async function restoreUnmigrated(store, level: number, exportBatch: number | null) {
  const old: any = { ...store, database: await openEngine(store, console.error) };
  try {
    const archive = readArchive(join(import.meta.dirname, `fixtures/schema-${level}.tar.gz`));
    await loadBackup(old, await openBackup(archive, readMigrations().slice(0, level)));
    const sample = (await select(old, claimRounds)).find(
      ({ status, fields }) => status === 'approved' && fields.tripId,
    );
    await addUnlinkedRounds(old, sample, exportBatch);
    const requests = await select(old, 'select id, round, status, route, fields from requests order by id');
    return { sample, requests, rounds: await select(old, claimRounds) };
  } finally {
    await old.database.close();
  }
}

describe.for([
  [2, 'waiting for export', null],
  [3, 'already exported', 1],
] as const)('schema %i, with an unlinked claim %s', ([level, , exportBatch]) => {
  test('becomes steps and lines that say what its JSON said', { timeout: 240_000 }, async () => {
    const store = await createEmptyStore(process.env.TEST_DATABASE_URL);
    onTestFinished(store.remove);
    const { sample, requests, rounds } = await restoreUnmigrated(store, level, exportBatch);
    const [steps, chains, lines] = await withBackend(store, async (backend) => [
      await select(backend, 'select * from approval_steps order by request_id, position'),
      await select(backend, `select id, chain_roles from requests where status = 'pending' order by id`),
      (
        await select(
          backend,
          'select to_json(claim_lines) as line from claim_lines order by request_id, round, position',
        )
      ).map(({ line }) => line),
    ]);

    expect(steps.length).toBeGreaterThan(20);
    expect(steps).toEqual(
      requests.flatMap(({ id, round, route }) =>
        (route?.steps ?? []).map(({ role, approvers, standIn }, index) => ({
          request_id: id,
          round,
          position: index + 1,
          role,
          approver_ids: approvers.map((person) => person.id),
          stand_in: standIn,
          covers: null,
        })),
      ),
    );
    expect(chains).toEqual(
      requests
        .filter(({ status }) => status === 'pending')
        .map(({ id, route }) => ({ id, chain_roles: route.chainRoles })),
    );

    const costCentreOf = (tripId) => requests.find(({ id }) => id === tripId)?.fields.costCentre;
    expect(lines.some((line) => line.over_standard)).toBe(true);
    expect(lines).toMatchObject(
      rounds.flatMap(({ id, round, fields, assessment, name }) =>
        fields.lines.map((line, index) => ({
          request_id: id,
          round,
          position: index + 1,
          line_id: line.id,
          date: line.date,
          category: line.category,
          amount: line.amount,
          currency: line.currency,
          fx_rate: line.fxRate,
          nights: line.nights,
          base_amount: apportion(fields.lines)[index],
          over_standard: assessment.findings.some((finding) => finding.lines.includes(line.id)),
          receipt_file_ids: line.receiptFileIds,
          department_name: name,
          ...(fields.tripId && { trip_id: fields.tripId, cost_centre: costCentreOf(fields.tripId) }),
        })),
      ),
    );
    const offTrip = { trip_id: null, cost_centre: sample.cost_centre };
    const onTrip = exportBatch
      ? offTrip
      : { trip_id: sample.fields.tripId, cost_centre: costCentreOf(sample.fields.tripId) };
    expect(lines.filter(({ round }) => round === 10)).toMatchObject([onTrip, offTrip, onTrip]);
  });
});
