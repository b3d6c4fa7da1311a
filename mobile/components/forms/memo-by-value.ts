import { type FunctionComponent, type NamedExoticComponent, memo } from 'react';

/**
 * The rules answer with fresh objects at every keystroke, so `memo` alone would skip nothing.
 * Functions are not compared: pass only ones that stay the same.
 */
export function memoByValue<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, (before, after) => JSON.stringify(before) === JSON.stringify(after));
}
