import { use, type Context } from 'react';

/** The value of a context that has no meaning without its provider. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This screen is outside the provider that it needs');
  return value;
}
