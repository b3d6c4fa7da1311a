import type { ReactNode } from 'react';
import { RequestList } from '@/components/requests/RequestList';

export default function TripListScreen(): ReactNode {
  return <RequestList type="trip" />;
}
