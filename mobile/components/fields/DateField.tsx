import type { Day } from '@expense-approval/core/calendar';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { useI18n } from '@/hooks/wording/useI18n';
import { singleTap } from '@/services/double-tap';
import { CalendarModal } from './CalendarModal';
import type { FieldProps } from './Field';
import { TextField } from './TextField';
import { parseTypedDay } from './typed-day';

interface Props extends FieldProps {
  value: Day | null;
  onChange(day: Day | null): void;
  /** Takes text that is no day, in place of `onChange(null)`. It may come back as the value. */
  onUnreadable?(text: string): void;
  /** Where the calendar opens while the field is empty, such as the start date for an end date. */
  openAt?: Day | null;
}

/** A tap opens the calendar; with a hardware keyboard the date can be typed. */
export function DateField({
  value,
  onChange,
  onUnreadable,
  openAt = null,
  error,
  ...field
}: Props): ReactNode {
  const { t, describeFault } = useI18n();
  const [typed, setTyped] = useState<string | null>(null);
  const [typing, setTyping] = useState(false);
  const [picking, setPicking] = useState(false);

  // What was typed stays for as long as it accounts for the value.
  const text = typed !== null && parseTypedDay(typed) === value ? typed : (value ?? '');
  const day = value === null ? null : parseTypedDay(value);
  const unreadable = day === null && text.trim() !== '';
  const openCalendar = singleTap(() => setPicking(true));

  return (
    <>
      <TextField
        {...field}
        {...Platform.select({ web: { onClick: openCalendar }, default: { onPress: openCalendar } as object })}
        error={!unreadable ? error : typing ? undefined : describeFault({ code: 'invalidDate' })}
        value={text}
        placeholder={t('common.dayPlaceholder')}
        inputMode="none"
        autoComplete="off"
        onChangeText={(next) => {
          setTyping(true);
          setTyped(next);
          const read = parseTypedDay(next);
          if (read === null && next.trim() !== '' && onUnreadable) onUnreadable(next);
          else if (read !== value) onChange(read);
        }}
        onBlur={() => {
          setTyping(false);
          if (value !== null) setTyped(null);
        }}
        trailing={
          <IconButton
            icon="calendar-blank"
            size={20}
            label={t('common.openCalendar')}
            onPress={openCalendar}
          />
        }
      />
      {picking && (
        <CalendarModal
          label={field.label}
          day={day ?? openAt}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
