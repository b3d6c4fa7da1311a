import { leaveFieldsSchema } from '@expense-approval/core/contracts/fields';
import type { ReactNode } from 'react';
import { FormLoader } from '@/components/forms/FormLoader';
import { LeaveForm } from '@/components/forms/LeaveForm';
import { useLeaveLedger } from '@/hooks/reference/useLeaveLedger';

export default function LeaveFormScreen(): ReactNode {
  return (
    <FormLoader
      type="leave"
      history={useLeaveLedger()}
      blank={() => leaveFieldsSchema.parse({})}
      form={LeaveForm}
    />
  );
}
