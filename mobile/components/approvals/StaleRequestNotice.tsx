import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { decisions } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { Banner } from '@/components/kit/feedback/Banner';
import { Button } from '@/components/kit/buttons/Button';
import { Text } from '@/components/kit/text/Text';
import { useI18n } from '@/hooks/wording/useI18n';
import { useEmployee } from '@/hooks/account/useMe';
import { ApiProblem } from '@/services/http';

interface Props {
  request: AnyRequest;
  /** The server's answer to this approver's decision, if they made one. */
  refusal: Error | null;
  comment: string;
  /** Whether `request` is newer than the one that they read. */
  isReloaded: boolean;
  hasNext: boolean;
  onSeen(): void;
  onSkip(): void;
}

/** Takes the place of the decision buttons when a request has moved on while it was open. */
export function StaleRequestNotice({
  request,
  refusal,
  comment,
  isReloaded,
  hasNext,
  onSeen,
  onSkip,
}: Props): ReactNode {
  const { t, formatMoment } = useI18n();
  const { id: myId } = useEmployee();
  const code = refusal instanceof ApiProblem ? refusal.problem.code : undefined;
  const processed = t('problems.alreadyProcessed');

  if (isReloaded && request.allowed.includes('approve')) {
    return (
      <>
        <Banner
          tone="warning"
          title={code === 'alreadyProcessed' ? processed : undefined}
          message={t('approvals.changed')}
        />
        <Button variant="secondary" label={t('approvals.reviewed')} onPress={onSeen} />
      </>
    );
  }

  // Their own decision, made on another device or one whose reply was lost.
  const latest = request.timeline.findLast(({ action }) => action !== 'comment' && action !== 'remind');
  const ownDecision =
    isReloaded && latest?.actorId === myId && decisions.find((decision) => decision === latest.action);
  const wasMoved = code === 'notYourStep' || (!code && latest?.action === 'reassign');
  const isUnsent = comment.trim() !== '' && !(ownDecision && latest.comment === comment.trim());
  return (
    <>
      <Banner
        tone={ownDecision && !code ? 'success' : 'warning'}
        title={wasMoved ? t('approvals.noLongerYours') : processed}
        message={
          ownDecision ? t(`approvals.youDid.${ownDecision}`, { when: formatMoment(latest.at) }) : undefined
        }
      >
        {isUnsent && (
          <Text selectable variant="small" color="warning" numberOfLines={4}>
            {t('approvals.unsentComment', { comment })}
          </Text>
        )}
      </Banner>
      <Button label={t(hasNext ? 'approvals.next' : 'approvals.backToInbox')} onPress={onSkip} />
    </>
  );
}
