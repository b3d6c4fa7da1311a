import type { FaultCode, Problem } from '@expense-approval/core/contracts/problem';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/kit/feedback/Banner';
import { Button } from '@/components/kit/buttons/Button';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import { useI18n } from '@/hooks/wording/useI18n';
import { removeFile, retryUpload } from '@/services/drafts';
import { lineIndexOf } from '@/services/drafts/values/claim-edits';
import type { Draft } from '@/services/drafts/draft';
import { fileFieldsOf } from '@/services/drafts/draft-files';
import type { DraftHandle } from '@/services/drafts/handle';
import { ApiProblem } from '@/services/http';
import { RemoveFileDialog } from './RemoveFileDialog';

/** Faults of the file itself, which no retry mends. */
const fileFaults: readonly FaultCode[] = ['fileLocked', 'fileDamaged', 'notAnInvoice', 'tooManyPages'];

interface Props {
  handle: DraftHandle;
  draft: Draft;
  fileId: string;
  /** The server's refusal. Without one, the upload is stuck. */
  problem: Problem | undefined;
}

/** Names the file that holds the draft up, with the two ways on. */
export function FileProblemBanner({ handle, draft, fileId, problem }: Props): ReactNode {
  const { t, describeError, describeFault } = useI18n();
  const [isRemoving, setIsRemoving] = useState(false);
  const field = fileFieldsOf(draft).find(({ fileIds }) => fileIds.includes(fileId));
  if (!field) return null;
  const line = lineIndexOf(field.path);
  const file =
    line === undefined
      ? t('receipts.upload.attachment')
      : t('receipts.upload.ofLine', { position: field.fileIds.indexOf(fileId) + 1, line: line + 1 });

  const fault = problem?.errors.find(({ code }) => fileFaults.includes(code));

  function describe(): string {
    if (!problem) return t('receipts.upload.stuck', { file });
    if (problem.code === 'notFound') return t('receipts.upload.lost', { file });
    return t('receipts.upload.refused', {
      file,
      why: fault ? describeFault(fault) : describeError(new ApiProblem(problem)),
    });
  }

  return (
    <Banner tone={problem ? 'error' : 'warning'} message={describe()}>
      <ButtonRow>
        {problem?.code !== 'notFound' && !fault && (
          <Button variant="text" label={t('common.retry')} onPress={() => retryUpload(handle)} />
        )}
        <Button variant="text" label={t('receipts.upload.remove')} onPress={() => setIsRemoving(true)} />
      </ButtonRow>
      {isRemoving && (
        <RemoveFileDialog onRemove={() => removeFile(handle, fileId)} onClose={() => setIsRemoving(false)} />
      )}
    </Banner>
  );
}
