import type { ReactNode } from 'react';
import { OwedCard } from '@/components/finance/OwedCard';
import { RequestList } from '@/components/requests/RequestList';
import { useMe } from '@/hooks/account/useMe';

export default function ClaimListScreen(): ReactNode {
  const me = useMe();
  const owed = me.data?.owed;
  return (
    <RequestList
      type="expense"
      intro={owed?.count ? <OwedCard {...owed} /> : undefined}
      refreshIntro={me.refetch}
    />
  );
}
