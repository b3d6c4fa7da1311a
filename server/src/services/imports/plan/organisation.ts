import { randomUUID } from 'node:crypto';
import type { Connection } from '../../../storage/database';
import { type OrganisationRow, selectOrganisations } from '../../../storage/directory';
import { chooseOrganisation } from '../../choose-organisation';
import { merge } from './merge';
import type { Rows } from '../read/rows';
import { type Remarks, quoted, someOf } from '../report';
import { folded } from '../spelling';

export interface OrganisationPlan {
  organisation: OrganisationRow;
  before: OrganisationRow | undefined;
}

/** Which organisation the import is for. Null, with a problem, when that cannot be told. */
export async function planOrganisation(
  connection: Connection,
  { organisation: [row, ...others], employees }: Rows,
  { org, demo = false }: { org?: string; demo?: boolean },
  remarks: Remarks,
): Promise<OrganisationPlan | null> {
  const stored = await selectOrganisations(connection);
  if (stored.some((organisation) => organisation.demo !== demo)) {
    const message = demo
      ? 'This store holds real data, so the demo company cannot go into it'
      : 'This store holds the demo company, whose passwords are public. Use another data folder or database';
    remarks.problem({}, null, message);
    return null;
  }

  if (!row) {
    const chosen = chooseOrganisation(stored, org);
    if (typeof chosen !== 'string') return { organisation: chosen, before: chosen };
    remarks.problem({}, null, chosen);
    return null;
  }

  for (const other of others) remarks.problem(other, 'code', 'An import is for one organisation');
  const { code, name = '' } = row.values;
  if (code && stored.length > 0 && !stored.some((known) => folded(known.code) === folded(code))) {
    const codes = someOf(stored.map((known) => known.code));
    // With other people under another name it is another company. Anything less may be a mistyped code.
    const isDistinct = employees.length > 0 && !stored.some((known) => folded(known.name) === folded(name));
    if (!isDistinct && org === undefined) {
      const message = `There is no organisation ${quoted(code)}, only ${codes}. Correct the code, or give --org ${code} to add another organisation`;
      remarks.problem(row, 'code', message);
      return null;
    }
    remarks.warn(`${quoted(code)} is a new organisation, beside ${codes}`);
  }
  const fresh = (): Partial<OrganisationRow> => ({ id: randomUUID(), revision: 1, demo, timeZone: 'UTC' });
  const [merged] = merge(
    { sheet: 'organisation', rows: [row], stored, key: ['code'], fresh },
    remarks,
  ).merged;
  if (!merged) return null;
  const organisation = merged.record;
  if (org !== undefined && folded(org) !== folded(organisation.code))
    remarks.problem(
      row,
      'code',
      `${quoted(organisation.code)} is not the --org that was given, ${quoted(org)}`,
    );
  return { organisation, before: stored.find(({ id }) => id === organisation.id) };
}
