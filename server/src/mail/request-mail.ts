import type { NotificationEvent } from '@expense-approval/core/contracts/account';
import type { Reduction } from '@expense-approval/core/contracts/approving';
import type { Headline } from '@expense-approval/core/contracts/requests';
import type { Language, RequestType } from '@expense-approval/core/contracts/vocabulary';
import { formatMoney } from '@expense-approval/core/money';
import { type Wording, oneLine, quoted, wordedFor } from './wording';

export interface RequestNews {
  event: Exclude<NotificationEvent, 'paid'>;
  type: RequestType;
  number: string;
  actorName: string;
  headline: Headline;
  /** The trip's cities in order, or the leave's type. */
  subjects: { name: string; nameZh: string | null }[];
  currency: string;
  reduced?: { approvedTotal: number; reductions: Reduction[] };
  comment: string | null;
  link: string;
}

const english = {
  types: { trip: 'trip request', expense: 'expense claim', leave: 'leave request' },
  events: {
    assigned: (who: string, what: string) => `${who}'s ${what} is waiting for your approval`,
    reminded: (who: string, what: string) => `Reminder: ${who}'s ${what} is waiting for your approval`,
    approved: (who: string, what: string) => `${who} approved your ${what}`,
    rejected: (who: string, what: string) => `${who} rejected your ${what}`,
    returned: (who: string, what: string) => `${who} returned your ${what} for changes`,
    cancelled: (who: string, what: string) => `${who} cancelled their ${what}`,
    approverCommented: (who: string, what: string) => `${who} commented on your ${what}`,
    applicantCommented: (who: string, what: string) => `${who} commented on their ${what}`,
    voided: (who: string, what: string) => `${who} marked your ${what} not to be paid`,
  },
  title: { trip: 'Purpose: ', expense: 'Title: ', leave: 'Reason: ' },
  total: { trip: 'Estimated total: ', expense: 'Total: ', leave: 'Working days: ' },
  destination: 'Destination: ',
  leaveType: 'Leave type: ',
  dates: 'Dates: ',
  overStandard: 'It goes over the spending standard.',
  isChange: 'It changes a request that was already approved.',
  comment: 'Comment:',
  whyCancelled: 'Why:',
  message: 'They wrote:',
  approvedLess: (who: string, what: string) => `${who} approved your ${what} at a reduced amount`,
  claimed: 'Claimed: ',
  approved: 'Approved: ',
  afterReductions: 'After reductions: ',
  categories: {
    hotel: 'hotel',
    transport: 'transport',
    meal: 'meals',
    other: 'other',
    entertainment: 'entertainment',
  },
  reduction: (line: number, category: string, from: string, to: string) =>
    `Expense ${line} (${category}) was reduced from ${from} to ${to}:`,
  whyVoided: 'Why:',
  open: 'Open it:',
};

const chinese: typeof english = {
  types: { trip: '出差申请', expense: '报销单', leave: '请假申请' },
  events: {
    assigned: (who, what) => `${who}的${what} 等待你审批`,
    reminded: (who, what) => `催办：${who}的${what} 等待你审批`,
    approved: (who, what) => `${who}已同意你的${what}`,
    rejected: (who, what) => `${who}已驳回你的${what}`,
    returned: (who, what) => `${who}已退回你的${what}，请修改`,
    cancelled: (who, what) => `${who}已取消其${what}`,
    approverCommented: (who, what) => `${who}在你的${what} 中留言`,
    applicantCommented: (who, what) => `${who}在其${what} 中留言`,
    voided: (who, what) => `${who}已将你的${what} 标记为不予支付`,
  },
  title: { trip: '出差事由：', expense: '标题：', leave: '请假事由：' },
  total: { trip: '预计总额：', expense: '合计：', leave: '工作日：' },
  destination: '目的地：',
  leaveType: '假期类型：',
  dates: '日期：',
  overStandard: '含超标项目。',
  isChange: '这是对已通过申请的变更。',
  comment: '审批意见：',
  whyCancelled: '取消原因：',
  message: '留言：',
  approvedLess: (who, what) => `${who}已同意你的${what}，金额有核减`,
  claimed: '申报金额：',
  approved: '核准金额：',
  afterReductions: '核减后金额：',
  categories: { hotel: '住宿', transport: '交通', meal: '餐费', other: '其他', entertainment: '业务招待' },
  reduction: (line, category, from, to) => `第 ${line} 笔（${category}）由 ${from} 核减为 ${to}：`,
  whyVoided: '不予支付的原因：',
  open: '查看详情：',
};

function reductionLines(reduction: Reduction, words: typeof english): string[] {
  const { line, category, currency, claimedAmount, amount, reason } = reduction;
  const [from, to] = [formatMoney(claimedAmount, currency), formatMoney(amount, currency)];
  return [words.reduction(line, words.categories[category], from, to), ...quoted(reason)];
}

function commentLabel(event: NotificationEvent, words: typeof english): string {
  if (event === 'voided') return words.whyVoided;
  if (event === 'cancelled') return words.whyCancelled;
  return event === 'approverCommented' || event === 'applicantCommented' ? words.message : words.comment;
}

function word(news: RequestNews, language: Language): Wording {
  const { type, headline, subjects, comment, reduced } = news;
  const words = language === 'zh' ? chinese : english;
  const names = subjects.map(({ name, nameZh }) => (language === 'zh' ? nameZh : null) ?? name);
  const sentence = reduced && news.event === 'approved' ? words.approvedLess : words.events[news.event];
  const subject = oneLine(sentence(news.actorName, `${words.types[type]} ${news.number}`));
  const days = [...new Set([headline.startDate, headline.endDate])].filter(Boolean);
  const isApproved = news.event === 'approved' || news.event === 'voided';
  const facts: [label: string, value: string | null | undefined][] = [
    [words.title[type], headline.title],
    [type === 'leave' ? words.leaveType : words.destination, names.join(' → ')],
    [words.dates, days.join(' – ')],
    [
      reduced ? words.claimed : words.total[type],
      type === 'leave' ? `${headline.total}` : formatMoney(headline.total, news.currency),
    ],
    [
      isApproved ? words.approved : words.afterReductions,
      reduced && formatMoney(reduced.approvedTotal, news.currency),
    ],
  ];
  const paragraphs = [
    [subject],
    facts.flatMap(([label, value]) => (value ? label + oneLine(value) : [])),
    headline.overStandard && news.event === 'assigned' ? [words.overStandard] : [],
    headline.replacesId && news.event === 'assigned' ? [words.isChange] : [],
    (reduced?.reductions ?? []).flatMap((reduction) => reductionLines(reduction, words)),
    comment ? [commentLabel(news.event, words), ...quoted(comment)] : [],
    [words.open, news.link],
  ];
  return { subject, text: paragraphs.flatMap((lines) => lines.join('\n') || []).join('\n\n') };
}

export function requestMail(language: Language | null, news: RequestNews): Wording {
  return wordedFor(language, (chosen) => word(news, chosen));
}
