import { languages } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { OptionPills } from '@/components/kit/inputs/Chips';
import { useI18n } from '@/hooks/wording/useI18n';

export function LanguagePills(): ReactNode {
  const { t, language, chooseLanguage } = useI18n();
  const options = languages.map((value) => ({ value, label: t(`vocabulary.language.${value}`) }));
  return (
    <OptionPills label={t('profile.language')} options={options} value={language} onChange={chooseLanguage} />
  );
}
