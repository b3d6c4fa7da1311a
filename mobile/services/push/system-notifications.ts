/** The phone's notification tray and icon badge. */
import * as Notifications from 'expo-notifications';
import type { Link } from '../links';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android 13 and later say `denied` before they have been asked, so only `canAskAgain` tells a refusal. */
async function permission(): Promise<'granted' | 'askable' | 'blocked'> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

/** Only Settings can change it then. */
export async function notificationsAreBlocked(): Promise<boolean> {
  return (await permission()) === 'blocked';
}

export async function askToNotify(): Promise<void> {
  if ((await permission()) === 'askable') await Notifications.requestPermissionsAsync();
}

/** Answers whether the system showed it. Tapping it opens `link`. */
export async function showNotification(title: string, link: Link): Promise<boolean> {
  if ((await permission()) !== 'granted') return false;
  await Notifications.scheduleNotificationAsync({ content: { title, data: { link } }, trigger: null });
  return true;
}

/** Also tells of the tap that started the app. Answers the function that unsubscribes. */
export function subscribeToNotificationTaps(open: (link: Link) => void): () => void {
  function follow(response: Notifications.NotificationResponse | null): void {
    const link = response?.notification.request.content.data?.link as Link | undefined;
    if (!link?.screen) return;
    Notifications.clearLastNotificationResponse();
    open(link);
  }
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}

export async function setIconBadge(count: number): Promise<void> {
  await Notifications.setBadgeCountAsync(count);
}

export async function clearNotifications(): Promise<void> {
  await Promise.all([Notifications.dismissAllNotificationsAsync(), setIconBadge(0)]);
}
