/** Every submitted trip and claim of the organisation. */
import { shiftDay } from '@expense-approval/core/calendar';
import { groupBy } from '@expense-approval/core/collections';
import {
  type RegisterChoices,
  type RegisterFilter,
  type RegisterItem,
  type RegisterPage,
  type RegisterQuery,
  type Subtotals,
  registerFlags,
} from '@expense-approval/core/contracts/finance';
import { idSchema } from '@expense-approval/core/contracts/primitives';
import { type Category, categories } from '@expense-approval/core/contracts/vocabulary';
import { limits } from '@expense-approval/core/limits';
import { Decimal, sum } from '@expense-approval/core/money';
import { searchWords } from '@expense-approval/core/search';
import * as z from 'zod';
import {
  type RegisterCriteria,
  type RegisterGroup,
  type RegisterRow,
  selectRegisterGroups,
  selectRegisterPage,
} from '../../storage/finance/register';
import type { Position } from '../../storage/requests/lists';
import type { Actor, Backend } from '../backend';
import { cursorMoment, readCursor, writeCursor } from '../cursor';
import type { Directory } from '../directory';
import { invalid } from '../refusal';
import { headerOf } from '../requests/header';
import { startOfDayIn } from '../start-of-day';
import { readingAsFinance, requireFinance } from './access';

/** It carries the count and total, so that only the first page adds up what may be a million rows. */
const cursorSchema = z.tuple([cursorMoment, idSchema, z.coerce.number(), z.coerce.number()]);

export function criteriaOf(
  { from, to, q = '', ...filter }: RegisterFilter,
  actor: Actor,
  directory: Directory,
): RegisterCriteria {
  if (from && to && to < from) throw invalid([{ path: 'to', code: 'endBeforeStart' }]);
  const { timeZone } = directory.organisation;
  return {
    ...filter,
    readerId: actor.id,
    since: from ? startOfDayIn(timeZone, from) : undefined,
    before: to ? startOfDayIn(timeZone, shiftDay(to, 1)) : undefined,
    words: searchWords(q).map((word) => ({ word, employeeIds: directory.idsOfPeopleNamed(word) })),
  };
}

export function tallyOf(groups: readonly RegisterGroup[]): { count: number; total: number } {
  return { count: groups.reduce((count, group) => count + group.count, 0), total: sumOf(groups, 'total') };
}

function sumOf<Name extends string>(
  rows: readonly Record<Name, string | number | null>[],
  name: Name,
): number {
  return sum(rows.map((row) => new Decimal(row[name] ?? 0))).toNumber();
}

function subtotalsOf(groups: readonly RegisterGroup[], directory: Directory): Subtotals {
  const byType = (some: readonly RegisterGroup[]): Subtotals['types'] => ({
    expense: tallyOf(some.filter(({ type }) => type === 'expense')),
    trip: tallyOf(some.filter(({ type }) => type === 'trip')),
  });
  const largestFirst = (a: { total: number }, b: { total: number }): number => b.total - a.total;
  return {
    types: byType(groups),
    departments: [...groupBy(groups, ({ departmentId }) => departmentId)]
      .map(([id, some]) => ({
        id,
        name: directory.department(id).name,
        ...tallyOf(some),
        types: byType(some),
      }))
      .sort(largestFirst),
    categories: categories
      .map((category) => ({ category, total: sumOf(groups, category) }))
      .filter(({ total }) => total > 0)
      .sort(largestFirst),
  };
}

export function amountOf({ parts, inForce }: RegisterRow, name: Category | 'total'): number {
  return inForce ? sumOf(parts, name) : 0;
}

export function registerItemOf(row: RegisterRow, directory: Directory): RegisterItem {
  const { request, headline, reduced, receiptNotices } = row;
  const flags = [headline.overStandard && 'overStandard', reduced && 'reduced', ...receiptNotices];
  return Object.assign(headerOf(request, row.openStep, directory), headline, {
    amount: amountOf(row, 'total'),
    department: directory.department(row.departmentId).name,
    costCentres: row.parts.map(({ costCentre }) => costCentre),
    flags: registerFlags.filter((flag) => flags.includes(flag)),
    batch: request.batch?.number ?? null,
  });
}

export function positionOf({ request }: RegisterRow): Position {
  return { at: request.submittedAt?.toISOString() ?? '', id: request.id };
}

/** Just before the latest match, so that a search for an old request walks past no newer ones. */
export function firstPosition(groups: readonly RegisterGroup[]): Position {
  const latest = Math.max(0, ...groups.map((group) => group.latest.getTime()));
  return { at: new Date(latest + 1).toISOString(), id: '00000000-0000-0000-0000-000000000000' };
}

export function listRegister(
  backend: Backend,
  actor: Actor,
  { cursor, ...filter }: RegisterQuery,
): Promise<RegisterPage> {
  return readingAsFinance(backend, actor, async (scope, known) => {
    const criteria = criteriaOf(filter, actor, known);
    const later = readCursor(cursorSchema, cursor);
    const groups = later ? [] : await selectRegisterGroups(scope, criteria);
    const { count, total } = later ? { count: later[2], total: later[3] } : tallyOf(groups);
    const after = later ? { at: later[0], id: later[1] } : firstPosition(groups);
    // Asking for no more than there are ends the walk at the last match.
    const rows = await selectRegisterPage(
      scope,
      criteria,
      after,
      Math.min(later ? Infinity : count, limits.pageSize + 1),
    );
    const directory = await backend.directories.at(scope, rows[0]?.revision ?? actor.revision);
    const shown = rows.slice(0, limits.pageSize);
    const last = rows.length > shown.length && shown.map(positionOf).at(-1);
    return {
      items: shown.map((row) => registerItemOf(row, directory)),
      count,
      total,
      subtotals: later ? undefined : subtotalsOf(groups, directory),
      nextCursor: last ? writeCursor([last.at, last.id, count, total]) : null,
    };
  });
}

export async function registerChoices(backend: Backend, actor: Actor): Promise<RegisterChoices> {
  const directory = await requireFinance(backend, actor);
  const byName = (a: { name: string }, b: { name: string }): number => a.name.localeCompare(b.name);
  return {
    employees: directory.allEmployees.map(({ id, name, code }) => ({ id, name, code })).sort(byName),
    departments: directory.allDepartments.map(({ id, name }) => ({ id, name })).sort(byName),
    costCentres: directory.referenceFor(actor.id).costCentres,
  };
}
