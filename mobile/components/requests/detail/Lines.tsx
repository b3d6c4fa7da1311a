import type { Claim } from '@expense-approval/core/contracts/requests';
import { apportion } from '@expense-approval/core/money';
import { checkLines } from '@expense-approval/core/rules/receipts/receipt-notices';
import { lineCounts } from '@expense-approval/core/wording/lines';
import { claimTotals } from '@expense-approval/core/wording/reductions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineReduction } from '@/components/approvals/reductions/LineReduction';
import { Row } from '@/components/kit/cards/Row';
import { Text } from '@/components/kit/text/Text';
import { ReceiptChooser } from '@/components/receipts/ReceiptChooser';
import { Thumbnails } from '@/components/receipts/Thumbnails';
import { colors, radius, space } from '@/constants/theme';
import { useDraftReductions } from '@/hooks/approvals/useDraftReductions';
import { useI18n } from '@/hooks/wording/useI18n';
import { TruncatedList } from '@/components/requests/TruncatedList';
import { IconNote } from '../IconNote';
import { Conversion } from './Conversion';
import { useFieldWords } from './field-words';
import { useLineReceipts } from './line-receipts';
import { ReceiptFacts } from './ReceiptFacts';
import { Part, Section } from './Section';

/** A claim's lines with their receipts. The viewer pages through the receipts of all of them. */
export function Lines({ claim }: { claim: Claim }): ReactNode {
  const wording = useI18n();
  const { t, formatDay } = wording;
  const words = useFieldWords(claim);
  const draft = useDraftReductions(claim);
  const receipts = useLineReceipts(claim);
  if (claim.lines.length === 0) return null;

  const gallery = receipts.flat();
  const checks = checkLines(claim.lines, claim.files);
  const duplicated = new Set(
    claim.notices.flatMap(({ kind, lines = [] }) => (kind === 'duplicateInvoice' ? lines : [])),
  );
  const baseAmounts = apportion(claim.lines);

  function lineView(line: Claim['lines'][number], index: number): ReactNode {
    const { category, date, currency, description } = line;
    const when = [date && formatDay(date), ...lineCounts(wording, line)].filter(Boolean).join(' · ');
    const check = checks.get(line.id);
    return (
      <Part key={line.id} isFirst={index === 0}>
        <ReceiptChooser receipts={receipts[index] ?? []} style={styles.line}>
          <View style={styles.number}>
            <Text variant="chip" color="muted">
              {index + 1}
            </Text>
          </View>
          <View style={styles.body}>
            <View>
              <View style={styles.spread}>
                <Text variant="section">{category ? t(`vocabulary.category.${category}`) : ''}</Text>
                <Text variant="section">{words.lineAmount(line)}</Text>
              </View>
              <Text variant="meta" color="secondary">
                {when}
              </Text>
              {currency !== claim.currency && (
                <Conversion line={line} baseAmount={baseAmounts[index] ?? 0} baseCurrency={claim.currency} />
              )}
            </View>
            {description ? (
              <Text selectable variant="small">
                {description}
              </Text>
            ) : null}
            {line.overStandard && (
              <IconNote icon="alert-outline" color="warning">
                {t('findings.overStandard')}
              </IconNote>
            )}
            {check && <ReceiptFacts check={check} isDuplicate={duplicated.has(line.id)} />}
            <Thumbnails files={receipts[index] ?? []} gallery={gallery} />
            <LineReduction claim={claim} line={line} position={index + 1} draft={draft} />
          </View>
        </ReceiptChooser>
      </Part>
    );
  }

  return (
    <Section title={t('requests.detail.lines', { count: claim.lines.length })}>
      <TruncatedList items={claim.lines} first={15}>
        {lineView}
      </TruncatedList>
      <Part>
        {claimTotals(wording, { ...claim, approvedTotal: draft.total }).map((row, index, rows) => (
          <Row key={row.label} strong={index === rows.length - 1} {...row} />
        ))}
      </Part>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  number: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.canvas,
  },
  body: { flex: 1, gap: 6 },
  spread: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
