/** What Linux says of the processes that a program has started. */
import { readFile, readdir } from 'node:fs/promises';

export interface ProcessUse {
  id: number;
  parentId: number;
  mebibytes: number;
}

async function allProcesses(): Promise<ProcessUse[]> {
  const ids = (await readdir('/proc')).map(Number).filter(Number.isInteger);
  return Promise.all(
    ids.map(async (id) => {
      // It may have ended since it was listed.
      const status = await readFile(`/proc/${id}/status`, 'utf8').catch(() => '');
      const field = (name: string): number =>
        Number(new RegExp(`^${name}:\\s*(\\d+)`, 'm').exec(status)?.[1] ?? 0);
      return { id, parentId: field('PPid'), mebibytes: field('VmRSS') / 1024 };
    }),
  );
}

/** The process, its children, their children, and so on. */
export async function processTree(id: number): Promise<ProcessUse[]> {
  const all = await allProcesses();
  const below = (parent: number): ProcessUse[] =>
    all.filter(({ parentId }) => parentId === parent).flatMap((child) => [child, ...below(child.id)]);
  return [...all.filter((each) => each.id === id), ...below(id)];
}
