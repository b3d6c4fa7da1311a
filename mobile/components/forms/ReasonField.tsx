import { limits } from '@expense-approval/core/limits';
import { isReason } from '@expense-approval/core/rules/review';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/components/fields/TextField';
import { useI18n } from '@/hooks/wording/useI18n';

export function ReasonField(field: TextFieldProps): ReactNode {
  const { t } = useI18n();
  return (
    <TextField
      multiline
      placeholder={t('forms.reasonPlaceholder')}
      hint={isReason(field.value) ? undefined : t('forms.reasonHint', { count: limits.shortestReason })}
      {...field}
    />
  );
}
