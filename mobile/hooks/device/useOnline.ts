import { useSyncExternalStore } from 'react';
import { isOnline, subscribeToConnectivity } from '@/services/connectivity';

export function useOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, isOnline);
}
