import type { Dashboard } from '@expense-approval/core/contracts/dashboards';
import { applyEdit, type DashboardEdit } from '@expense-approval/core/indicators/edits';
import { ApiProblem, callApi } from './http';

export function dashboardPath(id: string): string {
  return `/dashboards/${encodeURIComponent(id)}`;
}

function putDashboard({ id, ...body }: Dashboard): Promise<Dashboard> {
  return callApi('PUT', dashboardPath(id), { body });
}

function isStaleVersion(error: unknown): boolean {
  return error instanceof ApiProblem && error.problem.code === 'draftChanged';
}

/** Applies the edit to the server's copy, not the one on screen, so that it undoes nothing done elsewhere. */
export async function sendEdit(id: string, edit: DashboardEdit, triesLeft = 3): Promise<Dashboard> {
  try {
    return await putDashboard(applyEdit(await callApi<Dashboard>('GET', dashboardPath(id)), edit));
  } catch (error) {
    if (isStaleVersion(error) && triesLeft > 1) return sendEdit(id, edit, triesLeft - 1);
    throw error;
  }
}

export async function createDashboard({ id, name }: Pick<Dashboard, 'id' | 'name'>): Promise<Dashboard> {
  try {
    return await putDashboard({ id, name, cards: [], version: 0 });
  } catch (error) {
    // An earlier try, under another name, was saved and its reply lost.
    if (isStaleVersion(error)) return sendEdit(id, { kind: 'rename', name });
    throw error;
  }
}
