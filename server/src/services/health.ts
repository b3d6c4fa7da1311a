import { ping } from '../storage/ping';
import type { Backend } from './backend';

export async function checkHealth(backend: Backend): Promise<{ status: 'ok' }> {
  await backend.database.connect(ping);
  return { status: 'ok' };
}
