import type { Indicator, Industry } from '../../contracts/dashboards';

export interface LibraryEntry extends Omit<Indicator, 'category' | 'industryTags'> {
  /** Left out when the indicator suits every industry. */
  industryTags?: Industry[];
}
