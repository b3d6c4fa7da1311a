import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { DetailFrame } from '@/components/frames/DetailFrame';
import { readableData } from '@/components/frames/QueryPlaceholder';
import { Redirect } from '@/components/frames/Redirect';
import { useI18n } from '@/hooks/wording/useI18n';
import { useEmployee } from '@/hooks/account/useMe';
import { useRequest } from '@/hooks/requests/useRequests';
import { useParams } from '@/hooks/navigation/useRouter';
import { listLink, reviewLink } from '@/services/links';
import { ApplicantActions, hasApplicantActions } from './actions/ApplicantActions';
import { RequestBody } from './RequestBody';
import { WithReceipts } from './WithReceipts';

/** The applicant's screen for the request that the route's `id` names. */
export function OwnRequest({ type }: { type: RequestType }): ReactNode {
  const { t } = useI18n();
  const { id } = useParams<'TripDetail' | 'ClaimDetail' | 'LeaveDetail'>();
  const employee = useEmployee();
  const query = useRequest(type, id);

  // An applicant may well send their approver the address that they see.
  if (query.data && query.data.employeeId !== employee.id) return <Redirect to={reviewLink(query.data)} />;

  return (
    // A copy takes over its original's screen once it is submitted, and starts at the top.
    <WithReceipts key={id} request={readableData(query)}>
      <DetailFrame<AnyRequest>
        title={t(`requests.${type}.one`)}
        parent={listLink(type)}
        query={query}
        actions={(request) => hasApplicantActions(request) && <ApplicantActions request={request} />}
      >
        {(request) => <RequestBody request={request} />}
      </DetailFrame>
    </WithReceipts>
  );
}
