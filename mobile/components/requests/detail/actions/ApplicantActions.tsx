import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { AddReceiptsButton } from '@/components/receipts/AddReceiptsButton';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';
import { isStaleRequest, useDiscardDraft, useRequestAction } from '@/hooks/requests/useRequests';
import { useRouter } from '@/hooks/navigation/useRouter';
import { showToast } from '@/services/toast';
import { formLink, listLink } from '@/services/links';
import { RemindButton } from './RemindButton';

const toasts = { withdraw: 'withdrawn', delete: 'deleted', dismiss: 'dismissed' } as const;

interface RemovalProps {
  kind: keyof typeof toasts;
  label: string;
  perform(): Promise<unknown>;
  onDone?(): void;
}

/** A button that takes a request away, and asks first. A failure that a retry could mend stays in the question. */
function Removal({ kind, label, perform, onDone }: RemovalProps): ReactNode {
  const { t, describeError } = useI18n();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: perform,
    onSuccess: () => showToast(t(`requests.actions.${toasts[kind]}`)),
    onError(failure) {
      if (!isStaleRequest(failure)) return;
      showToast(describeError(failure));
      setAsking(false);
    },
  });

  const isFinal = kind !== 'dismiss';

  function ask(): void {
    reset();
    setAsking(true);
  }

  return (
    <>
      <Button
        variant={isFinal ? 'destructive' : 'secondary'}
        label={label}
        disabled={!online}
        onPress={ask}
      />
      <ConfirmDialog
        destructive={isFinal}
        visible={asking}
        title={t(`requests.actions.${kind}Title`)}
        message={t(`requests.actions.${kind}Message`)}
        confirmLabel={label}
        busy={isPending}
        disabled={!online}
        onConfirm={() => mutate(undefined, { onSuccess: onDone })}
        onCancel={() => setAsking(false)}
      >
        <ErrorBanner error={error} />
      </ConfirmDialog>
    </>
  );
}

function offersFor({
  type,
  status,
  allowed,
  replacedById,
  waitingOn,
  question,
}: AnyRequest): Record<'edit' | 'delete' | 'withdraw' | 'dismiss' | 'claim' | 'copy' | 'remind', boolean> {
  return {
    edit: allowed.includes('edit'),
    delete: allowed.includes('delete'),
    withdraw: allowed.includes('withdraw'),
    dismiss: allowed.includes('dismiss'),
    claim: type === 'trip' && status === 'approved' && !replacedById,
    // While a question is open, it is the approver who waits.
    remind: Boolean(waitingOn?.approvers.length) && question !== 'open',
    copy: status === 'rejected' || status === 'withdrawn',
  };
}

export function hasApplicantActions(request: AnyRequest): boolean {
  return Object.values(offersFor(request)).includes(true);
}

export function ApplicantActions({ request }: { request: AnyRequest }): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const { type, id, version, status } = request;
  const goBack = useGoBack(listLink(type));
  const { mutateAsync: act } = useRequestAction(request);
  const { mutateAsync: discard } = useDiscardDraft(request);
  const offers = offersFor(request);
  return (
    <ButtonRow>
      {offers.delete && (
        <Removal kind="delete" label={t('common.delete')} perform={() => discard()} onDone={goBack} />
      )}
      {offers.withdraw && (
        <Removal
          kind="withdraw"
          label={t('vocabulary.action.withdraw')}
          perform={() => act({ action: 'withdraw', version })}
        />
      )}
      {offers.remind && <RemindButton request={request} />}
      {offers.dismiss && (
        <Removal
          kind="dismiss"
          label={t('requests.actions.dismiss')}
          perform={() => act({ action: 'dismiss', version })}
        />
      )}
      {offers.edit && (
        <Button
          icon="pencil-outline"
          label={t(status === 'returned' ? 'requests.actions.editReturned' : 'common.edit')}
          onPress={() => router.push(formLink(type, { id }))}
        />
      )}
      {offers.claim && (
        <Button
          variant="secondary"
          label={t('requests.actions.claim')}
          onPress={() => router.push(formLink('expense', { tripId: id }))}
        />
      )}
      {offers.claim && <AddReceiptsButton tripId={id} />}
      {offers.copy && (
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('requests.actions.copy')}
          onPress={() => router.push(formLink(type, { copyOf: id }))}
        />
      )}
    </ButtonRow>
  );
}
