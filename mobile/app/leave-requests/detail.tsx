import type { ReactNode } from 'react';
import { OwnRequest } from '@/components/requests/detail/OwnRequest';

export default function LeaveDetailScreen(): ReactNode {
  return <OwnRequest type="leave" />;
}
