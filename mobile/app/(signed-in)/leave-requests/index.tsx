import type { ReactNode } from 'react';
import { LeaveBalances } from '@/components/requests/LeaveBalances';
import { RequestList } from '@/components/requests/RequestList';

export default function LeaveListScreen(): ReactNode {
  return <RequestList type="leave" intro={<LeaveBalances />} />;
}
