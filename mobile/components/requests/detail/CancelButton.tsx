import { characterCount } from '@expense-approval/core/contracts/primitives';
import type { Fault } from '@expense-approval/core/contracts/problem';
import type { Leave, Trip } from '@expense-approval/core/contracts/requests';
import { limits } from '@expense-approval/core/limits';
import { commentErrors } from '@expense-approval/core/rules/status';
import { type ReactNode, useState } from 'react';
import { TextField } from '@/components/fields/TextField';
import { Button } from '@/components/kit/buttons/Button';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { useOnline } from '@/hooks/device/useOnline';
import { isConflict, useRequestAction } from '@/hooks/requests/useRequests';
import { useI18n } from '@/hooks/wording/useI18n';
import { showToast } from '@/services/toast';

function faultOf(comment: string): Fault | undefined {
  if (characterCount(comment) > limits.text) return { code: 'tooLong', limit: limits.text };
  return commentErrors('cancel', comment).length > 0 ? { code: 'required' } : undefined;
}

/** Calls off an approved trip or leave, and asks why first. */
export function CancelButton({ request }: { request: Trip | Leave }): ReactNode {
  const { t, describeError, describeFault } = useI18n();
  const online = useOnline();
  const { mutateAsync, reset, isPending, error } = useRequestAction(request);
  const [asking, setAsking] = useState(false);
  const [comment, setComment] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const { type, version } = request;
  const label = t(`replacement.cancel.${type}`);
  const fault = faultOf(comment);

  function ask(): void {
    reset();
    setAsking(true);
  }

  // Both outcomes take this button away, so they are told in a toast.
  function confirm(): void {
    setWasTried(true);
    if (fault) return;
    mutateAsync({ action: 'cancel', version, comment }).then(
      () => showToast(t('replacement.cancelled')),
      (failure: unknown) => {
        if (isConflict(failure)) showToast(describeError(failure));
      },
    );
  }

  return (
    <>
      <Button variant="destructive" label={label} disabled={!online} onPress={ask} />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t(`replacement.cancelTitle.${type}`)}
        message={t(`replacement.cancelMessage.${type}`)}
        confirmLabel={label}
        cancelLabel={t('replacement.keep')}
        busy={isPending}
        disabled={!online}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      >
        <TextField
          multiline
          label={t('replacement.why')}
          value={comment}
          error={wasTried && fault ? describeFault(fault) : undefined}
          onChangeText={setComment}
        />
        <ErrorBanner error={error} />
      </ConfirmDialog>
    </>
  );
}
