import { sharedAreas } from '@expense-approval/core/wording/texts/index';
import {
  type KeyIn,
  type Translate as TranslateKey,
  translators,
} from '@expense-approval/core/wording/translate';
import { approvals } from './approvals';
import { comments, reducing, together } from './approving';
import { away } from './away';
import { dashboards } from './dashboards';
import { desk } from './desk';
import { faults } from './faults';
import { finance } from './finance';
import { forms } from './forms';
import { home } from './home';
import { payslips } from './payslips';
import { problems } from './problems';
import { profile } from './profile';
import { receipts } from './receipts';
import { signIn } from './sign-in';

export const areas = {
  ...sharedAreas,
  approvals,
  comments,
  away,
  dashboards,
  desk,
  faults,
  finance,
  forms,
  home,
  payslips,
  problems,
  profile,
  receipts,
  reducing,
  signIn,
  together,
};

export type TextKey = KeyIn<typeof areas>;
export type Translate = TranslateKey<TextKey>;

export const translatorFor = translators(areas);
