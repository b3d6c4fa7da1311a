/** Push without a vendor: a made-up token, and messages fetched from the server while the app is open. */
import type { Notification } from '@expense-approval/core/contracts/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { Platform } from 'react-native';
import { isOnline } from '../connectivity';
import { callApi } from '../http';
import { createListeners } from '../listeners';
import type { PushChannel } from './channel';

const rememberedIds = 200;
const unregisterTimeoutMs = 3_000;

interface Registration {
  token: string;
  /** Null until the first fetch, whose messages are from before this device registered. */
  deliveredIds: number[] | null;
}

interface LocalPushChannel extends PushChannel {
  /** Delivers what the server has that this device has not seen. */
  collect(): Promise<void>;
  emit(message: Notification): void;
}

function newToken(): string {
  return `local-${Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}

function createLocalPushChannel(userId: string): LocalPushChannel {
  const storageKey = `push:${userId}`;
  const messages = createListeners<Notification>();

  const load = async (): Promise<Registration | null> =>
    JSON.parse((await AsyncStorage.getItem(storageKey)) ?? 'null');
  const save = (registration: Registration): Promise<void> =>
    AsyncStorage.setItem(storageKey, JSON.stringify(registration));

  return {
    onMessage: messages.subscribe,
    emit: messages.emit,

    async register() {
      const registration = (await load()) ?? { token: newToken(), deliveredIds: null };
      await save(registration);
      await callApi('POST', '/device-tokens', { body: { token: registration.token, platform: Platform.OS } });
      return registration.token;
    },

    async collect() {
      const { items } = await callApi<{ items: Notification[] }>('GET', '/notifications');
      const registration = await load();
      if (!registration) return;
      const { token, deliveredIds } = registration;
      const unseen = items.filter(({ id }) => !deliveredIds?.includes(id)).reverse();
      if (deliveredIds && unseen.length === 0) return;
      await save({
        token,
        deliveredIds: [...(deliveredIds ?? []), ...unseen.map(({ id }) => id)].slice(-rememberedIds),
      });
      if (deliveredIds) unseen.forEach(messages.emit);
    },

    async unregister() {
      const registration = await load();
      await AsyncStorage.removeItem(storageKey);
      if (!registration || !isOnline()) return;
      // Nothing is ever sent to a local token, so one that stays on the server does no harm.
      await callApi('DELETE', `/device-tokens/${registration.token}`, {
        timeoutMs: unregisterTimeoutMs,
      }).catch(() => undefined);
    },
  };
}

const channels = new Map<string, LocalPushChannel>();

export function pushChannelOf(userId: string): LocalPushChannel {
  const channel = channels.get(userId) ?? createLocalPushChannel(userId);
  channels.set(userId, channel);
  return channel;
}
