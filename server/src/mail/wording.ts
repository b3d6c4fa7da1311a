import { type Language, languages } from '@expense-approval/core/contracts/vocabulary';
import type { Mail } from './mailer';

export type Wording = Omit<Mail, 'to'>;

const lineBreaks = /[\p{Cc}\p{Zl}\p{Zp}]+/gu;

/** So that what someone typed cannot pass for a line of ours. */
export function oneLine(text: string): string {
  return text.replace(lineBreaks, ' ');
}

export function quoted(text: string): string[] {
  return text.split(lineBreaks).map((line) => `> ${line}`);
}

/** In the reader's language, or in every language until they have chosen one. */
export function wordedFor(language: Language | null, word: (language: Language) => Wording): Wording {
  const versions = (language ? [language] : languages).map(word);
  return {
    subject: versions.map(({ subject }) => subject).join(' / '),
    text: `${versions.map(({ text }) => text).join('\n\n----------\n\n')}\n`,
  };
}
