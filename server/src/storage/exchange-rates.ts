import { desc, eq } from 'drizzle-orm';
import type { Scope } from './database';
import { exchangeRates } from './schema/exchange-rates';

export type ExchangeRateRow = typeof exchangeRates.$inferSelect;

/** Latest first. */
export function selectExchangeRates({ orm, orgId }: Scope): Promise<ExchangeRateRow[]> {
  return orm
    .select()
    .from(exchangeRates)
    .where(eq(exchangeRates.orgId, orgId))
    .orderBy(desc(exchangeRates.from));
}
