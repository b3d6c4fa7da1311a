/** The phone's notification tray and icon badge. */
import type * as ExpoNotifications from 'expo-notifications';
import type { Link } from '../links';

let loaded: typeof ExpoNotifications | null | undefined;

/** Null in Expo Go on Android, where loading the library throws. */
function library(): typeof ExpoNotifications | null {
  if (loaded !== undefined) return loaded;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    loaded = require('expo-notifications') as typeof ExpoNotifications;
    loaded.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
  } catch {
    loaded = null;
  }
  return loaded;
}

export async function notificationsAreBlocked(): Promise<boolean> {
  return (await library()?.getPermissionsAsync())?.status === 'denied';
}

/** Asks once; after a refusal only Settings can change it. */
export async function askToNotify(): Promise<void> {
  if ((await library()?.getPermissionsAsync())?.status === 'undetermined')
    await library()?.requestPermissionsAsync();
}

/** Answers whether the system showed it. Tapping it opens `link`. */
export async function showNotification(title: string, link: Link): Promise<boolean> {
  if (!(await library()?.getPermissionsAsync())?.granted) return false;
  await library()?.scheduleNotificationAsync({ content: { title, data: { link } }, trigger: null });
  return true;
}

/** Also tells of the tap that started the app. Answers the function that unsubscribes. */
export function subscribeToNotificationTaps(open: (link: Link) => void): () => void {
  function follow(response: ExpoNotifications.NotificationResponse | null | undefined): void {
    const link = response?.notification.request.content.data?.link as Link | undefined;
    if (!link?.screen) return;
    library()?.clearLastNotificationResponse();
    open(link);
  }
  follow(library()?.getLastNotificationResponse());
  const subscription = library()?.addNotificationResponseReceivedListener(follow);
  return () => subscription?.remove();
}

export async function setIconBadge(count: number): Promise<void> {
  await library()?.setBadgeCountAsync(count);
}

export async function clearNotifications(): Promise<void> {
  await Promise.all([library()?.dismissAllNotificationsAsync(), setIconBadge(0)]);
}
