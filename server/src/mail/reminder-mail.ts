import type { Language, RequestType } from '@expense-approval/core/contracts/vocabulary';
import { formatMoney } from '@expense-approval/core/money';
import { type Wording, oneLine, wordedFor } from './wording';

interface WaitingRequest {
  type: RequestType;
  number: string;
  applicantName: string;
  total: number;
  daysWaiting: number;
  link: string;
}

interface Reminder {
  /** Of all that are overdue, of which `requests` has the longest waits. */
  count: number;
  requests: WaitingRequest[];
  currency: string;
  inboxLink: string;
}

const english = {
  subject: (count: number) =>
    `${count === 1 ? '1 request is' : `${count} requests are`} still waiting for your approval`,
  days: (count: number) => (count === 1 ? '1 day' : `${count} days`),
  waiting: (days: string) => `waiting ${days}`,
  more: (count: number) => `And ${count} more.`,
  inbox: 'Your approvals:',
};

const chinese: typeof english = {
  subject: (count) => `有 ${count} 项申请仍在等待你审批`,
  days: (count) => `${count} 天`,
  waiting: (days) => `已等待 ${days}`,
  more: (count) => `另有 ${count} 项。`,
  inbox: '查看待审批：',
};

function word({ count, requests, currency, inboxLink }: Reminder, language: Language): Wording {
  const words = language === 'zh' ? chinese : english;
  const subject = words.subject(count);
  const listed = requests.map(({ type, number, applicantName, total, daysWaiting, link }) => {
    const quantity = type === 'leave' ? words.days(total) : formatMoney(total, currency);
    const facts = [number, oneLine(applicantName), quantity, words.waiting(words.days(daysWaiting))];
    return `${facts.join(' · ')}\n${link}`;
  });
  const rest = count > requests.length ? [words.more(count - requests.length)] : [];
  return { subject, text: [subject, ...listed, ...rest, `${words.inbox}\n${inboxLink}`].join('\n\n') };
}

export function reminderMail(language: Language | null, reminder: Reminder): Wording {
  return wordedFor(language, (chosen) => word(reminder, chosen));
}
