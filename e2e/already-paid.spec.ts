import { pathOf } from '../server/tests/support/client';
import { codes } from '../server/tests/support/sample-company';
import { expect, test } from './support/fixtures';

const wording = {
  en: 'Expense 2: An expense with the same date and amount was already paid, in claim EX-900.',
  zh: '第 2 笔：日期和金额相同的一笔费用已在报销单 EX-900 中支付。',
};

for (const language of ['en', 'zh'] as const) {
  test.describe(language, () => {
    test.use({ language });

    test('a line that was paid before a restore is pointed out to its applicant and approver', async ({
      company,
      signIn,
      newDevice,
    }) => {
      const paid = {
        batch: 4,
        claimNumber: 'EX-900',
        line: 1,
        date: '2027-03-01',
        amount: 35,
        currency: 'CNY',
      };
      await company.control.recordAsPaid(company.code, [
        { ...paid, employeeCode: codes.employee, employeeEmail: company.email('employee') },
      ]);
      const employee = await company.as('employee');
      const draft = await employee.save(
        'expense',
        await employee.claimFields([{ amount: 20 }, { amount: 35 }]),
      );

      const form = await signIn('employee', `/claims/form?id=${draft.id}`);
      await expect(form.getByText(wording[language])).toBeVisible();

      const claim = await employee.act(await employee.reload(draft), 'submit');
      const review = await signIn('manager', `/approvals${pathOf(claim)}`, await newDevice());
      await expect(review.getByText(wording[language])).toBeVisible();
    });
  });
}
