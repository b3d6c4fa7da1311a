import type * as native from './reveal-focused-field';

export const revealFocusedField: typeof native.revealFocusedField = (_scroller, content) => {
  const field = (content as unknown as HTMLElement).querySelector(':is(input, textarea):focus');
  field?.scrollIntoView({ block: 'nearest' });
};
