import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/kit/cards/Card';
import { space, tones } from '@/constants/theme';
import { useFindingWords } from '@/hooks/wording/useFindingWords';
import { useI18n } from '@/hooks/wording/useI18n';
import { FindingNote } from '../FindingNote';
import { TruncatedList } from '@/components/requests/TruncatedList';
import { Quote } from '../Quote';

/** Every over-standard item with the applicant's reasons. */
export function Findings({ request }: { request: AnyRequest }): ReactNode {
  const { t } = useI18n();
  const { reasons } = useFindingWords();
  if (request.findings.length === 0) return null;

  return (
    <Card role="group" aria-label={t('findings.overStandard')} style={styles.card}>
      <TruncatedList items={request.findings} first={8}>
        {(finding, index) => (
          <FindingNote key={index} finding={finding}>
            <TruncatedList items={reasons(request, finding)} first={5}>
              {({ label, reason }) => (
                <Quote key={label} onTint label={label}>
                  {reason}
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
