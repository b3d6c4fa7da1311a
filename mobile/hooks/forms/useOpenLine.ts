import { useState } from 'react';
import { lineIndexOf } from '@/services/drafts/values/claim-edits';
import type { RequestForm } from './useRequestForm';

/** The id of the one line that is being edited, and a way to open another. The rest are folded. */
export function useOpenLine({
  values: { lines },
  revealed,
}: RequestForm<'expense'>): [string | null, (id: string | null) => void] {
  const [openId, setOpenId] = useState(lines.length === 1 ? (lines[0]?.id ?? null) : null);
  const [handled, setHandled] = useState(revealed);

  // An error inside a folded line can only be scrolled to once that line is open.
  if (handled !== revealed) {
    setHandled(revealed);
    const first = lines[Math.min(...revealed.flatMap((path) => lineIndexOf(path) ?? []))];
    if (first) setOpenId(first.id);
  }
  // A line can go while it is open, by joining another or with its only file.
  return [lines.some(({ id }) => id === openId) ? openId : null, setOpenId];
}
