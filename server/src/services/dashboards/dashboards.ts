import { isDeepStrictEqual } from 'node:util';
import type {
  Dashboard,
  PeriodChoice,
  Readings,
  SaveDashboard,
} from '@expense-approval/core/contracts/dashboards';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import { arrangeCards } from '@expense-approval/core/indicators/edits';
import { indicatorsByCode } from '@expense-approval/core/indicators/library';
import { limits } from '@expense-approval/core/limits';
import {
  deleteDashboardRow,
  selectDashboard,
  selectDashboards,
  upsertDashboard,
} from '../../storage/indicators/dashboards';
import { lockApplicant } from '../../storage/locks';
import { type Actor, type Backend, reading, writing } from '../backend';
import { Refusal, invalid, notFound } from '../refusal';
import { readIndicators } from './indicators';

function cardErrors(cards: SaveDashboard['cards']): FieldError[] {
  const codes = cards.map((card) => card.indicatorId);
  return codes.flatMap((code, index): FieldError[] => {
    const path = `cards.${index}.indicatorId`;
    if (!indicatorsByCode.has(code)) return [{ path, code: 'unknown' }];
    return codes.indexOf(code) < index ? [{ path, code: 'repeated' }] : [];
  });
}

export async function listDashboards(backend: Backend, actor: Actor): Promise<{ items: Dashboard[] }> {
  return { items: await reading(backend, actor, (scope) => selectDashboards(scope, { ownerId: actor.id })) };
}

export async function getDashboard(backend: Backend, actor: Actor, id: string): Promise<Dashboard> {
  const [dashboard] = await reading(backend, actor, (scope) =>
    selectDashboard(scope, { ownerId: actor.id, id }),
  );
  if (!dashboard) throw notFound();
  return dashboard;
}

export async function saveDashboard(
  backend: Backend,
  actor: Actor,
  id: string,
  { name, version, cards: sentCards }: SaveDashboard,
): Promise<Dashboard> {
  const errors = cardErrors(sentCards);
  if (errors.length > 0) throw invalid(errors);
  const cards = arrangeCards(sentCards);

  return writing(backend, actor, async (scope) => {
    await lockApplicant(scope, { employeeId: actor.id });
    const owned = await selectDashboards(scope, { ownerId: actor.id });
    const stored = owned.find((dashboard) => dashboard.id === id);
    if (stored) {
      // Before the version, so that a save repeated after a lost reply is not taken for a conflict.
      if (stored.name === name && isDeepStrictEqual(stored.cards, cards)) return stored;
      if (stored.version !== version)
        throw new Refusal('draftChanged', 'This dashboard was changed elsewhere');
    } else if (version !== 0) {
      throw notFound();
    } else if (owned.length >= limits.dashboardsPerEmployee) {
      throw invalid([{ path: 'dashboards', code: 'tooMany', limit: limits.dashboardsPerEmployee }]);
    }
    const saved = { id, name, cards, version: version + 1 };
    await upsertDashboard(scope, actor.id, saved, backend.now());
    return saved;
  });
}

export async function deleteDashboard(backend: Backend, actor: Actor, id: string): Promise<void> {
  const deleted = await writing(backend, actor, async (scope) => {
    // Or a save that has just read the dashboard would bring it back.
    await lockApplicant(scope, { employeeId: actor.id });
    return deleteDashboardRow(scope, { ownerId: actor.id, id });
  });
  if (deleted.length === 0) throw notFound();
}

export async function readDashboard(
  backend: Backend,
  actor: Actor,
  id: string,
  choice: PeriodChoice,
): Promise<Readings> {
  const { cards } = await getDashboard(backend, actor, id);
  return readIndicators(
    backend,
    actor,
    cards.map((card) => card.indicatorId),
    choice,
  );
}
