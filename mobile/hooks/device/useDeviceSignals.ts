import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { isOnline, probeServer, subscribeToConnectivity, watchConnectivity } from '@/services/connectivity';

/** Lets queries pause while offline, and refresh when the server or the user comes back. */
export function useDeviceSignals(): void {
  useEffect(() => {
    onlineManager.setOnline(isOnline());
    onlineManager.setEventListener(subscribeToConnectivity);
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) => {
        setFocused(state === 'active');
        if (state === 'active' && !isOnline()) void probeServer();
      });
      return () => subscription.remove();
    });
    return watchConnectivity();
  }, []);
}
