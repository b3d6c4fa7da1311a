import { type HeadlineWords, headlineWords } from '@expense-approval/core/wording/headlines';
import { useOrganisationWords } from './useOrganisationWords';

export function useHeadlineWords(): HeadlineWords {
  return headlineWords(useOrganisationWords());
}
