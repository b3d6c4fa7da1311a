import {
  type Finding,
  type Notice,
  type TripSpending,
  isReceiptNotice,
} from '@expense-approval/core/contracts/assessment';
import type { Line } from '@expense-approval/core/contracts/fields';
import type { CountedTrip } from '@expense-approval/core/contracts/reference';
import type { Claim } from '@expense-approval/core/contracts/requests';
import { receiptNotices } from '@expense-approval/core/rules/receipts/receipt-notices';
import { dequal } from 'dequal/lite';
import { type ReactNode, memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/kit/cards/Card';
import { Text } from '@/components/kit/text/Text';
import { ChangeTripOffer } from '@/components/requests/ChangeTripOffer';
import { FindingNote } from '@/components/requests/FindingNote';
import { TruncatedList } from '@/components/requests/TruncatedList';
import { NoticeList } from '@/components/requests/NoticeList';
import { TripSpendingBars } from '@/components/requests/TripSpendingBars';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { useTripName } from '@/hooks/forms/useTripName';
import { useFindingWords } from '@/hooks/wording/useFindingWords';
import { useI18n } from '@/hooks/wording/useI18n';
import type { Draft } from '@/services/drafts/draft';
import { FormSection, OverStandardPanel } from '../layout';

type Lines = readonly { id: string }[];

// The rules answer with new objects at each keystroke, so these three compare their props by value.
const Notices = memo(NoticeList, dequal);

const Findings = memo(function Findings({
  findings,
  lines,
}: {
  findings: Finding[];
  lines: Lines;
}): ReactNode {
  const { t } = useI18n();
  const { lineNumbers } = useFindingWords();
  if (findings.length === 0) return null;
  return (
    <FormSection title={t('findings.overStandard')}>
      <OverStandardPanel>
        <TruncatedList items={findings} first={8}>
          {(finding, position) => (
            <FindingNote key={position} finding={finding}>
              <Text variant="meta" color="warning" style={styles.underWords}>
                {lineNumbers(finding.lines, lines)}
              </Text>
            </FindingNote>
          )}
        </TruncatedList>
      </OverStandardPanel>
    </FormSection>
  );
}, dequal);

const TripBars = memo(function TripBars({ spending }: { spending: TripSpending }): ReactNode {
  const { t } = useI18n();
  const nameOfTrip = useTripName();
  return (
    <FormSection title={t('requests.detail.spending')}>
      <Card>
        <Text variant="meta" color="secondary">{`${spending.number} · ${nameOfTrip(spending)}`}</Text>
        <TripSpendingBars spending={spending} />
      </Card>
    </FormSection>
  );
}, dequal);

/** A hook of its own, so that it is worked out only when these change. */
function useOverReceipt(
  lines: readonly Line[],
  savedFiles: Claim['files'] | undefined,
  readings: Draft['readings'],
): Notice[] {
  const read = Object.entries(readings ?? {}).map(([id, reading]) => ({ id, reading }));
  return receiptNotices(lines, [...(savedFiles ?? []), ...read]).filter(
    ({ kind }) => kind === 'amountOverReceipt',
  );
}

interface Props {
  form: RequestForm<'expense'>;
  openId: string | null;
  trips: readonly CountedTrip[];
}

function Outcome({ form, openId, trips }: Props): ReactNode {
  const { findings, notices, noStandard, spending } = form.assessment;
  const lines = form.values.lines.map(({ id }) => ({ id }));
  const overReceipt = useOverReceipt(form.fields.lines, form.saved?.files, form.draft.readings);
  // Only the server can compare files and earlier payments, and it knows the claim as last saved.
  const serverNotices = (form.saved?.notices ?? []).filter(
    (notice) =>
      (notice.kind === 'alreadyPaid' || (isReceiptNotice(notice) && notice.kind !== 'amountOverReceipt')) &&
      lines.some(({ id }) => notice.lines?.includes(id)),
  );
  return (
    <>
      <Findings
        findings={findings.filter((finding) => !finding.lines.includes(openId ?? ''))}
        lines={lines}
      />
      {!findings.some((finding) => finding.lines.includes(openId ?? '')) && (
        <ChangeTripOffer claim={form.fields} findings={findings} trips={trips} />
      )}
      <Notices
        notices={[...notices, ...overReceipt, ...serverNotices]}
        noStandard={noStandard}
        lines={lines}
      />
      {spending.map((trip) => (
        <TripBars key={trip.tripId} spending={trip} />
      ))}
    </>
  );
}

/** Below the lines, so that nothing above the field being typed in changes its height. */
export function ClaimOutcome({ form, openId, trips }: Props): ReactNode {
  // The open line shows its own warning and bar, so the rest can follow a moment after the keystroke.
  return <Outcome form={useDeferredValue(form)} openId={openId} trips={trips} />;
}

const styles = StyleSheet.create({ underWords: { marginLeft: 28, marginTop: -6 } });
