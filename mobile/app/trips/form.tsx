import { tripFieldsSchema } from '@expense-approval/core/contracts/fields';
import type { ReactNode } from 'react';
import { FormLoader } from '@/components/forms/FormLoader';
import { TripForm } from '@/components/forms/trip/TripForm';
import { useEmployee } from '@/hooks/account/useMe';
import { useSpending } from '@/hooks/reference/useSpending';
import { valuesOf } from '@/services/drafts/values/values';

export default function TripFormScreen(): ReactNode {
  const { costCentre } = useEmployee();
  return (
    <FormLoader
      type="trip"
      history={useSpending()}
      blank={() => valuesOf('trip', { ...tripFieldsSchema.parse({}), costCentre })}
      form={TripForm}
    />
  );
}
