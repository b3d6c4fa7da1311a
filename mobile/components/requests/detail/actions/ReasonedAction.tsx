import { characterCount } from '@expense-approval/core/contracts/primitives';
import type { Fault } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { limits } from '@expense-approval/core/limits';
import { commentErrors } from '@expense-approval/core/rules/approval/status';
import { type ReactNode, useState } from 'react';
import { TextField } from '@/components/fields/TextField';
import { Button } from '@/components/kit/buttons/Button';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { useOnline } from '@/hooks/device/useOnline';
import { isConflict, useRequestAction } from '@/hooks/requests/useRequests';
import { useI18n } from '@/hooks/wording/useI18n';
import { showToast } from '@/services/toast';

interface Props {
  request: AnyRequest;
  action: 'cancel' | 'void';
  words: Record<'button' | 'title' | 'message' | 'reason' | 'confirm' | 'done', string> & { keep?: string };
}

function faultOf(action: Props['action'], comment: string): Fault | undefined {
  if (characterCount(comment) > limits.text) return { code: 'tooLong', limit: limits.text };
  return commentErrors(action, comment).length > 0 ? { code: 'required' } : undefined;
}

/** A button for what cannot be undone, which asks why first. */
export function ReasonedAction({ request, action, words }: Props): ReactNode {
  const { describeError, describeFault } = useI18n();
  const online = useOnline();
  const { mutateAsync, reset, isPending, error } = useRequestAction(request);
  const [asking, setAsking] = useState(false);
  const [comment, setComment] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const fault = faultOf(action, comment);

  function ask(): void {
    reset();
    setAsking(true);
  }

  // Both outcomes take this button away, so they are told in a toast.
  function confirm(): void {
    setWasTried(true);
    if (fault) return;
    mutateAsync({ action, version: request.version, comment }).then(
      () => showToast(words.done),
      (failure: unknown) => {
        if (isConflict(failure)) showToast(describeError(failure));
      },
    );
  }

  return (
    <>
      <Button variant="destructive" label={words.button} disabled={!online} onPress={ask} />
      <ConfirmDialog
        destructive
        visible={asking}
        title={words.title}
        message={words.message}
        confirmLabel={words.confirm}
        cancelLabel={words.keep}
        busy={isPending}
        disabled={!online}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      >
        <TextField
          multiline
          label={words.reason}
          value={comment}
          error={wasTried && fault ? describeFault(fault) : undefined}
          onChangeText={setComment}
        />
        <ErrorBanner error={error} />
      </ConfirmDialog>
    </>
  );
}
