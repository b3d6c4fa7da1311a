import { type ReactNode, useState } from 'react';
import { SearchSelectField } from '@/components/fields/SearchSelectField';
import { Button } from '@/components/kit/buttons/Button';
import { useI18n } from '@/hooks/wording/useI18n';

interface Props {
  costCentres: readonly string[];
  value: string | null;
  error: string | undefined;
  onChange(costCentre: string | null): void;
}

/** Most claims go to their trip's cost centre or the department's, so the field waits behind a link. */
export function CostCentreField({ costCentres, value, error, onChange }: Props): ReactNode {
  const { t } = useI18n();
  const [isWanted, setIsWanted] = useState(false);
  if (value !== null && !isWanted) setIsWanted(true);

  if (!isWanted) {
    if (costCentres.length < 2) return null;
    return (
      <Button variant="text" label={t('forms.claim.otherCostCentre')} onPress={() => setIsWanted(true)} />
    );
  }
  return (
    <SearchSelectField
      optional
      name="costCentre"
      label={t('requests.fields.costCentre')}
      options={[
        { value: null, label: t('forms.claim.usualCostCentre') },
        ...costCentres.map((code) => ({ value: code, label: code })),
      ]}
      value={value}
      error={error}
      onChange={onChange}
    />
  );
}
