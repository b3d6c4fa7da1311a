import { isForApprover, type Notification } from '@expense-approval/core/contracts/account';
import { useNavigation, type NavigationState } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type Link, requestLink, reviewLink } from '@/services/links';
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
import { useI18n } from '@/hooks/wording/useI18n';
import { useEmployee, useMe } from '@/hooks/account/useMe';
import { useRouter } from '@/hooks/navigation/useRouter';

function linkOf({ event, type, requestId: id }: Notification): Link {
  return isForApprover(event) ? reviewLink({ type, id }) : requestLink({ type, id });
}

function isShown(state: NavigationState | undefined, requestId: string): boolean {
  const { name, params } = state?.routes.at(-1) ?? {};
  return Boolean(name?.endsWith('Detail')) && (params as { id?: string } | undefined)?.id === requestId;
}

/** Mounted once for the signed-in user: registers the device, announces messages, and keeps the icon's badge. */
export function usePush(): void {
  const { t } = useI18n();
  const client = useQueryClient();
  const { id, notifyByPush } = useEmployee();
  const waiting = useMe().data?.badges.approvals ?? 0;
  const channel = pushChannelOf(id);
  const router = useRouter();
  const navigation = useNavigation();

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
        if (isShown(navigation.getState(), message.requestId)) return;
        const text = t(`home.notification.${message.event}`, {
          name: message.actorName,
          number: message.number,
        });
        const link = linkOf(message);
        if (await showNotification(text, link)) return;
        showToast(text, { label: t('common.open'), onPress: () => router.push(link) });
      }),
    [channel, client, navigation, router, t],
  );

  useEffect(() => subscribeToNotificationTaps(router.push), [router]);
  useEffect(() => void setIconBadge(waiting), [waiting]);
  useEffect(() => () => void clearNotifications(), []);
}
