import { groupBy } from '@expense-approval/core/collections';
import type { Finding } from '@expense-approval/core/contracts/assessment';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { tripReason } from '@expense-approval/core/rules/trip';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/kit/cards/Card';
import { space, tones } from '@/constants/theme';
import { useFindingWords } from '@/hooks/wording/useFindingWords';
import { useI18n } from '@/hooks/wording/useI18n';
import { FindingNote } from '../FindingNote';
import { TruncatedList } from '@/components/requests/TruncatedList';
import { Quote } from '../Quote';

/** Every over-standard item with the applicant's reasons. Lines that share a reason show it once. */
export function Findings({ request }: { request: AnyRequest }): ReactNode {
  const { t } = useI18n();
  const { lineNumbers } = useFindingWords();
  if (request.findings.length === 0) return null;

  function reasonsFor({ category, lines: flagged }: Finding): { label: string; reason: string }[] {
    const label = t('findings.reason');
    if (request.type === 'trip') return [{ label, reason: tripReason(request, category) }];
    const lines = request.type === 'expense' ? request.lines : [];
    const byReason = groupBy(
      lines.filter(({ id }) => flagged.includes(id)),
      (line) => line.overReason ?? '',
    );
    return [...byReason].map(([reason, alike]) => ({
      label: `${label} · ${lineNumbers(
        alike.map(({ id }) => id),
        lines,
      )}`,
      reason,
    }));
  }

  return (
    <Card role="group" aria-label={t('findings.overStandard')} style={styles.card}>
      <TruncatedList items={request.findings} first={8}>
        {(finding, index) => (
          <FindingNote key={index} finding={finding}>
            <TruncatedList items={reasonsFor(finding)} first={5}>
              {({ label, reason }) => (
                <Quote key={label} onTint label={label}>
                  {reason || t('findings.noReason')}
                </Quote>
              )}
            </TruncatedList>
          </FindingNote>
        )}
      </TruncatedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.md, backgroundColor: tones.warning.fill },
});
