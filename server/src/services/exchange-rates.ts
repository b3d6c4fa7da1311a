import type { Day } from '@expense-approval/core/calendar';
import type { ExchangeRates } from '@expense-approval/core/contracts/reference';
import { companyRate } from '@expense-approval/core/rules/exchange-rates';
import { type Actor, type Backend, reading } from './backend';

/** The rate of one day, with the day it ends, so that a device can keep it beside the recent ones. */
export function readExchangeRate(
  backend: Backend,
  actor: Actor,
  sought: { currency: string; date: Day },
): Promise<{ items: ExchangeRates[string] }> {
  return reading(backend, actor, async (scope) => {
    const { exchangeRates } = await backend.directories.at(scope, actor.revision);
    const rate = companyRate(exchangeRates, sought);
    const until = exchangeRates[sought.currency]?.findLast(({ from }) => from > sought.date)?.from;
    return { items: rate ? [{ ...rate, until }] : [] };
  });
}
