import { useBaseMoney } from '@/hooks/wording/useBaseMoney';
import { useI18n } from '@/hooks/wording/useI18n';

export interface Tally {
  count: number;
  total: number;
}

/** `3 claims · CNY 1,280.50` */
export function useTallyWords(): (tally: Tally) => string {
  const { t } = useI18n();
  const money = useBaseMoney();
  return ({ count, total }) => `${t('finance.count.expense', { count })} · ${money(total)}`;
}
