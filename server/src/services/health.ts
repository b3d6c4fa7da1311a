import { diskSpace } from '../storage/files/disk';
import { ping } from '../storage/ping';
import type { Backend } from './backend';
import { Refusal } from './refusal';

export async function requireDiskSpace({ dataFolder }: Backend): Promise<void> {
  if ((await diskSpace(dataFolder)).isFull) throw diskFull();
}

export function diskFull(): Refusal {
  return new Refusal('unavailable', "The server's disk is full; try again later");
}

export async function checkHealth(backend: Backend): Promise<{ status: 'ok' }> {
  await backend.database.connect(ping);
  await requireDiskSpace(backend);
  return { status: 'ok' };
}
