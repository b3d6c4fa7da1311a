import type { Claim } from '@expense-approval/core/contracts/requests';
import { fieldWords } from '@expense-approval/core/wording/fields';
import type { ShownFile } from '@/components/receipts/shown-file';
import { useOrganisationWords } from '@/hooks/wording/useOrganisationWords';

/** Each line's receipts, with a caption that names the line. */
export function useLineReceipts(claim: Claim | undefined): ShownFile[][] {
  const words = useOrganisationWords();
  if (!claim) return [];
  const { lineTitle, lineAmount } = fieldWords(words, claim);
  const mimes = new Map(claim.files.map(({ id, mime }) => [id, mime]));
  return claim.lines.map((line, index) => {
    const caption = `${words.t('findings.lines', { count: 1, numbers: index + 1 })} · ${lineTitle(line)}\n${lineAmount(line)}`;
    return line.receiptFileIds.map((id) => ({ id, lineId: line.id, mime: mimes.get(id), caption }));
  });
}
