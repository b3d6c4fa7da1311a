import { LanguageContext, type LanguageChoice } from '@/contexts/language';
import { useProvided } from '@/contexts/required';

export function useI18n(): LanguageChoice {
  return useProvided(LanguageContext);
}
