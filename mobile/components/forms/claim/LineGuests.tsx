import type { ReactNode } from 'react';
import { DecimalField, TextField } from '@/components/fields/TextField';
import { useI18n } from '@/hooks/wording/useI18n';
import { editDraft } from '@/services/drafts';
import { editLine } from '@/services/drafts/values/claim-edits';
import type { LineProps } from './line-props';

/** What entertainment needs where it has a standard. The guests are the line's description. */
export function LineGuests({ form: { handle, errorAt }, line, index }: LineProps): ReactNode {
  const { t } = useI18n();
  const at = `lines.${index}`;
  return (
    <>
      <DecimalField
        name={`${at}.attendees`}
        label={t('requests.fields.attendees')}
        hint={t('rates.includingYou')}
        inputMode="numeric"
        value={line.attendees ?? ''}
        error={errorAt(`${at}.attendees`)}
        onChangeText={(attendees) => editDraft(handle, (claim) => editLine(claim, line.id, { attendees }))}
      />
      <TextField
        name={`${at}.description`}
        label={t('rates.guests')}
        placeholder={t('rates.guestsPlaceholder')}
        value={line.description}
        error={errorAt(`${at}.description`)}
        onChangeText={(description) =>
          editDraft(handle, (claim) => editLine(claim, line.id, { description }))
        }
      />
    </>
  );
}
