import type { Reading } from '@expense-approval/core/contracts/readings';
import { callApi } from '../http';

export function fetchReading(fileId: string, signal: AbortSignal): Promise<Reading> {
  return callApi<Reading>('GET', `/files/${fileId}/reading`, { signal });
}
