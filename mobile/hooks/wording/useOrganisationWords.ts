import type { OrganisationWords } from '@expense-approval/core/wording/words';
import { useMemo } from 'react';
import { useKnownReference } from '@/contexts/reference';
import { useBaseMoney } from './useBaseMoney';
import { useI18n } from './useI18n';

/** What core's wording of a request takes. */
export function useOrganisationWords(): OrganisationWords {
  const words = useI18n();
  const reference = useKnownReference();
  const baseMoney = useBaseMoney();
  return useMemo(() => ({ ...words, reference, baseMoney }), [words, reference, baseMoney]);
}
