import type { Language } from '@expense-approval/core/contracts/vocabulary';
import { I18n } from 'i18n-js';
import { approvals } from './approvals';
import { changes } from './changes';
import { common } from './common';
import { dashboards } from './dashboards';
import { faults } from './faults';
import { findings } from './findings';
import { forms } from './forms';
import { home } from './home';
import { payslips } from './payslips';
import { problems } from './problems';
import { profile } from './profile';
import { rates } from './rates';
import { receipts } from './receipts';
import { replacement } from './replacement';
import { requests } from './requests';
import { route } from './route';
import { signIn } from './sign-in';
import { stops } from './stops';
import type { KeysOf } from './texts';
import { vocabulary } from './vocabulary';

export const areas = {
  approvals,
  changes,
  common,
  dashboards,
  faults,
  findings,
  forms,
  home,
  payslips,
  problems,
  profile,
  rates,
  receipts,
  replacement,
  requests,
  route,
  signIn,
  stops,
  vocabulary,
};

export type TextKey = KeysOf<{ [Name in keyof typeof areas]: (typeof areas)[Name]['en'] }>;
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

function textsIn(language: Language): object {
  return Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]]));
}

const i18n = new I18n({ en: textsIn('en'), zh: textsIn('zh') });

// One pass, so that a name or title that looks like a placeholder stays as it was typed.
i18n.interpolate = (_i18n, phrase, values) =>
  phrase.replace(/%\{(\w+)\}/g, (placeholder, name: string) => String(values[name] ?? placeholder));

export function translatorFor(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
