import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { latestExchange } from '@expense-approval/core/rules/approval/comments';
import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/fields/TextField';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { useDraftComment } from '@/hooks/approvals/useDraftComment';
import { useSendComment } from '@/hooks/approvals/useSendComment';
import { useOnline } from '@/hooks/device/useOnline';
import { useI18n } from '@/hooks/wording/useI18n';
import { Quote } from '../Quote';

interface Props {
  request: AnyRequest;
  isOwn: boolean;
  onClose(): void;
}

export function commentLabelKey(
  { question }: AnyRequest,
  isOwn: boolean,
): 'comments.ask' | 'comments.reply' | 'comments.add' {
  if (!isOwn) return 'comments.ask';
  return question === 'open' ? 'comments.reply' : 'comments.add';
}

/** What is typed and not sent is there again when it is next opened. */
export function CommentDialog({ request, isOwn, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const online = useOnline();
  const [text, setText] = useDraftComment(request, 'message');
  const [wasTried, setWasTried] = useState(false);
  const { send, fault, isPending, error } = useSendComment(request, text);
  const asked = isOwn && request.question === 'open' && latestExchange(request).asked;

  function confirm(): void {
    setWasTried(true);
    send(() => {
      setText('');
      onClose();
    });
  }

  return (
    <ConfirmDialog
      visible
      title={t(commentLabelKey(request, isOwn))}
      message={isOwn ? t('comments.addHint') : t('comments.askHint', { name: request.applicant.name })}
      confirmLabel={t('comments.send')}
      busy={isPending}
      disabled={!online}
      onConfirm={confirm}
      onCancel={onClose}
    >
      {asked && (
        <Quote label={t('comments.askedBy', { name: asked.actorName ?? '' })}>{asked.comment ?? ''}</Quote>
      )}
      <TextField
        multiline
        autoFocus
        label={t('comments.text')}
        value={text}
        error={wasTried ? fault : undefined}
        onChangeText={setText}
      />
      <ErrorBanner error={error} />
    </ConfirmDialog>
  );
}
