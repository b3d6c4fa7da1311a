import { defineTexts } from '@expense-approval/core/wording/texts/define';

export const desk = defineTexts({
  en: {
    queue: 'Approval queue',
    choose: 'Choose a request',
    chooseHint: 'It opens here, with its receipts beside it.',
    noReceipt: 'No receipt yet',
    noReceiptHint: 'Drop or paste a receipt, and it shows here while you fill in its expense.',
    keys: {
      next: 'Next',
      previous: 'Previous',
      confirm: {
        approve: 'Approve %{number}?',
        return: 'Return %{number}?',
        reject: 'Reject %{number} for good?',
      },
      enter: 'Confirm',
      turnOff: 'Turn off keys',
      turnOn: 'Turn on keys',
    },
  },
  zh: {
    queue: '审批队列',
    choose: '请选择一条申请',
    chooseHint: '申请会在这里打开，票据显示在旁边。',
    noReceipt: '还没有票据',
    noReceiptHint: '拖入或粘贴票据，填写费用时可在这里对照查看。',
    keys: {
      next: '下一条',
      previous: '上一条',
      confirm: {
        approve: '同意 %{number}？',
        return: '退回 %{number}？',
        reject: '驳回 %{number}？不可更改。',
      },
      enter: '确认',
      turnOff: '关闭快捷键',
      turnOn: '开启快捷键',
    },
  },
});
