import type { Language } from '@expense-approval/core/contracts/vocabulary';
import { formatMoney, sum } from '@expense-approval/core/money';

import { type Wording, oneLine, wordedFor } from './wording';

/** One applicant's part of a batch. */
export interface PaymentNews {
  paidOn: string;
  reference: string | null;
  claims: { number: string; title: string; total: number }[];
  currency: string;
  link: string;
}

const english = {
  subject: (total: string, numbers: string[]) =>
    `${total} was paid for your ${numbers.length === 1 ? `expense claim ${numbers[0]}` : `${numbers.length} expense claims`}`,
  paidOn: 'Paid on: ',
  reference: 'Reference: ',
  open: 'See your claims:',
};

const chinese: typeof english = {
  subject: (total, numbers) =>
    `你的${numbers.length === 1 ? `报销单 ${numbers[0]} ` : ` ${numbers.length} 张报销单`}已支付 ${total}`,
  paidOn: '支付日期：',
  reference: '付款参考号：',
  open: '查看报销单：',
};

function word({ paidOn, reference, claims, currency, link }: PaymentNews, language: Language): Wording {
  const words = language === 'zh' ? chinese : english;
  const subject = words.subject(
    formatMoney(sum(claims.map(({ total }) => total)).toNumber(), currency),
    claims.map(({ number }) => number),
  );
  const paragraphs = [
    [subject],
    [words.paidOn + paidOn, ...(reference ? [words.reference + oneLine(reference)] : [])],
    claims.map(
      ({ number, title, total }) => `${number} · ${formatMoney(total, currency)} · ${oneLine(title)}`,
    ),
    [words.open, link],
  ];
  return { subject, text: paragraphs.map((lines) => lines.join('\n')).join('\n\n') };
}

export function paymentMail(language: Language | null, news: PaymentNews): Wording {
  return wordedFor(language, (chosen) => word(news, chosen));
}
