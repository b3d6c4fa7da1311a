import type { Person } from '@expense-approval/core/contracts/primitives';
import { useState, type ReactNode } from 'react';
import { SearchSelectField } from '@/components/fields/SearchSelectField';
import { useColleagues } from '@/hooks/account/useAway';
import { useI18n } from '@/hooks/wording/useI18n';

interface Props {
  /** Null leaves it to the nearest manager above. */
  value: Person | null;
  onChange(cover: Person | null): void;
}

export function CoverField({ value, onChange }: Props): ReactNode {
  const { t, describeError } = useI18n();
  const [search, setSearch] = useState('');
  const { data, error } = useColleagues(search);
  const found = data?.items ?? [];
  const people: (Person & { department?: string })[] =
    value && !found.some(({ id }) => id === value.id) ? [value, ...found] : found;
  return (
    <SearchSelectField
      label={t('away.cover')}
      hint={t('away.coverHint')}
      error={error ? describeError(error) : undefined}
      options={[
        { value: '', label: t('away.nearestManager') },
        ...people.map(({ id, name, department }) => ({ value: id, label: name, detail: department })),
      ]}
      value={value?.id ?? ''}
      onSearch={setSearch}
      onChange={(chosen) => onChange(people.find(({ id }) => id === chosen) ?? null)}
    />
  );
}
