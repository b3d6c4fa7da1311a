/** The approved claims that are in no batch, by employee. */
import { groupBy } from '@expense-approval/core/collections';
import type { Payable, PayablesPage } from '@expense-approval/core/contracts/finance';
import { idSchema } from '@expense-approval/core/contracts/primitives';
import { requestNumber } from '@expense-approval/core/contracts/vocabulary';
import { Decimal, sum } from '@expense-approval/core/money';
import * as z from 'zod';
import { revisionNow } from '../../storage/directory';
import { selectRestore } from '../../storage/exports/restores';
import {
  type WaitingClaim,
  type WaitingTotals,
  selectWaitingClaims,
  selectWaitingTotals,
} from '../../storage/finance/payables';
import type { Actor, Backend } from '../backend';
import { readCursor, writeCursor } from '../cursor';
import { claimsLeftOut, holdOf } from '../exports/batches';
import { invalid } from '../refusal';
import { readingAsFinance } from './access';

/** A page ends with the employee who takes it to this many, so that nobody's claims are split. */
const claimsPerPage = 50;
const { compare } = new Intl.Collator('zh');

interface Named {
  id: string;
  name: string;
}

function byName(a: Named, b: Named): number {
  return compare(a.name, b.name) || (a.id < b.id ? -1 : Number(a.id > b.id));
}

function firstPage<Payee extends { count: number }>(payees: readonly Payee[]): Payee[] {
  let claims = 0;
  return payees.filter(({ count }) => (claims += count) - count < claimsPerPage);
}

export function listPayables(
  backend: Backend,
  actor: Actor,
  cursor: string | undefined,
): Promise<PayablesPage> {
  return readingAsFinance(backend, actor, async (scope) => {
    const restore = await selectRestore(scope);
    const heldThrough = restore?.heldThroughSerial ?? 0;
    const leftOut = await claimsLeftOut(scope);
    const totals = await selectWaitingTotals(
      scope,
      heldThrough,
      leftOut.map(({ id }) => id),
    );
    const directory = await backend.directories.at(scope, await revisionNow(scope));

    const [afterId] = readCursor(z.tuple([idSchema]), cursor) ?? [];
    const after = directory.allEmployees.find(({ id }) => id === afterId);
    if (afterId && !after) throw invalid([{ path: 'cursor', code: 'invalid' }]);
    const remaining = totals
      .map(({ employeeId, count }) => ({ id: employeeId, name: directory.employee(employeeId).name, count }))
      .filter((payee) => !after || byName(payee, after) > 0)
      .sort(byName);
    const page = firstPage(remaining);
    const claims = await selectWaitingClaims(
      scope,
      page.map(({ id }) => id),
    );

    const reasons = new Map(leftOut.map(({ id, reason }) => [id, reason]));
    const payableOf = ({ id, serial, title, total, approvedAt }: WaitingClaim): Payable => ({
      id,
      number: requestNumber('expense', serial),
      title,
      total,
      approvedAt: approvedAt.toISOString(),
      obstacle: serial <= heldThrough ? 'held' : (reasons.get(id) ?? null),
    });
    const byEmployee = groupBy(claims, ({ employeeId }) => employeeId);
    const all = (name: Exclude<keyof WaitingTotals, 'employeeId' | 'firstSubmittedAt'>): number =>
      sum(totals.map((row) => new Decimal(row[name]))).toNumber();
    const hasRestored = restore && totals.some((row) => row.firstSubmittedAt <= restore.backupTakenAt);
    const last = page.length < remaining.length && page.at(-1);
    return {
      items: page.flatMap(({ id, name }) => {
        // A colleague's batch may have taken them since they were counted.
        const own = byEmployee.get(id)?.map(payableOf) ?? [];
        const total = sum(own.map((claim) => claim.total)).toNumber();
        const placing = { code: directory.employee(id).code, department: directory.departmentOf(id).name };
        return own.length > 0 ? { id, name, ...placing, count: own.length, total, claims: own } : [];
      }),
      count: all('count'),
      total: all('total'),
      ready: { count: all('readyCount'), total: all('readyTotal') },
      hold: await holdOf(scope, restore),
      restoredFrom: hasRestored ? restore.backupTakenAt.toISOString() : null,
      nextCursor: last ? writeCursor([last.id]) : null,
    };
  });
}
