import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { type FieldWords, fieldWords } from '@expense-approval/core/wording/fields';
import { useOrganisationWords } from '@/hooks/wording/useOrganisationWords';

export function useFieldWords(request: AnyRequest): FieldWords {
  return fieldWords(useOrganisationWords(), request);
}
