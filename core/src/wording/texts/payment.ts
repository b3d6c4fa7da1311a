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
    owed: 'You are still owed',
    owedClaims: { one: 'For 1 approved claim', other: 'For %{count} approved claims' },
    void: {
      action: 'Not to be paid',
      title: 'Mark %{number} not to be paid?',
      message: '%{name} is told why. The claim then counts in no spending, and this can’t be undone.',
      reason: 'Reason',
      confirm: 'Don’t pay',
      done: '%{number} will not be paid',
    },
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
    owed: '待收报销款',
    owedClaims: '共 %{count} 张已通过的报销单',
    void: {
      action: '不予支付',
      title: '将 %{number} 标记为不予支付？',
      message: '原因会告知 %{name}。此后该报销单不计入任何支出，且无法撤销。',
      reason: '原因',
      confirm: '确认不支付',
      done: '%{number} 已标记为不予支付',
    },
  },
});
