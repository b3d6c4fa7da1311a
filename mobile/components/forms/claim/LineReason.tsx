import type { CountedTrip } from '@expense-approval/core/contracts/reference';
import { flaggedLineIds } from '@expense-approval/core/rules/claim';
import { isReason } from '@expense-approval/core/rules/review';
import { tripReason } from '@expense-approval/core/rules/trip';
import { Activity, type ReactNode } from 'react';
import { FieldAnchor } from '@/components/fields/anchors';
import { ChangeTripOffer } from '@/components/requests/ChangeTripOffer';
import { FindingNote } from '@/components/requests/FindingNote';
import { TruncatedList } from '@/components/requests/TruncatedList';
import { useI18n } from '@/hooks/wording/useI18n';
import { editDraft } from '@/services/drafts';
import { editLine } from '@/services/drafts/values/claim-edits';
import { OverStandardPanel, Suggestion } from '../layout';
import { ReasonField } from '../ReasonField';
import type { LineProps } from './line-props';

/** Offers this line's reason to the other flagged lines that have none yet. */
function ShareReason({ form, line: { overReason } }: LineProps): ReactNode {
  const { t } = useI18n();
  const flagged = flaggedLineIds(form.assessment.findings);
  const lacking = form.values.lines.filter((other) => flagged.has(other.id) && !isReason(other.overReason));
  if (lacking.length === 0) return null;
  return (
    <Suggestion
      label={t('forms.claim.shareReason', { count: lacking.length })}
      onPress={() =>
        editDraft(form.handle, (claim) =>
          lacking.reduce((edited, { id }) => editLine(edited, id, { overReason }), claim),
        )
      }
    />
  );
}

/** A flagged line's findings with its reason. A reason that is itself at fault stays in view to be mended. */
export function LineReason(props: LineProps & { trip: CountedTrip | null }): ReactNode {
  const { t } = useI18n();
  const { form, line, index, trip, spending } = props;
  const { handle, errorAt } = form;
  const { id, category, overReason } = line;
  const name = `lines.${index}.overReason`;
  const error = errorAt(name);
  const setReason = (text: string): void =>
    editDraft(handle, (claim) => editLine(claim, id, { overReason: text }));
  const findings = form.assessment.findings.filter((finding) => finding.lines.includes(id));
  const offered = trip && category && overReason === '' ? tripReason(trip, category) : '';

  return (
    // Made ready while hidden, so that the keystroke which goes over the standard has only to show it.
    <Activity mode={findings.length > 0 || error ? 'visible' : 'hidden'}>
      <FieldAnchor name={name}>
        <OverStandardPanel>
          <TruncatedList items={findings} first={3}>
            {(finding, position) => <FindingNote key={position} finding={finding} />}
          </TruncatedList>
          <ReasonField
            label={t('requests.fields.overReason')}
            value={overReason}
            error={error}
            onChangeText={setReason}
          />
          {isReason(offered) && (
            <Suggestion
              label={t('forms.claim.offerReason', { reason: offered })}
              onPress={() => setReason(offered)}
            />
          )}
          {isReason(overReason) && <ShareReason {...props} />}
          {findings.length > 0 && (
            <ChangeTripOffer claim={form.fields} findings={form.assessment.findings} trips={spending.trips} />
          )}
        </OverStandardPanel>
      </FieldAnchor>
    </Activity>
  );
}
