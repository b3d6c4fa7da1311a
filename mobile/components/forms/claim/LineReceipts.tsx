import { limits } from '@expense-approval/core/limits';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import { useI18n } from '@/hooks/wording/useI18n';
import { editDraft } from '@/services/drafts';
import { confirmLine, editLine } from '@/services/drafts/values/claim-edits';
import { fieldsToCheck } from '@/services/drafts/filling/line-state';
import { addToLine } from '@/services/drafts/filling/receipt-lines';
import { ReceiptsField } from '../ReceiptsField';
import { type LineFieldProps, type LineProps, useLineField } from './line-props';
import { MoveReceiptDialog } from './MoveReceiptDialog';

function Files({ handle, lineId, path, value, error }: LineFieldProps<'receiptFileIds'>): ReactNode {
  const { t } = useI18n();
  return (
    <ReceiptsField
      name={path}
      label={t('requests.fields.receiptFileIds')}
      error={error}
      handle={handle}
      fileIds={value}
      limit={limits.receiptsPerLine}
      place={(claim, added) => addToLine(claim, lineId, added)}
      onRemove={(fileId) =>
        editDraft(handle, (claim) =>
          editLine(claim, lineId, (latest) => ({
            receiptFileIds: latest.receiptFileIds.filter((kept) => kept !== fileId),
          })),
        )
      }
    />
  );
}

/** The foot of an open line: its receipts, and the way to close it. */
export function LineReceipts(props: LineProps & { onOpen(id: string | null): void }): ReactNode {
  const { t } = useI18n();
  const [isMoving, setIsMoving] = useState(false);
  const { form, line, onOpen } = props;
  const { handle } = form;
  const { id, receiptFileIds } = line;
  const filesField = useLineField(props, 'receiptFileIds');
  const needsCheck = fieldsToCheck(line).length > 0;
  const canMove = receiptFileIds.length > (form.values.lines.length > 1 ? 0 : 1);

  function close(): void {
    const latest = handle.draft.values.lines.find((other) => other.id === id);
    if (latest && needsCheck) editDraft(handle, (claim) => confirmLine(claim, id, fieldsToCheck(latest)));
    onOpen(null);
  }

  return (
    <>
      <Files {...filesField} />
      <ButtonRow>
        {canMove && (
          <Button
            variant="text"
            icon="swap-vertical"
            label={t('receipts.move.action')}
            onPress={() => setIsMoving(true)}
          />
        )}
        <Button
          variant="text"
          icon="check"
          label={t(needsCheck ? 'receipts.line.confirm' : 'common.done')}
          onPress={close}
        />
      </ButtonRow>
      {isMoving && <MoveReceiptDialog {...props} onClose={() => setIsMoving(false)} />}
    </>
  );
}
