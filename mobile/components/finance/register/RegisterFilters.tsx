import { type Day, monthOf, shiftDay } from '@expense-approval/core/calendar';
import { type RegisterFilter, registerFlags } from '@expense-approval/core/contracts/finance';
import { statuses } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/fields/DateField';
import { SearchSelectField } from '@/components/fields/SearchSelectField';
import { SelectField } from '@/components/fields/SelectField';
import { Button } from '@/components/kit/buttons/Button';
import { Card } from '@/components/kit/cards/Card';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { ChipGroup, type ChoiceProps, type Option } from '@/components/kit/inputs/Chips';
import { space } from '@/constants/theme';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { useLargeText } from '@/hooks/device/useLargeText';
import { useRegisterChoices } from '@/hooks/finance/useFinance';
import { useToday } from '@/hooks/finance/useToday';
import { useI18n } from '@/hooks/wording/useI18n';

export interface FilterProps {
  filter: RegisterFilter;
  onChange(filter: RegisterFilter): void;
}

type ChoiceName = 'status' | 'paid' | 'flag' | 'employeeId' | 'departmentId' | 'costCentre';

function monthAround(day: Day): { from: Day; to: Day } {
  const from = `${monthOf(day)}-01`;
  return { from, to: shiftDay(`${monthOf(shiftDay(from, 31))}-01`, -1) };
}

export function RegisterFilters({ filter, onChange }: FilterProps): ReactNode {
  const { t, describeFault } = useI18n();
  const { data: choices, error } = useRegisterChoices();
  const isDesk = useIsDesk();
  const isLarge = useLargeText();
  const style = isDesk ? styles.quarter : isLarge ? styles.whole : styles.half;
  const thisMonth = monthAround(useToday());
  const months = { thisMonth, lastMonth: monthAround(shiftDay(thisMonth.from, -1)) };
  const monthNames = ['thisMonth', 'lastMonth'] as const;
  const { from, to, q, type } = filter;

  function choice(name: ChoiceName, options: Option<string>[] = []): ChoiceProps<string> {
    return {
      label: t(`finance.register.by.${name}`),
      options: [{ value: '', label: t('common.all') }, ...options],
      value: filter[name] ?? '',
      onChange: (value) => onChange({ ...filter, [name]: value || undefined }),
    };
  }

  const flags = registerFlags.map((value) => ({ value, label: t(`finance.flags.${value}`) }));
  const payments = (['false', 'true'] as const).map((value) => ({
    value,
    label: t(`finance.register.paid.${value}`),
  }));
  const people = choices?.employees.map(({ id, name, code }) => ({ value: id, label: name, detail: code }));
  const departments = choices?.departments.map(({ id, name }) => ({ value: id, label: name }));
  const costCentres = choices?.costCentres.map((value) => ({ value, label: value }));
  const sent = statuses
    .filter((status) => status !== 'draft')
    .map((value) => ({ value, label: t(`vocabulary.status.${value}`) }));

  return (
    <Card>
      <ErrorBanner error={error} />
      <View style={styles.grid}>
        <SelectField style={style} {...choice('status', sent)} />
        <SelectField style={style} {...choice('paid', payments)} />
        <SelectField style={style} {...choice('flag', flags)} />
        <SearchSelectField style={style} {...choice('employeeId', people)} />
        <SearchSelectField style={style} {...choice('departmentId', departments)} />
        <SearchSelectField style={style} {...choice('costCentre', costCentres)} />
        {(['from', 'to'] as const).map((name) => (
          <DateField
            key={name}
            style={isDesk ? style : styles.whole}
            label={t(`finance.register.by.${name}`)}
            value={filter[name] ?? null}
            openAt={from}
            error={
              name === 'to' && from && to && to < from ? describeFault({ code: 'endBeforeStart' }) : undefined
            }
            onChange={(day) => onChange({ ...filter, [name]: day ?? undefined })}
          />
        ))}
      </View>
      <View style={styles.foot}>
        <ChipGroup
          label={t('finance.register.month')}
          options={monthNames.map((value) => ({ value, label: t(`finance.register.${value}`) }))}
          value={monthNames.find((name) => months[name].from === from && months[name].to === to) ?? null}
          onChange={(name) => onChange({ ...filter, ...months[name] })}
        />
        <Button variant="text" label={t('finance.register.clear')} onPress={() => onChange({ q, type })} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  quarter: { flexGrow: 1, flexBasis: '22%' },
  half: { flexGrow: 1, flexBasis: '45%' },
  whole: { flexBasis: '100%' },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
