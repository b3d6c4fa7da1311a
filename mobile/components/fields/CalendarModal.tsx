import { dayToLocalDate, localDateToDay, type Day } from '@expense-approval/core/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation, zh } from 'react-native-paper-dates';
import { FullScreenModal } from '@/components/frames/FullScreenModal';
import { colors, column, radius, sizes } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';

registerTranslation('en', en);
registerTranslation('zh', zh);

interface Props {
  label: string;
  day: Day | null;
  onPick(day: Day): void;
  onClose(): void;
}

/** Tapping a day chooses it; there is no second step. */
export function CalendarModal({ label, day, onPick, onClose }: Props): ReactNode {
  const { language } = useI18n();

  function pick({ date }: { date: Date | undefined }): void {
    if (date) onPick(localDateToDay(date));
    onClose();
  }

  return (
    <FullScreenModal title={label} onClose={onClose}>
      <View style={styles.card}>
        <Calendar
          mode="single"
          locale={language}
          startWeekOnMonday
          date={day ? dayToLocalDate(day) : undefined}
          onChange={pick}
        />
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  card: {
    ...column,
    flex: 1,
    maxWidth: sizes.dialog,
    maxHeight: 440,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
