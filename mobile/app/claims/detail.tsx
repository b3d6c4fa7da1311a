import type { ReactNode } from 'react';
import { OwnRequest } from '@/components/requests/detail/OwnRequest';

export default function ClaimDetailScreen(): ReactNode {
  return <OwnRequest type="expense" />;
}
