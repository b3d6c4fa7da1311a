import {
  dayRateQuerySchema,
  dayRateSchema,
  leaveBalancesQuerySchema,
  leaveBalancesSchema,
  leaveLedgerSchema,
  referenceSchema,
  spendingSchema,
} from '@expense-approval/core/contracts/reference';
import { readExchangeRate } from '../../services/exchange-rates';
import {
  readLeaveBalances,
  readLeaveLedger,
  readReference,
  readSpending,
} from '../../services/requests/reference';
import type { Routes } from '../routing';

export const referenceRoutes: Routes = (app, { backend }, done) => {
  app.get('/reference', { schema: { response: { 200: referenceSchema } } }, ({ actor }) =>
    readReference(backend, actor),
  );

  app.get(
    '/exchange-rates',
    { schema: { querystring: dayRateQuerySchema, response: { 200: dayRateSchema } } },
    ({ actor, query }) => readExchangeRate(backend, actor, query),
  );

  app.get('/spending', { schema: { response: { 200: spendingSchema } } }, ({ actor }) =>
    readSpending(backend, actor),
  );

  app.get('/leave-ledger', { schema: { response: { 200: leaveLedgerSchema } } }, ({ actor }) =>
    readLeaveLedger(backend, actor),
  );

  app.get(
    '/leave-balances',
    { schema: { querystring: leaveBalancesQuerySchema, response: { 200: leaveBalancesSchema } } },
    ({ actor, query }) => readLeaveBalances(backend, actor, query.year),
  );
  done();
};
