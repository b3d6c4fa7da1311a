import { groupBy } from '@expense-approval/core/collections';
import { flaggedLineIds } from '@expense-approval/core/rules/claim';
import { isReason } from '@expense-approval/core/rules/review';
import { type ReactElement, type ReactNode, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { memoByValue } from '@/components/kit/memo-by-value';
import { inBrowser, space } from '@/constants/theme';
import type { ClaimLines } from '@/hooks/forms/useClaimLines';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { FoldedLine, type LineSummary } from './FoldedLine';

/** More than a screenful. Lines are drawn and laid out in runs, so that a change to one costs only its run. */
const runLength = 12;

function summariesOf(form: RequestForm<'expense'>, baseCurrency: string): LineSummary[] {
  const flagged = flaggedLineIds(form.assessment.findings);
  const faulty = new Set(
    form.shownErrors.flatMap(({ path, code }) => (code === 'reasonRequired' ? [] : path.split('.')[1])),
  );
  const refusedId = form.draft.refusal?.fileId ?? '';
  return form.values.lines.map((line, index) => ({
    id: line.id,
    position: index + 1,
    category: line.category,
    date: line.date,
    description: line.description,
    amount: form.fields.lines[index]?.amount ?? null,
    currency: line.currency ?? baseCurrency,
    receiptCount: line.receiptFileIds.length,
    flag: !flagged.has(line.id) ? null : isReason(line.overReason) ? 'explained' : 'unexplained',
    isFaulty: faulty.has(String(index)) || line.receiptFileIds.includes(refusedId),
  }));
}

const LineRun = memoByValue(function LineRun({
  run,
  onOpen,
}: {
  run: LineSummary[];
  onOpen(id: string): void;
}): ReactNode {
  return (
    <View style={styles.run}>
      {run.map((line) => (
        <FoldedLine key={line.id} {...line} onOpen={onOpen} />
      ))}
    </View>
  );
});

/** A long claim opens on its first run. The others follow one by one, since a keystroke restarts what is half drawn. */
function useDrawnCount(lineCount: number): number {
  const [drawn, setDrawn] = useState(runLength);
  useEffect(() => {
    if (drawn < lineCount) startTransition(() => setDrawn(drawn + runLength));
  }, [drawn, lineCount]);
  return drawn;
}

interface Props {
  form: RequestForm<'expense'>;
  lines: ClaimLines;
  baseCurrency: string;
  /** Takes the open line's place. */
  editor: ReactElement | undefined;
}

export function LineList({ form, lines, baseCurrency, editor }: Props): ReactNode {
  const drawn = useDrawnCount(form.values.lines.length);
  const openIndex = form.values.lines.findIndex(({ id }) => id === lines.openId);
  const summaries = summariesOf(form, baseCurrency).slice(0, Math.max(drawn, openIndex + 1));

  function inRuns(folded: LineSummary[]): ReactElement[] {
    const runs = groupBy(folded, ({ position }) => Math.ceil(position / runLength));
    return [...runs.values()].map((run) => <LineRun key={run[0]?.position} run={run} onOpen={lines.open} />);
  }

  if (openIndex < 0) return inRuns(summaries);
  return [...inRuns(summaries.slice(0, openIndex)), editor, ...inRuns(summaries.slice(openIndex + 1))];
}

const styles = StyleSheet.create({
  run: {
    // Room for the cards' shadows, which containment would clip.
    margin: -space.sm,
    padding: space.sm,
    paddingBottom: 0,
    // Otherwise a browser lays every line out again at each keystroke, and paints each again when they move.
    ...inBrowser({ display: 'block', contain: 'content' }),
  },
});
