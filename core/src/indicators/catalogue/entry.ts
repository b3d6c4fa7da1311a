import type { Indicator, Industry } from '../../contracts/dashboards';

export interface LibraryEntry extends Omit<Indicator, 'category' | 'industryTags' | 'audience'> {
  /** Left out when the indicator suits every industry. */
  industryTags?: Industry[];
  /** Set for profit, margin, cash, debt and pay. An organisation may choose otherwise. */
  audience?: 'analysts';
}
