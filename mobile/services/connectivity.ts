/** Online means that the device has a network and the server answers on it. */
import * as Network from 'expo-network';
import { createListeners } from './listeners';
import { serverAddress } from './server-address';

const probeTimeoutMs = 5_000;
const firstPauseMs = 1_000;
const longestPauseMs = 15_000;

const changes = createListeners<boolean>();
let online = true;
let watching = false;
let pauseMs = firstPauseMs;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

export function isOnline(): boolean {
  return online;
}

export const subscribeToConnectivity = changes.subscribe;

/** Every call tells how it went, so the server is probed only while it is out of reach. */
export function reportReachable(reachable: boolean): void {
  if (reachable) {
    clearTimeout(nextProbe);
    nextProbe = undefined;
    pauseMs = firstPauseMs;
  } else if (watching && nextProbe === undefined) {
    nextProbe = setTimeout(() => {
      nextProbe = undefined;
      void probeServer();
    }, pauseMs);
    pauseMs = Math.min(pauseMs * 2, longestPauseMs);
  }
  if (online === reachable) return;
  online = reachable;
  changes.emit(online);
}

export async function probeServer(): Promise<void> {
  const controller = new AbortController();
  const deadline = setTimeout(() => controller.abort(), probeTimeoutMs);
  const reachable = await fetch(`${serverAddress()}/health`, { signal: controller.signal }).then(
    (response) => response.ok,
    () => false,
  );
  clearTimeout(deadline);
  reportReachable(reachable);
}

/** Follows the device's network until the returned function is called. */
export function watchConnectivity(): () => void {
  watching = true;
  const subscription = Network.addNetworkStateListener(({ isConnected }) => {
    if (isConnected) void probeServer();
    else reportReachable(false);
  });
  return () => {
    watching = false;
    subscription.remove();
    clearTimeout(nextProbe);
    nextProbe = undefined;
  };
}
