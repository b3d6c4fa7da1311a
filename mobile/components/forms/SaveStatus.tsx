import { fieldLabel } from '@expense-approval/core/wording/field-label';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/kit/text/Icon';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';
import { colors, radius, sizes, space, textGrowth, tones } from '@/constants/theme';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';
import type { Translate } from '@/i18n/translate';
import { lineIndexOf } from '@/services/drafts/values/claim-edits';
import { hasUnsentEdits, isUntouched } from '@/services/drafts/draft';
import { filesOf } from '@/services/drafts/draft-files';
import type { DraftState } from '@/services/drafts/handle';

const progressIcons = {
  untouched: 'pencil-outline',
  adding: 'image-outline',
  sending: 'cloud-upload-outline',
  uploading: 'cloud-upload-outline',
  waiting: 'cloud-off-outline',
  refused: 'alert-circle-outline',
  unsaved: 'alert-circle-outline',
  deleted: 'trash-can-outline',
  saved: 'cloud-check-outline',
} satisfies Record<string, IconName>;

type Progress = keyof typeof progressIcons;

function progressOf(state: DraftState, hasFaults: boolean, online: boolean): Progress {
  const { draft, ending, storageFailed, pendingFiles, upload } = state;
  if (ending?.how === 'deleted') return 'deleted';
  if (isUntouched(draft)) return 'untouched';
  if (Object.values(pendingFiles).includes('storing')) return 'adding';
  if (!hasUnsentEdits(draft) && !hasFaults) return 'saved';
  if (storageFailed) return 'unsaved';
  if (draft.refusal || !hasUnsentEdits(draft)) return 'refused';
  if (!online) return 'waiting';
  return upload ? 'uploading' : 'sending';
}

function describeCorrection({ path }: FieldError, t: Translate): string {
  const index = lineIndexOf(path);
  const field = fieldLabel(t, path.replace(/^lines\.\d+\./, ''));
  return index === undefined
    ? t('forms.correct', { field })
    : t('forms.claim.correct', { field, position: index + 1 });
}

function Blocker({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Tappable style={styles.target} onPress={onPress}>
      <View style={styles.blocker}>
        <Icon name="alert-outline" size={16} color={tones.warning.text} />
        <Text variant="chip" color="warning" maxFontSizeMultiplier={textGrowth.limited} style={styles.grow}>
          {label}
        </Text>
        <Icon name="chevron-right" size={16} color={tones.warning.text} />
      </View>
    </Tappable>
  );
}

function ProgressNote({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <>
      <Icon name={icon} size={16} color={colors.secondary} />
      <Text
        variant="meta"
        color="secondary"
        maxFontSizeMultiplier={textGrowth.limited}
        numberOfLines={1}
        style={styles.grow}
      >
        {label}
      </Text>
    </>
  );
}

/** How far the draft has got, or else what keeps it from being saved or submitted. */
export function SaveStatus<Type extends RequestType>({
  form,
  missingReasons,
}: {
  form: RequestForm<Type>;
  missingReasons: FieldError[];
}): ReactNode {
  const { t } = useI18n();
  const online = useOnline();
  const { draft, upload, faults, shownErrors, reveal } = form;
  const progress = progressOf(form, faults.length > 0, online);
  const fault = faults.find((candidate) => shownErrors.includes(candidate));

  if (fault && progress !== 'deleted')
    return <Blocker label={describeCorrection(fault, t)} onPress={() => reveal([fault])} />;
  if (missingReasons.length > 0 && progress !== 'uploading' && progress !== 'deleted') {
    return (
      <Blocker
        label={t('forms.reasonsMissing', { count: missingReasons.length })}
        onPress={() => reveal(missingReasons)}
      />
    );
  }
  const left = upload ? filesOf(draft).filter((id) => !draft.uploadedFileIds.includes(id)).length : 0;
  return (
    <ProgressNote
      icon={progressIcons[progress]}
      label={t(`forms.progress.${progress}`, { count: left, percent: upload?.percent ?? 0 })}
    />
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minWidth: 140, minHeight: sizes.target, paddingVertical: 6, justifyContent: 'center' },
  blocker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.field,
    backgroundColor: tones.warning.fill,
  },
  grow: { flex: 1 },
});
