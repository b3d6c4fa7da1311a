import { dayToLocalDate, localDateToDay, type Day } from '@expense-approval/core/calendar';
import type { ReactNode } from 'react';
import { DatePickerModal, en, registerTranslation, zh } from 'react-native-paper-dates';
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
    <DatePickerModal
      visible
      mode="single"
      locale={language}
      label={label}
      animationType="none"
      startWeekOnMonday
      allowEditing={false}
      date={day ? dayToLocalDate(day) : undefined}
      onChange={pick}
      onConfirm={pick}
      onDismiss={onClose}
    />
  );
}
