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
import type { LineProps } from './line-props';
import { MoveReceiptDialog } from './MoveReceiptDialog';

/** The foot of an open line: its receipts, and the way to close it. */
export function LineReceipts(props: LineProps & { onOpen(id: string | null): void }): ReactNode {
  const { t } = useI18n();
  const [isMoving, setIsMoving] = useState(false);
  const { form, line, index, onOpen } = props;
  const { handle, errorAt } = form;
  const { id, receiptFileIds } = line;
  const name = `lines.${index}.receiptFileIds`;
  const toCheck = fieldsToCheck(line);
  const canMove = receiptFileIds.length > (form.values.lines.length > 1 ? 0 : 1);

  function close(): void {
    if (toCheck.length > 0) editDraft(handle, (claim) => confirmLine(claim, id, toCheck));
    onOpen(null);
  }

  return (
    <>
      <ReceiptsField
        name={name}
        label={t('requests.fields.receiptFileIds')}
        error={errorAt(name)}
        handle={handle}
        fileIds={receiptFileIds}
        limit={limits.receiptsPerLine}
        place={(claim, added) => addToLine(claim, id, added)}
        onRemove={(fileId) =>
          editDraft(handle, (claim) =>
            editLine(claim, id, (latest) => ({
              receiptFileIds: latest.receiptFileIds.filter((kept) => kept !== fileId),
            })),
          )
        }
      />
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
          label={t(toCheck.length > 0 ? 'receipts.line.confirm' : 'common.done')}
          onPress={close}
        />
      </ButtonRow>
      {isMoving && <MoveReceiptDialog {...props} onClose={() => setIsMoving(false)} />}
    </>
  );
}
