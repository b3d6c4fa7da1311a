import type { City } from '@expense-approval/core/contracts/reference';
import { useMemo } from 'react';
import { useI18n } from '@/hooks/wording/useI18n';

interface CityOption {
  value: string;
  label: string;
  detail: string;
  keywords: string;
}

/** Each city under its name in the user's language, and found by its name in the other one too. */
export function useCityOptions(cities: readonly City[]): CityOption[] {
  const { t, nameOf } = useI18n();
  return useMemo(
    () =>
      cities.map((city) => {
        const label = nameOf(city);
        const otherName = label === city.name ? (city.nameZh ?? '') : city.name;
        const detail = [otherName, t('forms.tier', { tier: city.tier })].filter(Boolean).join(' · ');
        return { value: city.id, label, detail, keywords: otherName };
      }),
    [cities, nameOf, t],
  );
}
