import type { CountedTrip } from '@expense-approval/core/contracts/reference';
import { isReason } from '@expense-approval/core/rules/review';
import { tripReason } from '@expense-approval/core/rules/trip';
import type { ReactNode } from 'react';
import { FieldAnchor } from '@/components/fields/anchors';
import { FindingNote } from '@/components/requests/FindingNote';
import { Folded } from '@/components/requests/Folded';
import { useI18n } from '@/hooks/useI18n';
import { OverStandardPanel, Suggestion } from '../layout';
import { ReasonField } from '../ReasonField';
import type { LineProps } from './LineEditor';

/** A flagged line's findings with its reason. A reason that is itself at fault stays in view to be mended. */
export function LineReason({
  form,
  lines,
  line,
  index,
  trip,
}: LineProps & { trip: CountedTrip | null }): ReactNode {
  const { t } = useI18n();
  const findings = form.assessment.findings.filter((finding) => finding.lines.includes(line.id));
  const { name, ...reason } = form.text(`lines.${index}.overReason`);
  if (findings.length === 0 && !reason.error) return null;

  const offered = trip && line.category && line.overReason === '' ? tripReason(trip, line.category) : '';
  const lacking = isReason(line.overReason) ? lines.lackingReason(line.id).length : 0;
  return (
    <FieldAnchor name={name}>
      <OverStandardPanel>
        <Folded items={findings} first={3}>
          {(finding, position) => <FindingNote key={position} finding={finding} />}
        </Folded>
        <ReasonField label={t('requests.fields.overReason')} {...reason} />
        {isReason(offered) && (
          <Suggestion
            label={t('forms.claim.offerReason', { reason: offered })}
            onPress={() => reason.onChangeText(offered)}
          />
        )}
        {lacking > 0 && (
          <Suggestion
            label={t('forms.claim.shareReason', { count: lacking })}
            onPress={() => lines.shareReason(line)}
          />
        )}
      </OverStandardPanel>
    </FieldAnchor>
  );
}
