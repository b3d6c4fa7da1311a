import type { TextKey, Translate } from './translate';

export const stopPath = /^stops\.(\d+)\./;

/** The destination is stop 1, so the first of a trip's `stops` is stop 2. */
export function stopPosition(index: number): number {
  return index + 2;
}

/** The label of a request's field, by a path such as `purpose`, `reasons.hotel` or `stops.0.from`. */
export function fieldLabel(t: Translate, path: string): string {
  const index = stopPath.exec(path)?.[1];
  if (index === undefined) return t(`requests.fields.${path}` as TextKey);
  const field = t(`stops.fields.${path.replace(stopPath, '')}` as TextKey);
  return t('stops.field', { position: stopPosition(Number(index)), field });
}
