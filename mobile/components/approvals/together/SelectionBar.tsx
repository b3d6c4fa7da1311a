import type { InboxItem } from '@expense-approval/core/contracts/requests';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import type { CleanSelection } from '@/hooks/approvals/useCleanSelection';
import { useOnline } from '@/hooks/device/useOnline';
import { useI18n } from '@/hooks/wording/useI18n';
import { ApproveTogetherDialog } from './ApproveTogetherDialog';
import { SelectionTotals } from './SelectionTotals';

export function SelectionBar({ selection }: { selection: CleanSelection }): ReactNode {
  const { t } = useI18n();
  const online = useOnline();
  // What the question was about, whatever the list does behind it.
  const [confirming, setConfirming] = useState<InboxItem[] | null>(null);
  const selected = selection.selected ?? [];
  const count = selected.length;
  return (
    <>
      {count > 0 && <SelectionTotals items={selected} />}
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={selection.end} />
        <Button
          label={t('together.approve', { count })}
          disabled={!online || count === 0}
          onPress={() => setConfirming(selected)}
        />
      </ButtonRow>
      {confirming && (
        <ApproveTogetherDialog
          items={confirming}
          onCancel={() => setConfirming(null)}
          onDone={selection.end}
        />
      )}
    </>
  );
}
