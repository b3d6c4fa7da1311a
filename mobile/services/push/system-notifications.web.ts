/** The web app asks for no permission: it shows a message in the page, and relies on its badges. */
import type * as native from './system-notifications';

export const notificationsAreBlocked: typeof native.notificationsAreBlocked = () => Promise.resolve(false);
export const askToNotify: typeof native.askToNotify = () => Promise.resolve();
export const showNotification: typeof native.showNotification = () => Promise.resolve(false);
export const subscribeToNotificationTaps: typeof native.subscribeToNotificationTaps = () => () => undefined;
export const setIconBadge: typeof native.setIconBadge = () => Promise.resolve();
export const clearNotifications: typeof native.clearNotifications = () => Promise.resolve();
