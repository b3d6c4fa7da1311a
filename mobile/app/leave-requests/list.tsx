import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LeaveBalances } from '@/components/requests/LeaveBalances';
import { RequestList } from '@/components/requests/RequestList';
import { refreshRules } from '@/services/queries';

export default function LeaveListScreen(): ReactNode {
  const client = useQueryClient();
  return <RequestList type="leave" intro={<LeaveBalances />} refreshIntro={() => refreshRules(client)} />;
}
