import type { Reference } from '@expense-approval/core/contracts/reference';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { planRoute } from '@expense-approval/core/rules/approval/route';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Header } from '@/components/frames/Header';
import { Screen } from '@/components/frames/Screen';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { CommentBanner } from '@/components/requests/CommentBanner';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/wording/useI18n';
import { acknowledgeReceiptErrors } from '@/services/drafts';
import { isUntouched } from '@/services/drafts/draft';
import { listLink } from '@/services/links';
import { ConflictBanner, conflictAnchor } from './ConflictBanner';
import { Part, PartsContext } from './form-parts';
import { FormActionBar } from './FormActionBar';
import { FormList, type FormListHandle } from './FormList';
import { PlannedRoute } from './PlannedRoute';
import { ReceiptErrorDialog } from './ReceiptErrorDialog';

interface Props<Type extends RequestType> {
  form: RequestForm<Type>;
  reference: Reference;
  /** The running total, kept in view beside the buttons. */
  summary?: string;
  /** A claim's lines, which follow the children. */
  rows?: { ids: readonly string[]; openId: string | null; render(index: number): ReactNode };
  afterRows?: ReactNode;
  children: ReactNode;
}

function FormHeader({
  type,
  onDelete,
}: {
  type: RequestType;
  onDelete: (() => void) | undefined;
}): ReactNode {
  const { t } = useI18n();
  return (
    <Header
      title={t(`requests.${type}.one`)}
      parent={listLink(type)}
      trailing={
        onDelete && <IconButton icon="trash-can-outline" label={t('forms.deleteDraft')} onPress={onDelete} />
      }
    />
  );
}

/** What stands around the fields of every request form: banners, the route, and the actions. */
export function RequestFormFrame<Type extends RequestType>({
  form,
  reference,
  summary,
  rows,
  afterRows,
  children,
}: Props<Type>): ReactNode {
  const { t } = useI18n();
  const list = useRef<FormListHandle>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const { handle, draft, ending, saved, revealed, running, discard, receiptErrors } = form;
  const openRow = rows?.openId;
  const { conflict } = draft;
  const type: RequestType = draft.type;
  const isDeletedElsewhere = ending?.how === 'deleted' && ending.elsewhere;
  const canDelete = draft.status === 'draft' && !isUntouched(draft) && !ending;
  const askToDelete = (): void => setIsDeleting(true);

  const shown = useRef({ openRow, revealed });
  useEffect(() => {
    if (revealed !== shown.current.revealed) {
      const isInRow = revealed.some((path) => path.startsWith('lines.'));
      list.current?.scrollToField(revealed, isInRow);
    } else if (openRow && openRow !== shown.current.openRow) list.current?.scrollToField([openRow], true);
    shown.current = { openRow, revealed };
  }, [openRow, revealed]);
  useEffect(() => {
    if (conflict || isDeletedElsewhere) list.current?.scrollToField([conflictAnchor]);
  }, [conflict, isDeletedElsewhere]);

  const route = planRoute(
    reference.chains[type],
    form.assessment.routedTotal ?? form.assessment.total,
    reference.approvers,
    type,
  );
  const parts = {
    header: (
      <>
        {saved && <CommentBanner request={saved} />}
        <ConflictBanner handle={handle} conflict={conflict} isDeletedElsewhere={isDeletedElsewhere} />
        {children}
      </>
    ),
    renderRow: rows?.render,
    footer: (
      <>
        {afterRows}
        <PlannedRoute type={type} route={route} />
      </>
    ),
    actions: <FormActionBar form={form} summary={summary} />,
  };

  return (
    <PartsContext value={parts}>
      <Screen
        header={<FormHeader type={type} onDelete={canDelete ? askToDelete : undefined} />}
        actions={<Part name="actions" />}
      >
        <FormList ref={list} locked={running === 'submit'} ids={rows?.ids} openId={openRow} />
        <ReceiptErrorDialog errors={receiptErrors} onClose={() => acknowledgeReceiptErrors(handle)} />
        {isDeleting && (
          <ConfirmDialog
            destructive
            visible
            title={t('requests.actions.deleteTitle')}
            message={t('requests.actions.deleteMessage')}
            confirmLabel={t('common.delete')}
            busy={running === 'discard'}
            onConfirm={() => void discard().then(() => setIsDeleting(false))}
            onCancel={() => setIsDeleting(false)}
          />
        )}
      </Screen>
    </PartsContext>
  );
}
