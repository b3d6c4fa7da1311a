import { industries, type Industry } from '@expense-approval/core/contracts/dashboards';
import { dashboards } from '@/i18n/dashboards';
import { useEmployee } from '@/hooks/account/useMe';

function namesOf(industry: Industry): string[] {
  const chinese = dashboards.zh.industry[industry];
  return [industry, dashboards.en.industry[industry].toLowerCase(), chinese, `${chinese}业`];
}

/** The company's industry, which is imported as free text, if it is one of the library's. */
export function useOwnIndustry(): Industry | undefined {
  const named = useEmployee().industry.toLowerCase();
  return industries.find((industry) => namesOf(industry).includes(named));
}
