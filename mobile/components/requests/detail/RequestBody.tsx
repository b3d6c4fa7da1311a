import type { AnyRequest, Claim } from '@expense-approval/core/contracts/requests';
import { takesComments } from '@expense-approval/core/rules/approval/comments';
import { isEditable } from '@expense-approval/core/rules/approval/status';
import { memo, useState, type ReactNode } from 'react';
import { ReductionBanner } from '@/components/approvals/reductions/ReductionBanner';
import { Button } from '@/components/kit/buttons/Button';
import { useSpending } from '@/hooks/reference/useSpending';
import { useI18n } from '@/hooks/wording/useI18n';
import { useEmployee } from '@/hooks/account/useMe';
import { ChangeTripOffer } from '../ChangeTripOffer';
import { CommentBanner } from '../CommentBanner';
import { CommentDialog, commentLabelKey } from '../comments/CommentDialog';
import { QuestionBanner } from '../comments/QuestionBanner';
import { NoticeList } from '../NoticeList';
import { RouteSteps } from '../RouteSteps';
import { Timeline } from '../Timeline';
import { ChangeOrCancel } from './actions/ChangeOrCancel';
import { PdfButton } from './actions/PdfButton';
import { Allowances } from './Allowances';
import { Changes } from './Changes';
import { Facts } from './Facts';
import { Findings } from './Findings';
import { Itinerary } from './Itinerary';
import { Lines } from './Lines';
import { Section } from './Section';
import { Spending } from './Spending';
import { Summary } from './Summary';
import { EarlierVersion, LaterVersion } from './Versions';

function OwnTripOffer({ claim }: { claim: Claim }): ReactNode {
  const trips = useSpending().data?.trips ?? [];
  return <ChangeTripOffer claim={claim} findings={claim.findings} trips={trips} />;
}

/** A whole request, the same for its applicant and its approvers, with what bears on a decision first. */
export const RequestBody = memo(function RequestBody({ request }: { request: AnyRequest }): ReactNode {
  const { t } = useI18n();
  const isOwn = useEmployee().id === request.employeeId;
  const [isCommenting, setCommenting] = useState(false);
  const claim = request.type === 'expense' ? request : undefined;
  return (
    <>
      <CommentBanner request={request} />
      <QuestionBanner request={request} isOwn={isOwn} onReply={() => setCommenting(true)} />
      <LaterVersion request={request} />
      <Summary request={request} isOwn={isOwn} />
      {claim && <ReductionBanner claim={claim} />}
      <EarlierVersion request={request} />
      <Findings request={request} />
      {claim &&
        isOwn &&
        claim.findings.length > 0 &&
        (isEditable(claim.status) || claim.status === 'pending') && <OwnTripOffer claim={claim} />}
      <NoticeList notices={request.notices} noStandard={request.noStandard} lines={claim?.lines} />
      <Changes request={request} />
      {request.type === 'trip' && <Itinerary trip={request} />}
      <Spending request={request} isOwn={isOwn} />
      {claim && <Lines claim={claim} />}
      <Facts request={request} />
      <ChangeOrCancel request={request} />
      {request.allowances.length > 0 && request.spending.length === 0 && !request.replacedById && (
        <Section title={t('requests.detail.allowances')}>
          <Allowances allowances={request.allowances} />
        </Section>
      )}
      {request.timeline.length > 0 && (
        <Section title={t('route.timeline')}>
          <Timeline request={request} />
          {takesComments(request.status) && (
            <Button
              variant="text"
              icon="comment-text-outline"
              label={t(commentLabelKey(request, isOwn))}
              onPress={() => setCommenting(true)}
            />
          )}
        </Section>
      )}
      {isCommenting && <CommentDialog request={request} isOwn={isOwn} onClose={() => setCommenting(false)} />}
      {isOwn && isEditable(request.status) && request.route.length > 0 && (
        <Section title={t('route.title')}>
          <RouteSteps type={request.type} steps={request.route} />
        </Section>
      )}
      <PdfButton request={request} />
    </>
  );
});
