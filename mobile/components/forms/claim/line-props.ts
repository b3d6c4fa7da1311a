import type { Reference, Spending } from '@expense-approval/core/contracts/reference';
import type { RequestForm } from '@/hooks/forms/useRequestForm';
import type { LineValues } from '@/services/drafts/values/values';

/** What each part of the open line is given. */
export interface LineProps {
  form: RequestForm<'expense'>;
  line: LineValues;
  index: number;
  reference: Reference;
  spending: Spending;
}
