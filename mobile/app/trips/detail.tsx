import type { ReactNode } from 'react';
import { OwnRequest } from '@/components/requests/detail/OwnRequest';

export default function TripDetailScreen(): ReactNode {
  return <OwnRequest type="trip" />;
}
