import type { Language } from '@expense-approval/core/contracts/vocabulary';
import { type Wording, wordedFor } from './wording';

/** The code stays out of the subject, which locked phones and mail logs show. */
export function codeMail(language: Language | null, code: string, minutes: number): Wording {
  const versions = {
    en: {
      subject: 'Your sign-in code',
      text: `Your code is ${code}\n\nUse it within ${minutes} minutes to sign in or to set a new password. Do not give it to anyone.\nIf you did not ask for it, you can ignore this mail.`,
    },
    zh: {
      subject: '你的登录验证码',
      text: `你的验证码是 ${code}\n\n请在 ${minutes} 分钟内用它登录或设置新密码，不要告诉任何人。\n如果不是你本人操作，请忽略此邮件。`,
    },
  };
  return wordedFor(language, (chosen) => versions[chosen]);
}
