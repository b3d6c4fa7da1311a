import { defineTexts } from './define';

export const payment = defineTexts({
  en: {
    state: {
      waiting: 'To be paid',
      batched: 'Being paid',
      paid: 'Paid',
      exported: 'Exported',
      void: 'Not to be paid',
    },
    did: {
      pay: 'Paid on %{day}, recorded by %{name}',
      correctPayment: '%{name} corrected the payment: paid on %{day}',
      void: '%{name} marked it not to be paid',
    },
    paidOn: 'Paid on',
    paidNote: 'Paid on %{day}',
    reference: 'Reference: %{reference}',
  },
  zh: {
    state: { waiting: '待支付', batched: '支付中', paid: '已支付', exported: '已导出', void: '不予支付' },
    did: {
      pay: '已于 %{day}支付，由 %{name} 登记',
      correctPayment: '%{name} 更正了支付信息：%{day}支付',
      void: '%{name} 标记为不予支付',
    },
    paidOn: '支付日期',
    paidNote: '已于 %{day}支付',
    reference: '付款参考号：%{reference}',
  },
});
