import type * as native from './reveal-focused-field';

export const revealFocusedField: typeof native.revealFocusedField = (scroller) => {
  const field = (scroller.getScrollableNode() as HTMLElement).querySelector(':is(input, textarea):focus');
  field?.scrollIntoView({ block: 'nearest' });
};
