import type { Reference } from '@expense-approval/core/contracts/reference';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { planRoute } from '@expense-approval/core/rules/route';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FieldAnchor } from '@/components/fields/anchors';
import { FormFrame, type FormFrameHandle } from '@/components/frames/FormFrame';
import { Banner } from '@/components/kit/Banner';
import { ConfirmDialog } from '@/components/kit/Dialog';
import { CommentBanner } from '@/components/requests/CommentBanner';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/useI18n';
import { acknowledgeConflict } from '@/services/drafts';
import { listLink } from '@/services/links';
import { Button, IconButton } from './controls';
import { FormActionBar } from './FormActionBar';
import { PlannedRoute } from './PlannedRoute';
import { ReceiptTroubleDialog } from './ReceiptTroubleDialog';

interface Props<Type extends RequestType> {
  form: RequestForm<Type>;
  reference: Reference;
  /** The running total, kept in view beside the buttons. */
  summary?: string;
  /** An anchor to scroll to whenever its name changes, such as the line that was just opened. */
  focus?: string | null;
  children: ReactNode;
}

/** What stands around the fields of every request form: banners, the route, and the actions. */
export function RequestFormFrame<Type extends RequestType>({
  form,
  reference,
  summary,
  focus,
  children,
}: Props<Type>): ReactNode {
  const { t } = useI18n();
  const frame = useRef<FormFrameHandle>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const { draft, saved, revealed } = form;
  const type: RequestType = draft.type;

  const shown = useRef({ focus, revealed });
  useEffect(() => {
    if (revealed !== shown.current.revealed) frame.current?.scrollToField(...revealed);
    else if (focus && focus !== shown.current.focus) frame.current?.scrollToField(focus);
    shown.current = { focus, revealed };
  }, [focus, revealed]);
  useEffect(() => frame.current?.scrollToField('conflict'), [draft.conflict]);

  return (
    <FormFrame
      ref={frame}
      title={t(`requests.${type}.one`)}
      parent={listLink(type)}
      trailing={
        form.isStored &&
        draft.status === 'draft' && (
          <IconButton
            icon="trash-can-outline"
            label={t('forms.deleteDraft')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      locked={form.doing === 'submit'}
      actions={<FormActionBar form={form} summary={summary} />}
    >
      {saved && <CommentBanner request={saved} />}
      {draft.conflict && (
        <FieldAnchor name="conflict">
          <Banner
            tone="info"
            title={t('forms.conflict.title')}
            message={t(`forms.conflict.${draft.conflict}`)}
          >
            <Button
              variant="secondary"
              label={t('forms.conflict.dismiss')}
              onPress={() => void acknowledgeConflict(draft.id)}
            />
          </Banner>
        </FieldAnchor>
      )}
      {children}
      <PlannedRoute
        type={type}
        route={planRoute(reference.chains[type], form.assessment.total, reference.approvers)}
      />
      <ReceiptTroubleDialog troubles={form.receipts.troubles} onClose={form.receipts.dismissTroubles} />
      <ConfirmDialog
        destructive
        visible={isDeleting}
        title={t('requests.actions.deleteTitle')}
        message={t('requests.actions.deleteMessage')}
        confirmLabel={t('common.delete')}
        busy={form.doing === 'discard'}
        onConfirm={() => void form.discard().then(() => setIsDeleting(false))}
        onCancel={() => setIsDeleting(false)}
      />
    </FormFrame>
  );
}
