import { commentBodySchema } from '@expense-approval/core/contracts/approving';
import { fieldErrorsOf } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { useEmployee } from '@/hooks/account/useMe';
import { useRequestAction } from '@/hooks/requests/useRequests';
import { useI18n } from '@/hooks/wording/useI18n';
import { showToast } from '@/services/toast';

interface CommentSender {
  /** Does nothing while there is a fault. */
  send(onSent: () => void): void;
  fault: string | undefined;
  isPending: boolean;
  error: Error | null;
}

export function useSendComment(request: AnyRequest, text: string): CommentSender {
  const { t, describeFault } = useI18n();
  const isOwn = useEmployee().id === request.employeeId;
  const { mutateAsync, isPending, error } = useRequestAction(request);
  const { error: unfit } = commentBodySchema.safeParse({ text });
  const [fault] = unfit ? fieldErrorsOf(unfit) : [];

  function send(onSent: () => void): void {
    if (fault) return;
    // By the promise, so that the kept text is cleared even if the screen has been left meanwhile.
    mutateAsync({ action: 'comments', text }).then(
      () => {
        showToast(isOwn ? t('comments.sent') : t('comments.asked', { name: request.applicant.name }));
        onSent();
      },
      // `error` shows it.
      () => undefined,
    );
  }

  return { send, fault: fault && describeFault(fault), isPending, error };
}
