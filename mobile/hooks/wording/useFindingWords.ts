import { type FindingWords, findingWords } from '@expense-approval/core/wording/findings';
import { useOrganisationWords } from './useOrganisationWords';

export function useFindingWords(): FindingWords {
  return findingWords(useOrganisationWords());
}
