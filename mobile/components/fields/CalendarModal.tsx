import { dayToLocalDate, localDateToDay, yearOf, type Day } from '@expense-approval/core/calendar';
import { useLayoutEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, en, registerTranslation, zh } from 'react-native-paper-dates';
import { FullScreenModal } from '@/components/frames/FullScreenModal';
import { Text } from '@/components/kit/text/Text';
import { colors, column, paperTheme, radius, sizes, space, typography } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { singleTap } from '@/services/double-tap';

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

/** The calendar can scroll its list of years only as far as it has drawn it, so the list is kept short. */
const yearsAround = 10;

/**
 * The calendar puts the month before the year in every language, and has no setting for it. In Chinese its own
 * words are made invisible, and ours lie in their place.
 */
const headingWidth = 92;
const themeWithoutHeading = {
  ...theme,
  fonts: { ...theme.fonts, titleSmall: { ...theme.fonts.titleSmall, opacity: 0, width: headingWidth } },
};

/** Drawn in a month's first day, which is the only way in which the calendar tells what months it has drawn. */
function MonthReporter({
  month,
  setDrawn,
}: {
  month: string;
  setDrawn: Dispatch<SetStateAction<string[]>>;
}): ReactNode {
  useLayoutEffect(() => {
    setDrawn((months) => [...months, month].sort());
    return () => setDrawn((months) => months.filter((other) => other !== month));
  }, [month, setDrawn]);
  return null;
}

interface Props {
  label: string;
  day: Day | null;
  onPick(day: Day): void;
  onClose(): void;
}

/** Tapping a day chooses it; there is no second step. */
export function CalendarModal({ label, day, onPick, onClose }: Props): ReactNode {
  const { language, formatMonth } = useI18n();
  const [drawn, setDrawn] = useState<string[]>([]);
  // A phone also draws the month on either side, ready for a swipe.
  const month = drawn[Math.floor(drawn.length / 2)];
  const [thisYear] = useState(() => new Date().getFullYear());
  const openedYear = day ? yearOf(day) : thisYear;
  const isYearFirst = language === 'zh';

  function pick({ date }: { date: Date | undefined }): void {
    if (date) onPick(localDateToDay(date));
    onClose();
  }

  return (
    <FullScreenModal title={label} onClose={onClose}>
      <View style={styles.page}>
        <View id="calendar" style={styles.card}>
          <ThemeProvider theme={isYearFirst ? themeWithoutHeading : theme}>
            <Calendar
              mode="single"
              locale={language}
              startWeekOnMonday
              date={day ? dayToLocalDate(day) : undefined}
              startYear={Math.min(thisYear, openedYear) - yearsAround}
              endYear={Math.max(thisYear, openedYear) + yearsAround}
              dayContent={({ day: dayOfMonth, date }) =>
                dayOfMonth === 1 && (
                  <MonthReporter month={localDateToDay(date).slice(0, 7)} setDrawn={setDrawn} />
                )
              }
              onChange={singleTap(pick)}
            />
          </ThemeProvider>
          {isYearFirst && month && (
            <View aria-hidden style={styles.heading}>
              <Text variant="cardTitle" maxFontSizeMultiplier={1.15}>
                {formatMonth(month)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  heading: {
    position: 'absolute',
    top: 4,
    left: 22,
    height: 56,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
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
