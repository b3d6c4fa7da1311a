import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/kit/feedback/Banner';
import { Button } from '@/components/kit/buttons/Button';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { Text } from '@/components/kit/text/Text';
import { sizes, space, textGrowth } from '@/constants/theme';
import { useKeyboardShown } from '@/hooks/device/useKeyboardShown';
import type { FormActions } from '@/hooks/forms/useFormActions';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';
import { ChangedElsewhere } from '@/services/drafts';
import { ApiProblem } from '@/services/http';
import { FileProblemBanner } from './FileProblemBanner';
import { SaveStatus } from './SaveStatus';

/** The most pressing thing that went wrong, if any did. */
function ProblemBanner<Type extends RequestType>({ form }: { form: RequestForm<Type> }): ReactNode {
  const { t, describeError } = useI18n();
  const online = useOnline();
  const { handle, draft, upload, failure, storageFailed } = form;
  const { refusal } = draft;
  const fileId = refusal?.fileId ?? (online && upload?.isStuck ? upload.fileId : null);

  if (storageFailed) return <Banner tone="error" message={t('forms.storageFailed')} />;
  if (fileId)
    return <FileProblemBanner key={fileId} {...{ handle, draft, fileId }} problem={refusal?.problem} />;
  if (refusal)
    return (
      <Banner
        tone="error"
        message={t('forms.refused', { why: describeError(new ApiProblem(refusal.problem)) })}
      />
    );
  if (failure instanceof ChangedElsewhere)
    return <Banner tone="warning" message={t('forms.elsewhere.edited')} />;
  if (failure instanceof ApiProblem && failure.problem.code === 'reasonRequired')
    return <Banner tone="error" message={t('forms.serverDiffers')} />;
  return <ErrorBanner error={failure} />;
}

function Buttons({
  running,
  isUnavailable,
  lacksReasons,
  save,
  submit,
}: Pick<FormActions, 'running' | 'save' | 'submit'> & {
  isUnavailable: boolean;
  lacksReasons: boolean;
}): ReactNode {
  const { t } = useI18n();
  const online = useOnline();
  // On a small phone the keyboard and the buttons together would leave no room for the field.
  if (useKeyboardShown()) return null;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('forms.saveDraft')}
        busy={running === 'save'}
        disabled={isUnavailable || running === 'submit'}
        onPress={save}
      />
      <Button
        label={t('vocabulary.action.submit')}
        busy={running === 'submit'}
        disabled={!online || isUnavailable || running === 'save' || lacksReasons}
        onPress={submit}
      />
    </ButtonRow>
  );
}

export function FormActionBar<Type extends RequestType>({
  form,
  summary,
}: {
  form: RequestForm<Type>;
  summary: string | undefined;
}): ReactNode {
  // The warning by the field is drawn first, and the bar repeats it a moment later.
  const missingReasons = useDeferredValue(form.missingReasons);
  return (
    <>
      <ProblemBanner form={form} />
      <View style={styles.status}>
        <SaveStatus form={form} missingReasons={missingReasons} />
        {summary ? (
          <Text variant="section" maxFontSizeMultiplier={textGrowth.limited}>
            {summary}
          </Text>
        ) : null}
      </View>
      <Buttons
        running={form.running}
        isUnavailable={form.ending !== null || Object.keys(form.pendingFiles).length > 0}
        lacksReasons={missingReasons.length > 0}
        save={form.save}
        submit={form.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // As high with a blocker as without one, so that a warning never pushes the bar over the field.
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    columnGap: space.sm,
    minHeight: sizes.target,
    marginVertical: -space.sm,
  },
});
