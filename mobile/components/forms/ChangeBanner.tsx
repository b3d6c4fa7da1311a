import type { ReactNode } from 'react';
import { FieldAnchor } from '@/components/fields/anchors';
import { Button } from '@/components/kit/buttons/Button';
import { Banner } from '@/components/kit/feedback/Banner';
import { useI18n } from '@/hooks/wording/useI18n';

interface Props {
  /** Of the request that the form changes. */
  number: string | undefined;
  /** Why that request cannot be changed. */
  error: string | undefined;
  onMakeNew(): void;
}

/** Heads the form of a change. When the old request is out of reach, what was typed can become a new one. */
export function ChangeBanner({ number, error, onMakeNew }: Props): ReactNode {
  const { t } = useI18n();
  if (error) {
    return (
      <FieldAnchor name="replacesId">
        <Banner tone="error" message={error}>
          <Button variant="secondary" label={t('replacement.makeNew')} onPress={onMakeNew} />
        </Banner>
      </FieldAnchor>
    );
  }
  if (!number) return null;
  return (
    <Banner
      tone="info"
      title={t('replacement.changeOf', { number })}
      message={t('replacement.changeHint', { number })}
    />
  );
}
