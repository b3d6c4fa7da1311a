import type { ReactNode } from 'react';
import { Inbox } from '@/components/approvals/Inbox';
import { NothingOpen } from '@/components/desk/NothingOpen';
import { useIsDesk } from '@/hooks/device/useIsDesk';

/** At a desk the inbox is `DeskLayout`'s queue, which stays in place while its requests open. */
export default function ApprovalsScreen(): ReactNode {
  return useIsDesk() ? <NothingOpen /> : <Inbox />;
}
