import { nightsBetween } from '@expense-approval/core/calendar';
import type { RequestHeader } from '@expense-approval/core/contracts/requests';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { AccountContext } from '@/contexts/account';
import { useProvided } from '@/contexts/required';
import { useNow } from '@/hooks/device/useNow';
import { useDayOf } from '@/hooks/reference/useDayOf';
import { useI18n } from '@/hooks/wording/useI18n';
import { IconNote } from './IconNote';

/** For an approver: how long a request has been at its step, and for whom they hold it if they are a cover. */
export function WaitedNote({ step }: { step: NonNullable<RequestHeader['waitingOn']> }): ReactNode {
  const { t } = useI18n();
  const reader = useProvided(AccountContext);
  const dayOf = useDayOf();
  const count = Math.max(0, nightsBetween(dayOf(new Date(step.since)), dayOf(useNow())));
  const coverFor = step.approvers.find(({ id }) => id === reader.id)?.coverFor;
  const waited = count === 0 ? t('away.arrivedToday') : t('away.waited', { count });
  return (
    <View style={styles.notes}>
      {coverFor && (
        <IconNote icon="account-switch-outline">{t('away.covering', { name: coverFor.name })}</IconNote>
      )}
      <IconNote icon="clock-outline">{waited}</IconNote>
    </View>
  );
}

const styles = StyleSheet.create({ notes: { gap: space.xs, maxWidth: '100%' } });
