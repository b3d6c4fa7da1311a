import type { Payslip, PayslipLine, PayslipMonth } from '@expense-approval/core/contracts/payslips';
import { difference, roundMoney, sum } from '@expense-approval/core/money';
import { selectPayslip, selectPayslipMonths } from '../../storage/payslips';
import type { SessionActor } from '../accounts/sessions';
import { type Actor, type Backend, reading } from '../backend';
import { Refusal, notFound } from '../refusal';

function totalOf(lines: readonly PayslipLine[], kind: PayslipLine['kind']): number {
  return roundMoney(sum(lines.filter((line) => line.kind === kind).map((line) => line.amount)));
}

export async function listPayslips(backend: Backend, actor: Actor): Promise<{ items: PayslipMonth[] }> {
  const months = await reading(backend, actor, (scope) =>
    selectPayslipMonths(scope, { employeeId: actor.id, now: backend.now().toISOString() }),
  );
  return {
    items: months.map(({ period, publishedAt }) => ({ period, publishedAt: publishedAt.toISOString() })),
  };
}

/** There is no way to name anyone's payslip but the actor's own. */
export async function openPayslip(backend: Backend, actor: SessionActor, period: string): Promise<Payslip> {
  const now = backend.now();
  const visibleForSeconds = ((actor.reverifiedUntil ?? now).getTime() - now.getTime()) / 1000;
  if (visibleForSeconds <= 0) throw new Refusal('reverifyRequired', 'Verify again to open a payslip');

  return reading(backend, actor, async (scope) => {
    const [payslip] = await selectPayslip(scope, { employeeId: actor.id, period, now: now.toISOString() });
    if (!payslip) throw notFound();
    const { organisation } = await backend.directories.at(scope, actor.revision);
    const gross = totalOf(payslip.lines, 'earning');
    const deductions = totalOf(payslip.lines, 'deduction');
    return {
      ...payslip,
      publishedAt: payslip.publishedAt.toISOString(),
      currency: organisation.baseCurrency,
      gross,
      deductions,
      net: difference(gross, deductions),
      visibleForSeconds,
    };
  });
}
