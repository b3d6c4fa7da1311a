import type { ReactNode } from 'react';
import { RequestList } from '@/components/requests/RequestList';

export default function ClaimListScreen(): ReactNode {
  return <RequestList type="expense" />;
}
