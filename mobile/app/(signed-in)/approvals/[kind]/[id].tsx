import { requestPaths, requestTypes } from '@expense-approval/core/contracts/vocabulary';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Review } from '@/components/approvals/Review';
import { inboxLink } from '@/services/links';

export default function ApprovalDetailScreen(): ReactNode {
  const { kind, id, only } = useLocalSearchParams<{ kind: string; id: string; only?: string }>();
  const type = requestTypes.find((known) => requestPaths[known] === kind);
  if (!type) return <Redirect href={inboxLink} />;
  return <Review key={id} type={type} id={id} only={requestTypes.find((known) => known === only) ?? null} />;
}
