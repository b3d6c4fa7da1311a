import { requestPaths, requestTypes } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { Review } from '@/components/approvals/Review';
import { Redirect } from '@/components/frames/Redirect';
import { useParams } from '@/hooks/navigation/useRouter';
import { inboxLink } from '@/services/links';

export default function ApprovalDetailScreen(): ReactNode {
  const { kind, id, only, q } = useParams<'ApprovalDetail'>();
  const type = requestTypes.find((known) => requestPaths[known] === kind);
  if (!type) return <Redirect to={inboxLink} />;
  return (
    <Review
      key={id}
      type={type}
      id={id}
      only={requestTypes.find((known) => known === only) ?? null}
      search={q}
    />
  );
}
