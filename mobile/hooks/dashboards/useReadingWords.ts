import { yearOf } from '@expense-approval/core/calendar';
import type { Indicator } from '@expense-approval/core/contracts/dashboards';
import type { Language } from '@expense-approval/core/contracts/vocabulary';
import { granularityOf, placeInYear, type Period } from '@expense-approval/core/indicators/periods';
import { useI18n } from '@/hooks/wording/useI18n';

/** Largest first. Hermes has no compact notation on iOS. */
const magnitudes: Record<Language, [size: number, suffix: string][]> = {
  en: [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ],
  zh: [
    [1e8, '亿'],
    [1e4, '万'],
  ],
};

interface ReadingWords {
  periodName(period: Period): string;
  periodTick(period: Period): string;
  valueName(value: number, unit: Indicator['unit'], currency: string): string;
  valueTick(value: number, unit: Indicator['unit']): string;
}

export function useReadingWords(): ReadingWords {
  const { t, language, formatMonth, formatMoney, formatNumber } = useI18n();
  return {
    periodName(period) {
      const granularity = granularityOf(period);
      if (granularity === 'month') return formatMonth(period);
      return t(`dashboards.period.${granularity}Name`, { year: yearOf(period), place: placeInYear(period) });
    },
    periodTick(period) {
      const granularity = granularityOf(period);
      if (granularity === 'year') return period;
      const place = placeInYear(period);
      const name = t('common.date.months').split(' ')[place - 1] ?? '';
      return t(`dashboards.period.${granularity}Tick`, { name, place, year: period.slice(2, 4) });
    },
    valueName: (value, unit, currency) =>
      unit === 'currency'
        ? formatMoney(value, currency)
        : t(`dashboards.unit.${unit}`, { value: formatNumber(value, 2), count: value }),
    valueTick(value, unit) {
      const [size, suffix] = magnitudes[language].find(([each]) => Math.abs(value) >= each) ?? [1, ''];
      return formatNumber(value / size, 3) + suffix + (unit === 'percent' ? '%' : '');
    },
  };
}
