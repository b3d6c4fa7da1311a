import { digitalInvoiceXml } from '../server/src/receipts/specimens/specimens';
import { pathOf } from '../server/tests/support/client';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, whileSending } from './support/forms';

const wording = {
  en: {
    approve: 'Approve',
    comment: 'Comment',
    flag: /Duplicate invoice/,
    duplicate: 'Expense 1: The same invoice is in another claim.',
    over: 'Expense 2: CNY 195.00 is claimed, CNY 100.00 more than the receipt’s CNY 95.00.',
    facts: 'Receipt: CNY 980.00 · 杭州湖畔餐饮有限公司 No. 26332000000000000980',
    agrees: 'Matches the receipt',
    why: 'An invoice is also in another claim. To approve, say why.',
  },
  zh: {
    approve: '同意',
    comment: '审批意见',
    flag: /发票重复/,
    duplicate: '第 1 笔：同一张发票已用于另一张报销单。',
    over: '第 2 笔：报销 CNY 195.00，比票面金额 CNY 95.00 多 CNY 100.00。',
    facts: '票面 CNY 980.00 · 杭州湖畔餐饮有限公司 票号 26332000000000000980',
    agrees: '与票面一致',
    why: '有发票已用于另一张报销单，同意前请说明理由。',
  },
};

async function lineOn(who, amount: number, total: number, item = '*餐饮服务*餐费') {
  const number = `2633200000000000${String(total).padStart(4, '0')}`;
  const invoice = digitalInvoiceXml({
    seller: '杭州湖畔餐饮有限公司',
    item,
    date: '2026-03-09',
    total,
    number,
  });
  const receiptFileIds = [(await who.tryUpload(invoice)).body.id];
  return { amount, date: '2026-03-09', category: 'entertainment', description: 'Dinner', receiptFileIds };
}

for (const language of ['en', 'zh'] as const) {
  test.describe(language, () => {
    test.use({ language });
    const words = wording[language];

    test('a duplicate invoice that is found while its claim is open is approved only with a comment', async ({
      company,
      signIn,
    }) => {
      const [employee, newcomer, manager] = await Promise.all(
        ['employee', 'newcomer', 'manager'].map((who) => company.as(who)),
      );
      await newcomer.submitClaim([await lineOn(newcomer, 980, 980, '餐费')]);
      const claim = await employee.submitClaim([
        await lineOn(employee, 980, 980),
        await lineOn(employee, 195, 95),
      ]);
      const page = await signIn('manager', `/approvals${pathOf(claim)}`);
      await expect(button(page, words.approve)).toBeEnabled();

      // Starting the reader may take longer than the page waits for an answer.
      await company.control.readReceiptsOf(newcomer.id);
      await whileSending(page, 'approve', () => company.control.readReceiptsOf(employee.id));
      await button(page, words.approve).click();
      await expect(page.getByRole('alert').filter({ hasText: words.why })).toBeVisible();

      await page.goto('/app/approvals');
      await button(page, words.flag).click();
      for (const text of [words.duplicate, words.over, words.facts, words.agrees, words.why])
        await expect(page.getByText(text)).toBeVisible();
      await expectAccessible(page);
      await field(page, words.comment).fill('They split the bill');
      await button(page, words.approve).click();
      await expect.poll(async () => (await manager.reload(claim)).currentStep).toBe(2);
    });
  });
}
