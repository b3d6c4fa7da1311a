import { useQuery } from '@tanstack/react-query';
import { notificationsAreBlocked } from '@/services/push/system-notifications';

/** Asks the system again whenever the user comes back, as from Settings. */
export function useNotificationsBlocked(): boolean {
  return (
    useQuery({ queryKey: ['push', 'blocked'], queryFn: notificationsAreBlocked, networkMode: 'always' })
      .data ?? false
  );
}
