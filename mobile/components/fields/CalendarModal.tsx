import { dayToLocalDate, localDateToDay, type Day } from '@expense-approval/core/calendar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, en, registerTranslation, zh } from 'react-native-paper-dates';
import { FullScreenModal } from '@/components/frames/FullScreenModal';
import { colors, column, paperTheme, radius, sizes, space, typography } from '@/constants/theme';
import { useI18n } from '@/hooks/useI18n';

registerTranslation('en', en);
registerTranslation('zh', zh);

/** The calendar's own choices are a faint month and days of 12 points. */
const theme = {
  ...paperTheme,
  colors: { ...paperTheme.colors, onSurfaceVariant: colors.text },
  fonts: {
    ...paperTheme.fonts,
    bodySmall: { ...paperTheme.fonts.bodySmall, ...typography.body },
    titleSmall: { ...paperTheme.fonts.titleSmall, ...typography.cardTitle },
  },
};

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
      <View style={styles.page}>
        <View id="calendar" style={styles.card}>
          <ThemeProvider theme={theme}>
            <Calendar
              mode="single"
              locale={language}
              startWeekOnMonday
              date={day ? dayToLocalDate(day) : undefined}
              onChange={pick}
            />
          </ThemeProvider>
        </View>
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: space.md },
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
