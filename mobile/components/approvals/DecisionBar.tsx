import { fieldErrorsOf } from '@expense-approval/core/contracts/problem';
import { actionBodySchema, type AnyRequest } from '@expense-approval/core/contracts/requests';
import type { Decision } from '@expense-approval/core/contracts/vocabulary';
import { approvalNeedsComment, commentErrors } from '@expense-approval/core/rules/approval/status';
import { notificationAsync } from 'expo-haptics';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { DecisionKeys } from '@/components/desk/DecisionKeys';
import { Button } from '@/components/kit/buttons/Button';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { IconNote } from '@/components/requests/IconNote';
import { useI18n } from '@/hooks/wording/useI18n';
import { useDraftComment } from '@/hooks/approvals/useDraftComment';
import { useDraftReductions } from '@/hooks/approvals/useDraftReductions';
import { useSendComment } from '@/hooks/approvals/useSendComment';
import { useOnline } from '@/hooks/device/useOnline';
import { isStaleRequest, lacksComment, useRequestAction } from '@/hooks/requests/useRequests';
import { isNotFound } from '@/services/request-cache';
import { showToast } from '@/services/toast';
import { CommentField } from './CommentField';
import { StaleRequestNotice } from './StaleRequestNotice';

/** Longer than a double tap, whose second half would otherwise decide a request that nobody has read. */
const settlingMs = 700;

interface Props {
  request: AnyRequest;
  /** The version that the approver has read. A decision is about that one, and no later one. */
  seenVersion: number;
  onSeen(): void;
  hasNext: boolean;
  onFinished(): void;
}

export function DecisionBar({ request, seenVersion, onSeen, hasNext, onFinished }: Props): ReactNode {
  const { t, describeFault, formatMoney } = useI18n();
  const online = useOnline();
  const field = useRef<TextInput>(null);
  const [comment, setComment] = useDraftComment(request);
  const question = useSendComment(request, comment);
  const draft = useDraftReductions(request);
  const [tried, setTried] = useState<Decision | null>(null);
  const [askingToReject, setAskingToReject] = useState(false);
  const [settledVersion, setSettledVersion] = useState<number>();
  const { mutate, reset, isPending, isSuccess, error, variables } = useRequestAction(request);

  useEffect(() => {
    const timer = setTimeout(() => setSettledVersion(seenVersion), settlingMs);
    return () => clearTimeout(timer);
  }, [seenVersion]);

  const whyNeeded = approvalNeedsComment(request.notices) ? t('approvals.duplicateNeedsComment') : undefined;

  const isReducing = draft.asked.length > 0;
  const leavesNothing = isReducing && draft.total === 0;
  const amounts = {
    amount: formatMoney(draft.total, request.currency),
    total: formatMoney(request.total, request.currency),
  };

  function faultFor(action: Decision): string | undefined {
    const { error: unfit } = actionBodySchema.safeParse({ version: seenVersion, comment });
    const [fault] = unfit ? fieldErrorsOf(unfit) : commentErrors(action, comment, request.notices);
    if (fault?.code === 'commentRequired' && action === 'approve') return whyNeeded;
    return fault && describeFault(fault);
  }

  function send(action: Decision): void {
    setAskingToReject(false);
    const reductions = action === 'approve' && isReducing ? draft.asked : undefined;
    mutate(
      { action, version: seenVersion, comment: comment.trim() || undefined, reductions },
      {
        onSuccess() {
          setComment('');
          draft.set([]);
          void notificationAsync();
          showToast(
            t(reductions ? 'reducing.approved' : `approvals.decided.${action}`, {
              number: request.number ?? '',
              ...amounts,
            }),
          );
          onFinished();
        },
        // When the request is gone, so is this bar.
        onError: (failure) => isNotFound(failure) && showToast(t('approvals.noLongerYours')),
      },
    );
  }

  function decide(action: Decision, isConfirmed = false): void {
    setTried(action);
    if (faultFor(action)) field.current?.focus();
    else if (action === 'reject' && !isConfirmed) setAskingToReject(true);
    else send(action);
  }

  function ask(): void {
    // A comment that is too long has the same fault for every decision.
    setTried(question.fault ? 'return' : null);
    question.send(() => setComment(''));
  }

  function acknowledge(): void {
    reset();
    setAskingToReject(false);
    onSeen();
  }

  const isSending = isPending || isSuccess;
  const hasMoved = request.version !== seenVersion || !request.allowed.includes('approve');
  if (!isSending && (hasMoved || isStaleRequest(error))) {
    return (
      <StaleRequestNotice
        request={request}
        isReloaded={hasMoved}
        refusal={error}
        comment={comment}
        hasNext={hasNext}
        onSeen={acknowledge}
        onSkip={onFinished}
      />
    );
  }

  function isPossible(action: Decision): boolean {
    return online && !isSending && !(action === 'approve' && leavesNothing);
  }

  function button(action: Decision, variant: 'primary' | 'secondary' | 'destructive'): ReactNode {
    const busy = isSending && variables?.action === action;
    const disabled = !busy && (!isPossible(action) || settledVersion !== seenVersion);
    return (
      <Button
        variant={variant}
        label={t(`vocabulary.action.${action}`)}
        busy={busy}
        disabled={disabled}
        onPress={() => decide(action)}
      />
    );
  }

  return (
    <>
      <ErrorBanner error={whyNeeded && lacksComment(error) ? null : (error ?? question.error)} />
      {isReducing && (
        <IconNote icon="content-cut" color={leavesNothing ? 'danger' : 'brandText'}>
          {leavesNothing ? t('faults.nothingLeft') : t('reducing.approving', amounts)}
        </IconNote>
      )}
      <CommentField
        ref={field}
        value={comment}
        onChangeText={setComment}
        whyNeeded={whyNeeded}
        trailing={
          comment.trim() !== '' && (
            <Button
              variant="text"
              label={t('comments.askShort')}
              accessibilityLabel={t('comments.askInstead')}
              busy={question.isPending}
              disabled={!online || isSending}
              onPress={ask}
            />
          )
        }
        error={tried ? faultFor(tried) : undefined}
      />
      <ButtonRow>
        {button('reject', 'destructive')}
        {button('return', 'secondary')}
        {button('approve', 'primary')}
      </ButtonRow>
      <DecisionKeys
        number={request.number ?? ''}
        isPossible={isPossible}
        onChoose={(action) => faultFor(action) && field.current?.focus()}
        onConfirm={(action) => decide(action, true)}
      />
      <ConfirmDialog
        destructive
        visible={askingToReject}
        title={t('approvals.rejectTitle')}
        message={t('approvals.rejectMessage', { name: request.applicant.name })}
        confirmLabel={t('vocabulary.action.reject')}
        disabled={!online}
        onConfirm={() => send('reject')}
        onCancel={() => setAskingToReject(false)}
      />
    </>
  );
}
