/** The device's small services, as their libraries present them. */
import { randomBytes, randomUUID } from 'node:crypto';
import { device, listen, permissionFor } from './state';

export const asyncStorage = {
  getItem: async (key) => device.storage.get(key) ?? null,
  setItem: async (key, value) => void device.storage.set(key, value),
  removeItem: async (key) => void device.storage.delete(key),
  getAllKeys: async () => [...device.storage.keys()],
  multiGet: async (keys) => keys.map((key) => [key, device.storage.get(key) ?? null]),
  multiRemove: async (keys) => keys.forEach((key) => device.storage.delete(key)),
};

export const secureStore = {
  getItemAsync: async (key) => device.secureStore.get(key) ?? null,
  setItemAsync: async (key, value) => void device.secureStore.set(key, value),
  deleteItemAsync: async (key) => void device.secureStore.delete(key),
};

export const network = { addNetworkStateListener: (listener) => listen('network', listener) };

export const localization = {
  getLocales: () => [{ languageCode: device.languageCode, decimalSeparator: device.decimalSeparator }],
};

export const crypto = { randomUUID, getRandomBytes: (count) => new Uint8Array(randomBytes(count)) };

export const screenCapture = {
  preventScreenCapture: async () => void (device.screenshotsBlocked = true),
  allowScreenCapture: async () => void (device.screenshotsBlocked = false),
};

/** Android 13 and later say `denied` until they have been asked. */
function notificationPermission() {
  const permission = permissionFor('notifications');
  const isUnasked = permission.status === 'undetermined' && process.env.EXPO_OS === 'android';
  return isUnasked ? { ...permission, status: 'denied' } : permission;
}

export const notifications = {
  setNotificationHandler() {},
  getPermissionsAsync: async () => notificationPermission(),
  async requestPermissionsAsync() {
    if (device.permissions.notifications === 'undetermined') device.permissions.notifications = 'granted';
    return notificationPermission();
  },
  scheduleNotificationAsync: async ({ content }) => void device.tray.push(content),
  dismissAllNotificationsAsync: async () => void device.tray.splice(0),
  setBadgeCountAsync: async (count) => void (device.iconBadge = count),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: (listener) => listen('notificationTap', listener),
};
