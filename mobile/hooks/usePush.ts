import type { Notification } from '@expense-approval/core/contracts/account';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { requestPath, reviewLink } from '@/services/links';
import { pushChannelOf } from '@/services/push/local-channel';
import {
  askToNotify,
  clearNotifications,
  setIconBadge,
  showNotification,
  subscribeToNotificationTaps,
} from '@/services/push/system-notifications';
import { pollMs } from '@/services/queries';
import { reloadRequest } from '@/services/request-cache';
import { showToast } from '@/services/toast';
import { useI18n } from './useI18n';
import { useEmployee, useMe } from './useMe';

function linkOf({ event, type, requestId: id }: Notification): string {
  return event === 'assigned' ? reviewLink({ type, id }) : requestPath({ type, id });
}

/** Mounted once for the signed-in user: registers the device, announces messages, and keeps the icon's badge. */
export function usePush(): void {
  const { t } = useI18n();
  const client = useQueryClient();
  const { id, notifyByPush } = useEmployee();
  const waiting = useMe().data?.badges.approvals ?? 0;
  const channel = pushChannelOf(id);
  const pathname = usePathname();
  const shownPath = useRef(pathname);
  useEffect(() => {
    shownPath.current = pathname;
  }, [pathname]);

  // As queries, both wait while offline and stop while the app is in the background.
  const registration = useQuery({
    queryKey: ['push', 'registration', notifyByPush],
    queryFn: () => (notifyByPush ? channel.register() : channel.unregister().then(() => null)),
    staleTime: Infinity,
    gcTime: 0,
  });
  useQuery({
    queryKey: ['push', 'messages'],
    queryFn: () => channel.collect().then(() => null),
    enabled: Boolean(registration.data),
    refetchInterval: pollMs,
  });

  useEffect(() => {
    if (notifyByPush) void askToNotify();
  }, [notifyByPush]);

  useEffect(
    () =>
      channel.onMessage(async (message) => {
        reloadRequest(client, message.requestId);
        if (shownPath.current.endsWith(message.requestId)) return;
        const text = t(`home.notification.${message.event}`, {
          name: message.actorName,
          number: message.number,
        });
        const link = linkOf(message);
        if (await showNotification(text, link)) return;
        showToast(text, { label: t('common.open'), onPress: () => router.push(link) });
      }),
    [channel, client, t],
  );

  useEffect(() => subscribeToNotificationTaps((link) => router.push(link)), []);
  useEffect(() => void setIconBadge(waiting), [waiting]);
  useEffect(() => () => void clearNotifications(), []);
}
