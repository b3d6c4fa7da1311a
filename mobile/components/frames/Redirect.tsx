import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useRouter } from '@/hooks/navigation/useRouter';
import type { Link } from '@/services/links';

/** Replaces the screen that it is on, once that screen is in view. */
export function Redirect({ to }: { to: Link }): ReactNode {
  const router = useRouter();
  const isFocused = useIsFocused();
  const leave = useEffectEvent(() => router.replace(to));
  useEffect(() => {
    if (isFocused) leave();
  }, [isFocused]);
  return null;
}
