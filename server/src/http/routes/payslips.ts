import {
  payslipMonthsSchema,
  payslipPeriodSchema,
  payslipSchema,
} from '@expense-approval/core/contracts/payslips';
import * as z from 'zod';
import { listPayslips, openPayslip } from '../../services/payslips/payslips';
import type { Routes } from '../routing';

export const payslipRoutes: Routes = (app, { backend }, done) => {
  app.get(
    '/payslips',
    {
      schema: {
        summary: "The months of one's own published payslips",
        response: { 200: payslipMonthsSchema },
      },
    },
    ({ actor }) => listPayslips(backend, actor),
  );

  app.get(
    '/payslips/:period',
    {
      schema: {
        summary: "One's own payslip, within five minutes of re-verifying",
        params: z.object({ period: payslipPeriodSchema }),
        response: { 200: payslipSchema },
      },
    },
    ({ actor, params }) => openPayslip(backend, actor, params.period),
  );
  done();
};
