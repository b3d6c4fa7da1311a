import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/kit/Banner';
import { ButtonRow } from '@/components/kit/ButtonRow';
import { Icon, type IconName } from '@/components/kit/Icon';
import { Tappable } from '@/components/kit/Tappable';
import { Text } from '@/components/kit/Text';
import { colors, radius, sizes, space, textGrowth, tones } from '@/constants/theme';
import { useKeyboardShown } from '@/hooks/forms/useKeyboardShown';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/useI18n';
import { useOnline } from '@/hooks/useOnline';
import type { Wording } from '@/i18n/wording';
import { type Draft, hasUnsentEdits } from '@/services/drafts/draft';
import { ApiProblem } from '@/services/http';
import { Button } from './controls';

const progressIcons = {
  untouched: 'pencil-outline',
  sending: 'cloud-upload-outline',
  waiting: 'cloud-off-outline',
  refused: 'alert-circle-outline',
  unsaved: 'alert-circle-outline',
  saved: 'cloud-check-outline',
} satisfies Record<string, IconName>;

function progressOf(
  draft: Draft,
  isStored: boolean,
  storageFailed: boolean,
  online: boolean,
): keyof typeof progressIcons {
  if (!isStored) return 'untouched';
  if (!hasUnsentEdits(draft)) return 'saved';
  if (storageFailed) return 'unsaved';
  if (draft.refusal) return 'refused';
  return online ? 'sending' : 'waiting';
}

function troubleOf<Type extends RequestType>(
  form: RequestForm<Type>,
  { t, describeError }: Wording,
): string | undefined {
  const { failure, storageFailed, draft } = form;
  if (storageFailed) return t('forms.storageFailed');
  if (draft.refusal) {
    const why = describeError(new ApiProblem(draft.refusal.problem));
    return t(draft.refusal.fileId ? 'forms.fileRefused' : 'forms.refused', { why });
  }
  if (failure instanceof ApiProblem && failure.problem.code === 'reasonRequired')
    return t('forms.serverDiffers');
  return failure ? describeError(failure) : undefined;
}

export function FormActionBar<Type extends RequestType>({
  form,
  summary,
}: {
  form: RequestForm<Type>;
  summary: string | undefined;
}): ReactNode {
  const wording = useI18n();
  const { t } = wording;
  const online = useOnline();
  // On a small phone the keyboard and the buttons together would leave no room for the field.
  const isTyping = useKeyboardShown();
  const { doing, missingReasons } = form;
  const progress = progressOf(form.draft, form.isStored, form.storageFailed, online);
  const trouble = troubleOf(form, wording);
  const isOccupied = form.receipts.filesLeft > 0;

  return (
    <>
      {trouble && <Banner tone="error" message={trouble} />}
      <View style={styles.status}>
        {missingReasons.length > 0 ? (
          <Tappable style={styles.target} onPress={() => form.reveal(missingReasons)}>
            <View style={styles.blocker}>
              <Icon name="alert-outline" size={16} color={tones.warning.text} />
              <Text
                variant="chip"
                color="warning"
                maxFontSizeMultiplier={textGrowth.limited}
                style={styles.grow}
              >
                {t('forms.reasonsMissing', { count: missingReasons.length })}
              </Text>
              <Icon name="chevron-right" size={16} color={tones.warning.text} />
            </View>
          </Tappable>
        ) : (
          <>
            <Icon name={progressIcons[progress]} size={16} color={colors.secondary} />
            <Text
              variant="meta"
              color="secondary"
              maxFontSizeMultiplier={textGrowth.limited}
              numberOfLines={1}
              style={styles.grow}
            >
              {t(`forms.progress.${progress}`)}
            </Text>
          </>
        )}
        {summary ? (
          <Text variant="section" maxFontSizeMultiplier={textGrowth.limited}>
            {summary}
          </Text>
        ) : null}
      </View>
      {!isTyping && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('forms.saveDraft')}
            busy={doing === 'save'}
            disabled={isOccupied || doing === 'submit'}
            onPress={() => void form.save()}
          />
          <Button
            label={t('vocabulary.action.submit')}
            busy={doing === 'submit'}
            disabled={!online || isOccupied || doing === 'save' || missingReasons.length > 0}
            onPress={() => void form.submit()}
          />
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // As high with the blocker as without it, so that a warning never pushes the bar over the field.
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    columnGap: space.sm,
    minHeight: sizes.target,
    marginVertical: -space.sm,
  },
  target: { flex: 1, minWidth: 140, minHeight: sizes.target, justifyContent: 'center' },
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
