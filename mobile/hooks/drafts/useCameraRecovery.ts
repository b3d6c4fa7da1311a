import { useEffect } from 'react';
import { recoverPhoto } from '@/services/drafts';
import { formLink } from '@/services/links';
import { useRouter } from '@/hooks/navigation/useRouter';

/** Takes the user back to their form, with the photo in it, if Android ended the app while they took it. */
export function useCameraRecovery(): void {
  const router = useRouter();
  useEffect(() => {
    void recoverPhoto().then((draft) => draft && router.push(formLink(draft.type, { id: draft.id })));
  }, [router]);
}
