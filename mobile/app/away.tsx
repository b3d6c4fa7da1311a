import type { Day } from '@expense-approval/core/calendar';
import type { Away } from '@expense-approval/core/contracts/away';
import { awayDaysErrors } from '@expense-approval/core/rules/approval/cover';
import { useState, type ReactNode } from 'react';
import { DateField } from '@/components/fields/DateField';
import { FormFrame } from '@/components/frames/FormFrame';
import { Button } from '@/components/kit/buttons/Button';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { Text } from '@/components/kit/text/Text';
import { CoverField } from '@/components/profile/CoverField';
import { useSaveAway } from '@/hooks/account/useAway';
import { useMe } from '@/hooks/account/useMe';
import { useNow } from '@/hooks/device/useNow';
import { useOnline } from '@/hooks/device/useOnline';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { useDayOf } from '@/hooks/reference/useDayOf';
import { useI18n } from '@/hooks/wording/useI18n';
import { profileLink } from '@/services/links';
import { showToast } from '@/services/toast';

interface Values extends Pick<Away, 'cover'> {
  from: Day | null;
  to: Day | null;
}

export default function AwayScreen(): ReactNode {
  const { t, describeFault } = useI18n();
  const online = useOnline();
  const goBack = useGoBack(profileLink);
  const dayOf = useDayOf();
  const today = dayOf(useNow());
  const saved = useMe().data?.away;
  const save = useSaveAway();
  const [edits, setEdits] = useState<Partial<Values>>({});
  const [tried, setTried] = useState(false);
  const { from, to, cover }: Values = { from: today, to: null, cover: null, ...saved, ...edits };
  const edit = (change: Partial<Values>): void => setEdits((earlier) => ({ ...earlier, ...change }));

  const required = tried ? describeFault({ code: 'required' }) : undefined;
  const [fault] = awayDaysErrors(from, to, today);
  const toError = fault && describeFault(fault);

  function finish(toast: 'saved' | 'removed'): void {
    showToast(t(`away.${toast}`));
    goBack();
  }

  function submit(): void {
    setTried(true);
    if (from && to && !toError)
      save.mutate({ from, to, coverId: cover?.id }, { onSuccess: () => finish('saved') });
  }

  return (
    <FormFrame
      title={t('away.title')}
      parent={profileLink}
      actions={
        <ButtonRow>
          {saved && (
            <Button
              variant="destructive"
              label={t('away.remove')}
              busy={save.isPending && !save.variables}
              disabled={!online}
              onPress={() => save.mutate(null, { onSuccess: () => finish('removed') })}
            />
          )}
          <Button
            label={t('common.save')}
            busy={save.isPending && Boolean(save.variables)}
            disabled={!online}
            onPress={submit}
          />
        </ButtonRow>
      }
    >
      <ErrorBanner error={save.error} />
      <DateField
        label={t('away.from')}
        value={from}
        error={from ? undefined : required}
        onChange={(day) => edit({ from: day })}
      />
      <DateField
        label={t('away.to')}
        value={to}
        openAt={from}
        error={to ? toError : required}
        onChange={(day) => edit({ to: day })}
      />
      <CoverField value={cover} onChange={(person) => edit({ cover: person })} />
      <Text variant="meta" color="muted">
        {t('away.privacy')}
      </Text>
    </FormFrame>
  );
}
