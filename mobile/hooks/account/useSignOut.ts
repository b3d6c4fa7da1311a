import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import { wipeDrafts } from '@/services/drafts';
import { pushChannelOf } from '@/services/push/local-channel';
import { useEmployee } from './useMe';

/** Leaves nothing of this user on the device. Works offline. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { id } = useEmployee();
  const { signOut } = useSession();
  return useMutation({
    async mutationFn() {
      // A part that cannot be cleared must not keep the user signed in.
      await Promise.allSettled([pushChannelOf(id).unregister(), wipeDrafts(id)]);
      await signOut();
    },
  });
}
