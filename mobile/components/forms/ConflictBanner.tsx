import type { ReactNode } from 'react';
import { FieldAnchor } from '@/components/fields/anchors';
import { Banner } from '@/components/kit/feedback/Banner';
import { Button } from '@/components/kit/buttons/Button';
import { useI18n } from '@/hooks/wording/useI18n';
import { acknowledgeConflict, keepDraft } from '@/services/drafts';
import type { ConflictCause } from '@/services/drafts/draft';
import type { DraftHandle } from '@/services/drafts/handle';

export const conflictAnchor = 'conflict';

interface Props {
  handle: DraftHandle;
  conflict: ConflictCause | null;
  isDeletedElsewhere: boolean;
}

/** What another device did to the draft. */
export function ConflictBanner({ handle, conflict, isDeletedElsewhere }: Props): ReactNode {
  const { t } = useI18n();
  if (isDeletedElsewhere) {
    return (
      <FieldAnchor name={conflictAnchor}>
        <Banner tone="warning" message={t('forms.elsewhere.deleted')}>
          <Button
            variant="secondary"
            label={t('forms.elsewhere.keep')}
            onPress={() => void keepDraft(handle)}
          />
        </Banner>
      </FieldAnchor>
    );
  }
  if (!conflict) return null;
  return (
    <FieldAnchor name={conflictAnchor}>
      <Banner tone="info" title={t('forms.conflict.title')} message={t(`forms.conflict.${conflict}`)}>
        <Button
          variant="secondary"
          label={t('forms.conflict.dismiss')}
          onPress={() => acknowledgeConflict(handle)}
        />
      </Banner>
    </FieldAnchor>
  );
}
