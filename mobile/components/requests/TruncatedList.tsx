import { useState, type ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { useI18n } from '@/hooks/wording/useI18n';

const mostPerPress = 50;

interface Props<Item> {
  items: readonly Item[];
  /** How many show at first. */
  first: number;
  children(item: Item, index: number): ReactNode;
}

/** Draws the start of a long list and the rest on request, so that the largest claim opens like a small one. */
export function TruncatedList<Item>({ items, first, children }: Props<Item>): ReactNode {
  const { t } = useI18n();
  const [shown, setShown] = useState(first);
  const count = Math.min(items.length - shown, mostPerPress);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {count > 0 && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('requests.detail.showMore', { count })}
          onPress={() => setShown(shown + count)}
        />
      )}
    </>
  );
}
